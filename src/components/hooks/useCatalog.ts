import type { Resource } from '@/lib/catalog/types';
import { findResourceById } from '@/lib/query/findResourceById';
import { useCatalogStore } from '@/stores/hooks';

export function useIsCatalogLoaded(): boolean {
  return useCatalogStore((state) => state.meta !== null);
}

/** Returns undefined while the catalog loads, and for an id that it does not list. */
export function useResource(
  resourceId: string | undefined,
): Resource | undefined {
  return useCatalogStore((state) =>
    resourceId === undefined
      ? undefined
      : findResourceById(state.resources, resourceId),
  );
}
