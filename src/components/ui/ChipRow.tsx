import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import { useContentLayout } from './useContentLayout';

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const { gutter } = useContentLayout();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <FixedBarScope>{children}</FixedBarScope>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.sm },
});
