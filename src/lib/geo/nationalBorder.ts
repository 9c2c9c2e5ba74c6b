import isPointInPolygon from 'point-in-polygon';

import type { Coordinates } from './distance';

/** Returns true within the land and coastal waters of the areas that have ZIP codes. */
export function isInUnitedStates({ lat, lon }: Coordinates): boolean {
  // An import would evaluate the polygons at launch.
  const polygons: number[][][] = require('@assets/data/nationalBorder.json');
  return polygons.some((polygon) => isPointInPolygon([lon, lat], polygon));
}
