import type { ListedResource, QueryArea } from '@/lib/catalog/queryTypes';
import type { MapRegion } from '@/lib/geo/types';

import { getRegionForRadius, UNITED_STATES_REGION } from './region';

/** In a city, the whole radius would merge every resource into one cluster. */
const OPENING_RESOURCE_COUNT = 20;

const MIN_OPENING_RADIUS_MILES = 1.5;

/** Returns a new region around the origin that shows the first of `listedResources`. */
export function getOpeningRegion(
  listedResources: readonly ListedResource[],
  { origin, radiusMiles }: QueryArea,
): MapRegion {
  if (origin === null) {
    return { ...UNITED_STATES_REGION };
  }

  const distances = listedResources
    .slice(0, OPENING_RESOURCE_COUNT)
    .flatMap(({ distanceMiles }) => distanceMiles ?? []);
  const shownMiles =
    distances.length > 0 ? Math.max(...distances) : radiusMiles;
  return getRegionForRadius(
    origin,
    Math.max(shownMiles, MIN_OPENING_RADIUS_MILES),
  );
}
