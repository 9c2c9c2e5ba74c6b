import { useCatalogQuery } from '@/components/hooks/useCatalog';
import type { FirstPage } from '@/lib/catalog/nearbyResources';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { MapRegion } from '@/lib/geo/types';
import { containsPoint } from '@/lib/map/region';

/** Returns the first resource of the list that lies in `region`, null if none does, or undefined while it loads. */
export function useResourceInView(
  { query, items }: FirstPage,
  region: MapRegion,
): ListedResource | null | undefined {
  // The first page answers in the same render, so the map is framed around the final card.
  const loadedItem = items.find(
    ({ resource }) =>
      isLocalResource(resource) && containsPoint(region, resource),
  );
  const queriedItem = useCatalogQuery(
    ['resourceInView', query, region],
    async (repository) => {
      const [item = null] = loadedItem
        ? [loadedItem]
        : await repository.listResources({ ...query, region, limit: 1 });
      return item;
    },
  );
  return loadedItem ?? queriedItem;
}
