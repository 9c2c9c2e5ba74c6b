import { useState } from 'react';

import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { MapRegion } from '@/lib/geo/types';
import { getOpeningRegion } from '@/lib/map/openingRegion';
import { getRegionForRadius } from '@/lib/map/region';

interface TargetRegionState {
  targetRegion: MapRegion;
  moveToRegion: (region: MapRegion) => void;
  recenterMap: () => void;
}

/** Opens on the nearest resources. A new origin recenters, a new radius shows all of it, and a new filter moves nothing. */
export function useTargetRegion({
  local,
  context: area,
}: NearbyResources): TargetRegionState {
  const [shownArea, setShownArea] = useState(area);
  const [targetRegion, moveToRegion] = useState(() =>
    getOpeningRegion(local.items, area),
  );

  function recenterMap(): void {
    moveToRegion(getOpeningRegion(local.items, area));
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
