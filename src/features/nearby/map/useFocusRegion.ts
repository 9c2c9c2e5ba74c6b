import { useState } from 'react';

import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { MapRegion } from '@/lib/geo/types';
import { getOpeningRegion } from '@/lib/map/openingRegion';
import { getRegionForRadius } from '@/lib/map/region';

export interface MapFocus {
  /** The region that must be in view, clear of the controls. */
  focusRegion: MapRegion;
  /** Increases with each new `focusRegion`. */
  moveCount: number;
  moveToRegion: (region: MapRegion) => void;
  recenterMap: () => void;
}

/** Frames the nearest results at first, and for each new origin or filter. A new radius shows all of it. */
export function useFocusRegion({
  local,
  context,
  filter,
}: NearbyResources): MapFocus {
  const { origin, radiusMiles } = context;
  const [focus, setFocus] = useState(() => ({
    focusRegion: getOpeningRegion(local.items, context),
    moveCount: 0,
    origin,
    radiusMiles,
    filter,
  }));
  const { focusRegion, moveCount } = focus;

  function moveToRegion(region: MapRegion): void {
    setFocus({
      focusRegion: region,
      moveCount: moveCount + 1,
      origin,
      radiusMiles,
      filter,
    });
  }

  function recenterMap(): void {
    moveToRegion(getOpeningRegion(local.items, context));
  }

  if (origin !== focus.origin || filter !== focus.filter) {
    recenterMap();
  } else if (origin && radiusMiles !== focus.radiusMiles) {
    moveToRegion(getRegionForRadius(origin, radiusMiles));
  }

  return { focusRegion, moveCount, moveToRegion, recenterMap };
}
