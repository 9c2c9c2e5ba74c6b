import {
  keepPreviousData,
  type QueryKey,
  useQuery,
} from '@tanstack/react-query';

import type { Resource } from '@/lib/catalog/types';
import type { CatalogReader } from '@/stores/activeCatalog';
import { useCatalogStore } from '@/stores/hooks';

export function useIsCatalogLoaded(): boolean {
  return useCatalogStore((state) => state.meta !== null);
}

/**
 * Returns the result of `read`, or undefined until the first arrives. When
 * `queryKey` or the catalog changes, the previous result stays until the next
 * arrives. `queryKey` holds a name and every value that `read` depends on.
 */
export function useCatalogQuery<Result>(
  queryKey: QueryKey,
  read: CatalogReader<Result>,
  options?: { gcTime?: number; enabled?: boolean },
): Result | undefined {
  const revision = useCatalogStore((state) => state.revision);
  const readCatalog = useCatalogStore((state) => state.readCatalog);

  return useQuery({
    queryKey: [revision, ...queryKey],
    queryFn: () => readCatalog(read),
    enabled: useIsCatalogLoaded(),
    placeholderData: keepPreviousData,
    ...options,
  }).data;
}

/** Maps an id to its resource, or to null if it is no longer listed. Omits an id whose lookup is pending. */
export type ResourceLookup = ReadonlyMap<string, Resource | null>;

const PENDING_LOOKUP: ResourceLookup = new Map();

export function useResourceLookup(ids: readonly string[]): ResourceLookup {
  const isMigrating = useCatalogStore((state) => state.isMigrating);

  const lookup = useCatalogQuery(['resources', ids], async (repository) => {
    // The catalog that is being imported may list what this one lacks.
    const unlistedEntries = isMigrating
      ? []
      : ids.map((id) => [id, null] as const);
    return new Map<string, Resource | null>([
      ...unlistedEntries,
      ...(await repository.findResourcesByIds(ids)),
    ]);
  });
  return lookup ?? PENDING_LOOKUP;
}

/** Returns null if `resourceId` is no longer listed, and undefined while its lookup is pending. */
export function useResource(
  resourceId: string | undefined,
): Resource | null | undefined {
  const lookup = useResourceLookup(
    resourceId === undefined ? [] : [resourceId],
  );
  return resourceId === undefined ? undefined : lookup.get(resourceId);
}
