import type { MapRegion } from '@/lib/geo/types';

import { type Cluster, MAX_CLUSTER_WIDTH } from './clusters';
import { getBoundingRegion, getSideLengths, getSquareRegion } from './region';
import { getZoomSpanDegrees, MAX_ZOOM } from './viewport';

/** Keeps a cluster's outermost pins clear of the map's edges. */
const ZOOM_MARGIN_FACTOR = 1.4;

/** About four inches. Keeps the outermost resources inside a region despite rounding. */
const BOUNDS_MARGIN_DEGREES = 1e-6;

export type MarkerAction =
  | { type: 'open_resource'; resourceId: string }
  | { type: 'zoom'; region: MapRegion }
  | { type: 'list_resources'; region: MapRegion };

/** Returns what a press on the pin of `cluster` does. It zooms only if that splits the cluster. */
export function getClusterAction(cluster: Cluster): MarkerAction {
  if (cluster.resource !== null) {
    return { type: 'open_resource', resourceId: cluster.resource.id };
  }

  const bounds = getBoundingRegion(cluster.corners, cluster.lon);
  const spanDegrees = Math.max(...getSideLengths(bounds));
  const minViewDegrees = getZoomSpanDegrees(MAX_ZOOM);
  if (spanDegrees > minViewDegrees * MAX_CLUSTER_WIDTH) {
    const viewDegrees = Math.max(
      spanDegrees * ZOOM_MARGIN_FACTOR,
      minViewDegrees,
    );
    return { type: 'zoom', region: getSquareRegion(bounds, viewDegrees) };
  }

  return {
    type: 'list_resources',
    region: {
      ...bounds,
      latDelta: bounds.latDelta + BOUNDS_MARGIN_DEGREES,
      lonDelta: bounds.lonDelta + BOUNDS_MARGIN_DEGREES,
    },
  };
}
