import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

interface ResultSummaryProps {
  summary: string;
  /** Null hides the link to the statewide and nationwide sections. */
  onJumpToRemote: (() => void) | null;
}

export function ResultSummary({
  summary,
  onJumpToRemote,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <Text
        role="heading"
        size="small"
        weight="medium"
        color="textSecondary"
        style={styles.summary}
      >
        {summary}
      </Text>
      {onJumpToRemote && (
        <Touchable
          aria-label={t('nearby.jumpToRemote')}
          onPress={onJumpToRemote}
          style={styles.link}
        >
          <Hint
            icon="arrow-down"
            color="primary"
            text={t('nearby.jumpToRemote')}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 140,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: BORDER_RADIUS.control,
  },
});
