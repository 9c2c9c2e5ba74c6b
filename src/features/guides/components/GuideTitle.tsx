import type { ReactElement } from 'react';

import { Gradient } from '@/components/ui/Gradient';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { formatGuideTitle } from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { SPACING } from '@/lib/theme/metrics';

/** Continues the header's gradient, and scrolls away with the content. */
export function GuideTitle({ guide }: { guide: Guide }): ReactElement {
  const language = useLanguage();
  const { gutter } = useContentLayout();

  return (
    <Gradient style={{ paddingHorizontal: gutter, paddingBottom: SPACING.md }}>
      <Text role="heading" size="headline" weight="semibold" color="onFill">
        {formatGuideTitle(guide, language)}
      </Text>
    </Gradient>
  );
}
