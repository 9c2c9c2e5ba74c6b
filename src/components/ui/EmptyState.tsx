import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import type { IconName } from './Icon';
import { IconHalo } from './IconHalo';
import { Text } from './Text';
import { useContentLayout } from './useContentLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The action buttons, which all take the width of the widest. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useContentLayout();

  return (
    <View style={styles.container}>
      <IconHalo icon={icon} iconSize={isShort ? 30 : 52} />
      <View style={styles.texts}>
        <Text role="heading" size="large" weight="semibold" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  texts: {
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  buttons: { gap: SPACING.sm, maxWidth: '100%' },
});
