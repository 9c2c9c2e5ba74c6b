import {
  findNearbyResources,
  type NearbyResources,
} from '@/lib/catalog/nearbyResources';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';

import { useCatalogQuery } from './useCatalog';
import { useQueryContext } from './useQueryContext';

/** One query reads the first page of every section, so that they all change in the same frame. */
export function useNearbyResources(
  filter: ResourceFilter,
): NearbyResources | undefined {
  const context = useQueryContext();
  return useCatalogQuery(['nearby', context, filter], (repository) =>
    findNearbyResources(repository, context, filter),
  );
}
