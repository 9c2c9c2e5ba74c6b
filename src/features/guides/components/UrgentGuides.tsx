import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveGuideIcon } from '@/components/guides/guideIcon';
import { useGuides } from '@/components/guides/useGuides';
import { openGuide } from '@/components/navigation';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatGuideTitle } from '@/lib/guides/guideText';
import { GUIDE_COLORS } from '@/lib/theme/guideColors';

export function UrgentGuides(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const guides = useGuides()?.filter(({ groupId }) => groupId === 'urgent');

  return (
    <RowGroup title={t('guides.whatToDo')}>
      {guides?.map((guide) => (
        <Row
          key={guide.id}
          icon={resolveGuideIcon(guide.icon)}
          iconColor={GUIDE_COLORS[guide.color]}
          label={formatGuideTitle(guide, language)}
          hasChevron
          onPress={() => openGuide(guide.id)}
        />
      ))}
    </RowGroup>
  );
}
