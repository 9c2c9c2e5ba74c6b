import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { HelpLineButton } from '@/components/links/HelpLineButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinParts } from '@/lib/format/list';
import type { SearchResult } from '@/lib/search/searchCatalog';

/** Says that the list has no match in the area, and offers 211. */
export function NoneNearbyCard({
  result: { area, sections },
}: {
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceText(sections.farther[0], 'long');
  const radius = t('radius.long', { count: area.radiusMiles });
  const hasRadius = area.origin !== null && area.stateCode === null;

  return (
    <Card isPadded>
      <Text>
        {joinParts(
          [
            hasRadius
              ? t('search.noneInRadius', { radius })
              : t('search.noneListed'),
            distance && t('nearby.closestDistance', { distance }),
            t('search.helpLineAdvice'),
          ],
          ' ',
        )}
      </Text>
      <HelpLineButton variant="outline" />
    </Card>
  );
}
