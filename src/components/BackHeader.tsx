import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { goBack } from './navigation';
import { LeaveNowButton } from './privacy/LeaveNowButton';
import { Header, HeaderTitle } from './ui/Header';
import { IconButton } from './ui/IconButton';

interface BackHeaderProps {
  title?: string;
  /** Adds "Leave now" and its protections, for a screen about abuse. */
  isSensitive?: boolean;
  children?: ReactNode;
  secondRow?: ReactNode;
}

/** The header of a screen above the tabs. */
export function BackHeader({
  title,
  isSensitive = false,
  children,
  secondRow,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Header secondRow={secondRow}>
      <View style={isSensitive && styles.topLine}>
        <IconButton
          icon="arrow-left"
          tone="header"
          accessibilityLabel={t('common.back')}
          onPress={goBack}
        />
      </View>
      {title !== undefined && <HeaderTitle title={title} />}
      {isSensitive ? (
        <View style={styles.wrappingButtons}>
          {children}
          <LeaveNowButton />
        </View>
      ) : (
        children
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  topLine: { alignSelf: 'flex-start' },
  // The last button stays in the top line.
  wrappingButtons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
