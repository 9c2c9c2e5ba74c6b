import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { Hint } from '@/components/ui/Hint';
import type { SearchResult } from '@/lib/search/searchResources';
import { useLocationStore } from '@/stores/hooks';

/** Says how far the closest match is, if every local one is beyond the radius. */
export function NoneNearbyHint({
  sections,
}: Pick<SearchResult, 'sections'>): ReactElement | null {
  const { t } = useTranslation();
  const radiusMiles = useLocationStore((state) => state.radiusMiles);
  const distance = useDistanceText(sections.farther[0], 'long');
  if (
    distance === null ||
    sections.top.length > 0 ||
    sections.local.length > 0
  ) {
    return null;
  }

  const radius = t('radius.long', { count: radiusMiles });
  const text = `${t('nearby.emptyRadius', { radius })}. ${t('nearby.closestDistance', { distance })}`;
  return <Hint icon="map-marker-distance" text={text} />;
}
