import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { formatGuideTitle } from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { SPACING } from '@/lib/theme/metrics';

interface GuideTitleProps {
  guide: Guide;
  /** A button beside the title, or below it on a narrow screen. */
  children: ReactNode;
}

/** Continues the header's gradient, and scrolls away with the content. */
export function GuideTitle({ guide, children }: GuideTitleProps): ReactElement {
  const language = useLanguage();
  const { gutter, isNarrow } = useContentLayout();

  return (
    <Gradient
      style={[
        styles.container,
        !isNarrow && styles.row,
        { paddingHorizontal: gutter },
      ]}
    >
      <Text
        role="heading"
        size="headline"
        weight="semibold"
        color="onFill"
        style={styles.title}
      >
        {formatGuideTitle(guide, language)}
      </Text>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { marginEnd: 'auto' },
});
