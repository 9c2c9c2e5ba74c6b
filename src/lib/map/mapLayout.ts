import type { MapRegion } from '@/lib/geo/types';

export interface Size {
  width: number;
  height: number;
}

/** In points, from the map's top left corner. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Mercator y of `lat`, in degrees of longitude. */
function projectLat(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLat(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the region that `target` shows while `region` is centered in `source` and just fits it. */
function convertRegion(
  region: MapRegion,
  source: Rectangle,
  target: Rectangle,
): MapRegion {
  const northY = projectLat(region.lat + region.latDelta / 2);
  const southY = projectLat(region.lat - region.latDelta / 2);
  const degreesPerPoint = Math.max(
    region.lonDelta / source.width,
    (northY - southY) / source.height,
  );
  const topOffset = source.y + source.height / 2 - target.y;
  const centerOffset =
    target.x + target.width / 2 - (source.x + source.width / 2);

  const topY = (northY + southY) / 2 + topOffset * degreesPerPoint;
  const north = unprojectLat(topY);
  const south = unprojectLat(topY - target.height * degreesPerPoint);
  return {
    lat: (north + south) / 2,
    lon: region.lon + centerOffset * degreesPerPoint,
    latDelta: north - south,
    lonDelta: target.width * degreesPerPoint,
  };
}

/** Returns the region of the whole map that puts all of `region` inside `clearArea`. */
export function fitRegionToArea(
  region: MapRegion,
  mapSize: Size,
  clearArea: Rectangle,
): MapRegion {
  return convertRegion(region, clearArea, { ...mapSize, x: 0, y: 0 });
}

/** Returns the part of the map's `visibleRegion` that is inside `clearArea`. */
export function cropRegionToArea(
  visibleRegion: MapRegion,
  mapSize: Size,
  clearArea: Rectangle,
): MapRegion {
  return convertRegion(visibleRegion, { ...mapSize, x: 0, y: 0 }, clearArea);
}
