export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine great-circle distance, unrounded. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the distance as the app shows, sorts and filters it: to 0.1 mile. */
export function getRoundedDistanceMiles(
  from: Coordinates,
  to: Coordinates,
): number {
  return Math.round(getDistanceMiles(from, to) * 10) / 10;
}

/**
 * Returns a predicate that is true if the rounded distance from `center` is at
 * most `radiusMiles`. Most points fail on latitude alone, with no trigonometry.
 */
export function createRadiusPredicate(
  center: Coordinates,
  radiusMiles: number,
): (point: Coordinates) => boolean {
  // The extra 0.1 mile admits the distances that round down to radiusMiles.
  const latDelta =
    (radiusMiles + 0.1) / EARTH_RADIUS_MILES / RADIANS_PER_DEGREE;
  const minLat = center.lat - latDelta;
  const maxLat = center.lat + latDelta;

  return (point) =>
    point.lat >= minLat &&
    point.lat <= maxLat &&
    getRoundedDistanceMiles(center, point) <= radiusMiles;
}
