import { type Coordinates, getDistanceMiles } from '@/lib/geo/distance';

/** A lower bound on the length of a degree of latitude. */
const MILES_PER_LAT_DEGREE = 69;

/** Returns the item nearest to `point`, or undefined if `items` is empty. */
export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  point: Coordinates,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestMiles = Infinity;
  for (const item of items) {
    if (Math.abs(item.lat - point.lat) * MILES_PER_LAT_DEGREE < nearestMiles) {
      const distanceMiles = getDistanceMiles(item, point);
      if (distanceMiles < nearestMiles) {
        nearestItem = item;
        nearestMiles = distanceMiles;
      }
    }
  }
  return nearestItem;
}
