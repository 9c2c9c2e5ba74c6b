import type { Coordinates } from '@/lib/geo/distance';
import type { MapRegion } from '@/lib/geo/types';

const MILES_PER_LAT_DEGREE = 69;

/** Keeps a pin at the edge of the radius wholly in view. */
const RADIUS_MARGIN_FACTOR = 1.1;

/** The 48 contiguous states. */
export const UNITED_STATES_REGION: MapRegion = {
  lat: 37.5,
  lon: -96,
  latDelta: 28,
  lonDelta: 62,
};

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
function getLonScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns `lon` minus `originLon`, the short way around: from -180 to 180. */
function getLonOffset(lon: number, originLon: number): number {
  const offset = lon - originLon;
  if (offset > 180) {
    return offset - 360;
  }
  return offset < -180 ? offset + 360 : offset;
}

/** Returns the square region that shows everything within `radiusMiles` of `center`. */
export function getRegionForRadius(
  center: Coordinates,
  radiusMiles: number,
): MapRegion {
  const latDelta =
    (2 * radiusMiles * RADIUS_MARGIN_FACTOR) / MILES_PER_LAT_DEGREE;
  return getSquareRegion(center, latDelta / getLonScale(center.lat));
}

/** Returns a region that is `lonDelta` wide and square on the screen. */
export function getSquareRegion(
  { lat, lon }: Coordinates,
  lonDelta: number,
): MapRegion {
  return { lat, lon, latDelta: lonDelta * getLonScale(lat), lonDelta };
}

/** Returns the width and height of `region` on the screen, both in degrees of longitude. */
export function getSideLengths(region: MapRegion): [number, number] {
  return [region.lonDelta, region.latDelta / getLonScale(region.lat)];
}

/** Returns the smallest region that holds `points`, which lie within 180 degrees of `originLon`. */
export function getBoundingRegion(
  points: Coordinates[],
  originLon: number,
): MapRegion {
  let south = Infinity;
  let north = -Infinity;
  let westOffset = Infinity;
  let eastOffset = -Infinity;
  for (const { lat, lon } of points) {
    const lonOffset = getLonOffset(lon, originLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffset = Math.min(westOffset, lonOffset);
    eastOffset = Math.max(eastOffset, lonOffset);
  }
  return {
    lat: (south + north) / 2,
    lon: getLonOffset(originLon + (westOffset + eastOffset) / 2, 0),
    latDelta: north - south,
    lonDelta: eastOffset - westOffset,
  };
}

export function containsPoint(region: MapRegion, point: Coordinates): boolean {
  return (
    2 * Math.abs(point.lat - region.lat) <= region.latDelta &&
    2 * Math.abs(getLonOffset(point.lon, region.lon)) <= region.lonDelta
  );
}

export function containsRegion(outer: MapRegion, inner: MapRegion): boolean {
  const centerRange = {
    ...outer,
    latDelta: outer.latDelta - inner.latDelta,
    lonDelta: outer.lonDelta - inner.lonDelta,
  };
  return containsPoint(centerRange, inner);
}
