import { geoMercator } from 'd3-geo';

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

/** A viewport of `width` by `height` pixels, centered on the world point (`x`, `y`). */
export interface Camera extends Point, Size {
  /** Pixels per world unit. */
  scale: number;
}

/** World units per degree of longitude. */
const UNITS_PER_DEGREE = 100;

const MIN_SCALE = 0.02;
const MAX_SCALE = 2000;

// The rotation keeps Guam and the Aleutians west of the mainland.
export const projection = geoMercator()
  .rotate([100, 0])
  .translate([0, 0])
  .scale((UNITS_PER_DEGREE * 180) / Math.PI);

function projectToWorld({ lat, lon }: Coordinates): Point {
  const [x, y] = projection([lon, lat]) ?? [0, 0];
  return { x, y };
}

function unprojectFromWorld({ x, y }: Point): Coordinates {
  const [lon, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat, lon };
}

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function convertWorldToScreen(camera: Camera, point: Point): Point {
  return {
    x: (point.x - camera.x) * camera.scale + camera.width / 2,
    y: (point.y - camera.y) * camera.scale + camera.height / 2,
  };
}

export function projectToScreen(
  camera: Camera,
  coordinates: Coordinates,
): Point {
  return convertWorldToScreen(camera, projectToWorld(coordinates));
}

/** Returns the closest camera that shows all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const { lat, lon, latDelta, lonDelta } = region;
  const north = projectToWorld({ lat: lat + latDelta / 2, lon });
  const south = projectToWorld({ lat: lat - latDelta / 2, lon });
  const scale = Math.min(
    size.width / (lonDelta * UNITS_PER_DEGREE),
    size.height / (south.y - north.y),
  );
  return {
    x: north.x,
    y: (north.y + south.y) / 2,
    width: size.width,
    height: size.height,
    scale: clampScale(scale),
  };
}

export function getVisibleRegion(camera: Camera): MapRegion {
  const halfHeight = camera.height / camera.scale / 2;
  const north = unprojectFromWorld({ x: camera.x, y: camera.y - halfHeight });
  const south = unprojectFromWorld({ x: camera.x, y: camera.y + halfHeight });
  return {
    lat: (north.lat + south.lat) / 2,
    lon: north.lon,
    latDelta: north.lat - south.lat,
    lonDelta: camera.width / camera.scale / UNITS_PER_DEGREE,
  };
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    x: camera.x - offset.x / camera.scale,
    y: camera.y - offset.y / camera.scale,
  };
}

/** Magnifies the map by `factor`, keeping the content at the screen point `anchor` still. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: Point,
): Camera {
  const scale = clampScale(camera.scale * factor);
  const unitsPerPixelChange = 1 / camera.scale - 1 / scale;
  return {
    ...camera,
    x: camera.x + (anchor.x - camera.width / 2) * unitsPerPixelChange,
    y: camera.y + (anchor.y - camera.height / 2) * unitsPerPixelChange,
    scale,
  };
}
