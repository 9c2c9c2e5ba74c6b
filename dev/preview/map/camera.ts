import { geoMercator } from 'd3-geo';
import { zoomIdentity } from 'd3-zoom';
import type { ZoomTransform } from 'd3-zoom';

import type { Coordinates } from '@/lib/geo/distance';
import type { MapRegion } from '@/lib/geo/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A viewport of `width` by `height` pixels. */
export interface Camera extends Size {
  /** Maps world units to pixels. */
  transform: ZoomTransform;
}

/** World units per degree of longitude. */
const UNITS_PER_DEGREE = 100;

export const MIN_SCALE = 0.02;
export const MAX_SCALE = 2000;

// The rotation keeps Guam and the Aleutians west of the mainland.
export const projection = geoMercator()
  .rotate([100, 0])
  .translate([0, 0])
  .scale((UNITS_PER_DEGREE * 180) / Math.PI);

function projectToWorld({ lat, lon }: Coordinates): Point {
  const [x, y] = projection([lon, lat]) ?? [0, 0];
  return { x, y };
}

function unprojectFromScreen(camera: Camera, { x, y }: Point): Coordinates {
  const [lon, lat] = projection.invert?.(camera.transform.invert([x, y])) ?? [
    0, 0,
  ];
  return { lat, lon };
}

export function convertWorldToScreen(camera: Camera, { x, y }: Point): Point {
  return { x: camera.transform.applyX(x), y: camera.transform.applyY(y) };
}

export function projectToScreen(
  camera: Camera,
  coordinates: Coordinates,
): Point {
  return convertWorldToScreen(camera, projectToWorld(coordinates));
}

/** Returns the closest transform that shows all of `region`. */
export function fitRegion(region: MapRegion, size: Size): ZoomTransform {
  const { lat, lon, latDelta, lonDelta } = region;
  const north = projectToWorld({ lat: lat + latDelta / 2, lon });
  const south = projectToWorld({ lat: lat - latDelta / 2, lon });
  const scale = Math.min(
    size.width / (lonDelta * UNITS_PER_DEGREE),
    size.height / (south.y - north.y),
  );
  return zoomIdentity
    .translate(size.width / 2, size.height / 2)
    .scale(Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale)))
    .translate(-north.x, -(north.y + south.y) / 2);
}

export function getVisibleRegion(camera: Camera): MapRegion {
  const { width, height, transform } = camera;
  const north = unprojectFromScreen(camera, { x: width / 2, y: 0 });
  const south = unprojectFromScreen(camera, { x: width / 2, y: height });
  return {
    lat: (north.lat + south.lat) / 2,
    lon: north.lon,
    latDelta: north.lat - south.lat,
    lonDelta: width / transform.k / UNITS_PER_DEGREE,
  };
}
