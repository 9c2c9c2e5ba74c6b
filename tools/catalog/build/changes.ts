import { isDeepStrictEqual } from 'node:util';

import type { Resource } from '@/lib/catalog/types';

export interface Changes {
  added: Resource[];
  changed: Resource[];
  removed: Resource[];
}

function indexById(resources: Resource[]): Map<string, Resource> {
  return new Map(resources.map((resource) => [resource.id, resource]));
}

/** Dates each undated resource: with its previous date if it is unchanged, else with `publishedAt`. */
export function fillMissingDates(
  resources: Resource[],
  previousResources: Resource[],
  publishedAt: string,
): Resource[] {
  const previousById = indexById(previousResources);
  return resources.map((resource) => {
    if (resource.updatedAt !== undefined) {
      return resource;
    }
    const previous = previousById.get(resource.id);
    const previouslyDated = { ...resource, updatedAt: previous?.updatedAt };
    return isDeepStrictEqual(previouslyDated, previous)
      ? previouslyDated
      : { ...resource, updatedAt: publishedAt };
  });
}

export function findChanges(
  resources: Resource[],
  previousResources: Resource[],
): Changes {
  const currentById = indexById(resources);
  const previousById = indexById(previousResources);
  return {
    added: resources.filter(({ id }) => !previousById.has(id)),
    changed: resources.filter(
      (resource) =>
        previousById.has(resource.id) &&
        !isDeepStrictEqual(resource, previousById.get(resource.id)),
    ),
    removed: previousResources.filter(({ id }) => !currentById.has(id)),
  };
}
