import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { FadeInView } from './FadeInView';
import { useContentLayout } from './useContentLayout';

interface ScrollContentProps {
  /** Full-width content that scrolls above the column. */
  hero?: ReactNode;
  children: ReactNode;
}

/** The scrolling column of a screen that has no long list. */
export function ScrollContent({
  hero,
  children,
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {hero}
      <FadeInView
        style={[
          styles.column,
          {
            paddingHorizontal: gutter,
            paddingBottom: insets.bottom + SPACING.lg,
          },
        ]}
      >
        {children}
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
});
