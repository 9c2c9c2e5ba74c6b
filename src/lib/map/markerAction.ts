import type { MapRegion } from '@/lib/geo/types';
import { isLocalResource } from '@/lib/query/resourceScope';
import type { ListedResource } from '@/lib/query/types';

import { type Cluster, clusterResources } from './clusters';
import { getBoundingRegion, getSideLengths, getSquareRegion } from './region';
import { createViewport, getZoomSpanDegrees, MAX_ZOOM } from './viewport';

/** Keeps a cluster's outermost pins clear of the map's edges. */
const ZOOM_MARGIN_FACTOR = 1.4;

export type MarkerAction =
  | { type: 'open_resource'; resourceId: string }
  | { type: 'zoom'; region: MapRegion }
  | { type: 'list_resources'; listedResources: ListedResource[] };

function getExpansionRegion({ lon, listedResources }: Cluster): MapRegion {
  const resources = listedResources.map(({ resource }) => resource);
  const bounds = getBoundingRegion(resources.filter(isLocalResource), lon);
  const spanDegrees = Math.max(...getSideLengths(bounds)) * ZOOM_MARGIN_FACTOR;
  return getSquareRegion(
    bounds,
    Math.max(spanDegrees, getZoomSpanDegrees(MAX_ZOOM)),
  );
}

/** Returns what a press on the pin of `cluster` does. It zooms only if that splits the cluster. */
export function getClusterAction(cluster: Cluster): MarkerAction {
  const { listedResources } = cluster;
  if (listedResources.length === 1) {
    return {
      type: 'open_resource',
      resourceId: listedResources[0].resource.id,
    };
  }

  const region = getExpansionRegion(cluster);
  const canSplit =
    clusterResources(listedResources, createViewport(region)).length > 1;
  return canSplit
    ? { type: 'zoom', region }
    : { type: 'list_resources', listedResources };
}
