import type { Resource } from '@/lib/catalog/types';

const idIndexCache = new WeakMap<readonly Resource[], Map<string, Resource>>();

/** Indexes `resources` on the first call, so the array must not be mutated afterward. */
export function findResourceById(
  resources: readonly Resource[],
  id: string,
): Resource | undefined {
  let resourcesById = idIndexCache.get(resources);
  if (resourcesById === undefined) {
    resourcesById = new Map();
    for (const resource of resources) {
      resourcesById.set(resource.id, resource);
    }
    idIndexCache.set(resources, resourcesById);
  }
  return resourcesById.get(id);
}
