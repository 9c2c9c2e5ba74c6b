import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import type { Tone } from './tones';
import { useContentLayout } from './useContentLayout';

interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onClose: () => void;
  /** Shown under the message. */
  detail?: ReactNode;
  /** The buttons, which stay in view while the text scrolls. */
  children: ReactNode;
}

/** A centered dialog, open for as long as it is mounted. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  detail,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { isStacked } = useContentLayout();

  return (
    <Overlay
      accessibilityLabel={title}
      placement="center"
      panelStyle={[styles.panel, { backgroundColor: colors.surface }]}
      onClose={onClose}
    >
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {!isStacked && (
          <View style={styles.icon}>
            <IconTile icon={icon} tone={tone} size={52} />
          </View>
        )}
        <Text role="heading" size="title" weight="semibold" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
        {detail}
      </ScrollView>
      <View style={styles.buttons}>
        <FixedBarScope>{children}</FixedBarScope>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: BORDER_RADIUS.sheet,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: 0 },
  buttons: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.sm },
  icon: { alignSelf: 'center', marginBottom: SPACING.xs },
  message: { marginBottom: SPACING.sm },
});
