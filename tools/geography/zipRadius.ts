import { clamp, groupBy, memoize, once } from 'es-toolkit';

import { createRadiusPredicate, getDistanceMiles } from '@/lib/geo/distance';
import type { ZipRecord } from '@/lib/geo/types';
import { listZipRecords } from '@/lib/geo/zipTable';

const MIN_RADIUS_MILES = 20;

/** Alaskan villages share the ZIP code of a town up to this far away. */
const MAX_RADIUS_MILES = 100;

/** About as many ZIP codes as border on one. */
const NEIGHBOR_COUNT = 5;

const getRecordsByState = once(() =>
  groupBy(listZipRecords(), ({ state }) => state),
);

function estimateRadiusMiles(zipRecord: ZipRecord): number {
  const isInRange = createRadiusPredicate(zipRecord, MAX_RADIUS_MILES / 2);
  const distancesMiles = (getRecordsByState()[zipRecord.state] ?? [])
    .filter((other) => isInRange(other) && other.city !== zipRecord.city)
    .map((other) => getDistanceMiles(zipRecord, other))
    .sort((left, right) => left - right);
  const neighborMiles = distancesMiles[NEIGHBOR_COUNT - 1] ?? Infinity;
  // The code's point may lie at one edge of its area.
  return clamp(2 * neighborMiles, MIN_RADIUS_MILES, MAX_RADIUS_MILES);
}

/**
 * Returns how far from the point of `zipRecord` an address with that code can
 * plausibly be. The sources have no areas, so the estimate follows the distance
 * to the codes of the surrounding towns.
 */
export const getZipRadiusMiles = memoize(estimateRadiusMiles);
