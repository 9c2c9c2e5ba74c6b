import { useMemo, useState } from 'react';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import type { MapRegion } from '@/lib/geo/types';
import { getRegionForRadius, UNITED_STATES_REGION } from '@/lib/map/region';

interface TargetRegionState {
  targetRegion: MapRegion;
  moveToRegion: (region: MapRegion) => void;
  recenterMap: () => void;
}

/** The map shows the search area until `moveToRegion` is called, and again when that area changes. */
export function useTargetRegion(): TargetRegionState {
  const { origin, radiusMiles } = useQueryContext();
  const searchRegion = useMemo(
    () =>
      origin ? getRegionForRadius(origin, radiusMiles) : UNITED_STATES_REGION,
    [origin, radiusMiles],
  );
  const [lastMove, setLastMove] = useState({
    searchRegion,
    region: searchRegion,
  });

  function moveToRegion(region: MapRegion): void {
    setLastMove({ searchRegion, region });
  }

  return {
    targetRegion:
      lastMove.searchRegion === searchRegion ? lastMove.region : searchRegion,
    moveToRegion,
    // MapView moves when the region's identity changes, so pass a copy.
    recenterMap: () => moveToRegion({ ...searchRegion }),
  };
}
