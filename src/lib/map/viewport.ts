import type { MapRegion } from '@/lib/geo/types';

import { containsRegion, getSideLengths } from './region';

/** The view is about two city blocks wide at this zoom, and clusters split no further. */
export const MAX_ZOOM = 17;

const PADDING_FACTOR = 1.6;

/** The zoom and area that one set of clusters covers. */
export interface Viewport {
  /** The shorter side of the view spans about `getZoomSpanDegrees(zoom)`. */
  zoom: number;
  paddedRegion: MapRegion;
}

export function getZoomSpanDegrees(zoom: number): number {
  return 360 / 2 ** zoom;
}

export function createViewport(visibleRegion: MapRegion): Viewport {
  const spanDegrees = Math.min(...getSideLengths(visibleRegion));
  const zoom = Math.round(Math.log2(360 / spanDegrees));
  return {
    zoom: Math.max(0, Math.min(MAX_ZOOM, zoom)),
    paddedRegion: {
      ...visibleRegion,
      latDelta: visibleRegion.latDelta * PADDING_FACTOR,
      lonDelta: visibleRegion.lonDelta * PADDING_FACTOR,
    },
  };
}

/** Returns `viewport` itself unless `visibleRegion` has another zoom or leaves its padded region. */
export function updateViewport(
  viewport: Viewport,
  visibleRegion: MapRegion,
): Viewport {
  const nextViewport = createViewport(visibleRegion);
  const isCovered =
    nextViewport.zoom === viewport.zoom &&
    containsRegion(viewport.paddedRegion, visibleRegion);
  return isCovered ? viewport : nextViewport;
}
