import Supercluster from 'supercluster';

import type { Coordinates } from '@/lib/geo/distance';
import { isLocalResource } from '@/lib/query/resourceScope';
import type { ListedResource } from '@/lib/query/types';

import { containsPoint } from './region';
import { getZoomSpanDegrees, type Viewport } from './viewport';

const MAX_CLUSTER_COUNT = 150;

/** A share of the zoom's span: one to two pins wide on a phone. */
const CLUSTER_RADIUS = 1 / 7;
const RADIUS_GROWTH_FACTOR = 1.25;
const GRID_CELL_SIZE = CLUSTER_RADIUS / 3;

/** The resources behind one pin. */
export interface Cluster extends Coordinates {
  listedResources: [ListedResource, ...ListedResource[]];
}

/**
 * Groups the resources in `viewport` by grid cell, largest group first. The
 * cell count depends only on the shape of the view, so this one pass bounds
 * supercluster's input for a catalog of any size.
 */
function groupByGridCell(
  listedResources: readonly ListedResource[],
  { zoom, paddedRegion }: Viewport,
): Cluster[] {
  const cellDegrees = getZoomSpanDegrees(zoom) * GRID_CELL_SIZE;
  const columnCount = Math.ceil(360 / cellDegrees) + 1;
  const cellsByIndex = new Map<number, Cluster>();

  for (const listedResource of listedResources) {
    const { resource } = listedResource;
    if (!isLocalResource(resource) || !containsPoint(paddedRegion, resource)) {
      continue;
    }
    const { lat, lon } = resource;
    const cellIndex =
      Math.floor(lat / cellDegrees) * columnCount +
      Math.floor(lon / cellDegrees);
    const cell = cellsByIndex.get(cellIndex);
    if (cell === undefined) {
      cellsByIndex.set(cellIndex, {
        lat,
        lon,
        listedResources: [listedResource],
      });
    } else {
      cell.listedResources.push(listedResource);
    }
  }

  return Array.from(cellsByIndex.values()).sort(
    (first, second) =>
      second.listedResources.length - first.listedResources.length,
  );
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

/** Adds the resources of `cell` to `cluster`, in place. */
function mergeCell(cluster: Cluster, cell: Cluster): Cluster {
  for (const listedResource of cell.listedResources) {
    cluster.listedResources.push(listedResource);
  }
  return cluster;
}

/**
 * Returns at most MAX_CLUSTER_COUNT clusters that hold each local resource in
 * `viewport` once. A cluster is positioned on its largest cell, supercluster's
 * seed point: seed points are at least a radius apart, while centroids overlap.
 */
export function clusterResources(
  listedResources: readonly ListedResource[],
  viewport: Viewport,
): Cluster[] {
  const cells = groupByGridCell(listedResources, viewport);
  return findNeighborIndexes(cells, viewport.zoom, CLUSTER_RADIUS).map(
    (cellIndexes) =>
      cellIndexes
        .flatMap((cellIndex) => cells[cellIndex] ?? [])
        .reduce(mergeCell),
  );
}
