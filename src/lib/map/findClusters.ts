import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { ResourceQuery } from '@/lib/catalog/queryTypes';

import { type Cluster, clusterCells, getCellDegrees } from './clusters';
import type { Viewport } from './viewport';

/** Resolves with clusters that hold each resource of `query` in `viewport` once. */
export async function findClusters(
  repository: CatalogRepository,
  query: ResourceQuery,
  { zoom, paddedRegion }: Viewport,
): Promise<Cluster[]> {
  const cells = await repository.groupByCell(
    { ...query, region: paddedRegion },
    getCellDegrees(zoom),
  );
  return clusterCells(cells, zoom);
}
