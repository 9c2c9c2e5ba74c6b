import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

interface ResultSummaryProps {
  summary: string;
  children: ReactNode;
}

export function ResultSummary({
  summary,
  children,
}: ResultSummaryProps): ReactElement {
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.md,
  },
  summary: {
    flexGrow: 1,
    // Yoga ignores the basis of a row's only child that both grows and shrinks.
    flexShrink: 0,
    flexBasis: 140,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
