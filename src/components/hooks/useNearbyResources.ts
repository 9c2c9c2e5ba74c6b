import {
  findNearbyResources,
  type NearbyResources,
} from '@/lib/catalog/nearbyResources';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';

import { useCatalogQuery } from './useCatalog';
import { useCurrentMinute } from './useCurrentMinute';
import { useQueryContext } from './useQueryContext';

/** One query reads the first page of every section, so that they all change in the same frame. */
export function useNearbyResources(
  filter: ResourceFilter,
): NearbyResources | undefined {
  const context = useQueryContext();
  const now = useCurrentMinute();
  return useCatalogQuery(
    ['nearby', context, filter, filter.isOpenToday && now],
    (repository) => findNearbyResources(repository, context, filter, now),
  );
}
