import { useState } from 'react';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import type { MapRegion } from '@/lib/geo/types';
import { getOpeningRegion } from '@/lib/map/openingRegion';
import { getRegionForRadius } from '@/lib/map/region';
import type { ListedResource } from '@/lib/query/types';

interface TargetRegionState {
  targetRegion: MapRegion;
  moveToRegion: (region: MapRegion) => void;
  recenterMap: () => void;
}

/** Opens on the nearest resources. A new origin recenters, a new radius shows all of it, and a new filter moves nothing. */
export function useTargetRegion(
  listedResources: ListedResource[],
): TargetRegionState {
  const area = useQueryContext();
  const [shownArea, setShownArea] = useState(area);
  const [targetRegion, moveToRegion] = useState(() =>
    getOpeningRegion(listedResources, area),
  );

  function recenterMap(): void {
    moveToRegion(getOpeningRegion(listedResources, area));
  }

  if (area.origin !== shownArea.origin) {
    setShownArea(area);
    recenterMap();
  } else if (area.origin && area.radiusMiles !== shownArea.radiusMiles) {
    setShownArea(area);
    moveToRegion(getRegionForRadius(area.origin, area.radiusMiles));
  }

  return { targetRegion, moveToRegion, recenterMap };
}
