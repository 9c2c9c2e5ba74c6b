import Supercluster from 'supercluster';

import type { Resource } from '@/lib/catalog/types';
import type { Coordinates } from '@/lib/geo/distance';

import { getZoomSpanDegrees } from './viewport';

const MAX_CLUSTER_COUNT = 150;

/** A share of the zoom's span: one to two pins wide on a phone. */
const CLUSTER_RADIUS = 1 / 7;
const RADIUS_GROWTH_FACTOR = 1.25;
const GRID_CELL_SIZE = CLUSTER_RADIUS / 3;

/** The widest that a cluster gets while the radius has not grown, as a share of the zoom's span. */
export const MAX_CLUSTER_WIDTH = 2 * (CLUSTER_RADIUS + GRID_CELL_SIZE);

/** The resources behind one pin. */
export interface Cluster extends Coordinates {
  resourceCount: number;
  /** Points whose bounding region is that of the resources. */
  corners: Coordinates[];
  /** Null unless `resourceCount` is 1. */
  resource: Pick<
    Resource,
    'id' | 'name' | 'categoryIds' | 'isLocationApproximate'
  > | null;
}

/**
 * Returns the size of the grid that groups resources before they are clustered.
 * It bounds supercluster's input for a catalog of any size.
 */
export function getCellDegrees(zoom: number): number {
  return getZoomSpanDegrees(zoom) * GRID_CELL_SIZE;
}

/** Returns the indexes of `cells`, grouped by cluster, each group ascending. */
function findNeighborIndexes(
  cells: Cluster[],
  zoom: number,
  radius: number,
): number[][] {
  const clusterIndex = new Supercluster<
    { cellIndex: number },
    { cellIndex?: undefined }
  >({
    minZoom: zoom,
    maxZoom: zoom,
    extent: 1,
    radius,
  }).load(
    cells.map(({ lat, lon }, cellIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { cellIndex },
    })),
  );

  const features = clusterIndex.getClusters([-180, -90, 180, 90], zoom);
  if (features.length > MAX_CLUSTER_COUNT) {
    return findNeighborIndexes(cells, zoom, radius * RADIUS_GROWTH_FACTOR);
  }
  return features.map(({ properties }) =>
    properties.cellIndex === undefined
      ? clusterIndex
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf) => leaf.properties.cellIndex)
          .sort((first, second) => first - second)
      : [properties.cellIndex],
  );
}

function mergeCell(cluster: Cluster, cell: Cluster): Cluster {
  return {
    ...cluster,
    resourceCount: cluster.resourceCount + cell.resourceCount,
    corners: [...cluster.corners, ...cell.corners],
    resource: null,
  };
}

/**
 * Merges `cells`, which come largest first, into at most MAX_CLUSTER_COUNT
 * clusters. A cluster is positioned on its largest cell, supercluster's seed
 * point: seed points are at least a radius apart, while centroids overlap.
 */
export function clusterCells(cells: Cluster[], zoom: number): Cluster[] {
  return findNeighborIndexes(cells, zoom, CLUSTER_RADIUS).map((cellIndexes) =>
    cellIndexes
      .flatMap((cellIndex) => cells[cellIndex] ?? [])
      .reduce(mergeCell),
  );
}
