import { isDeepStrictEqual } from 'node:util';

import type { Resource } from '@/lib/catalog/types';

/** A resource of the previous feed, and the one that its id opens now. */
export interface ResourcePair {
  previous: Resource;
  current: Resource;
}

export interface Changes {
  added: Resource[];
  changed: ResourcePair[];
  /** `previous.id` is now one of `current.aliasIds`. */
  merged: ResourcePair[];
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

/** Maps each id and alias id to the resource that it opens. */
export function indexByAnyId(resources: Resource[]): Map<string, Resource> {
  const aliasEntries = resources.flatMap((resource) =>
    (resource.aliasIds ?? []).map((id) => [id, resource] as const),
  );
  return new Map([...aliasEntries, ...indexById(resources)]);
}

export function findChanges(
  resources: Resource[],
  previousResources: Resource[],
): Changes {
  const currentByAnyId = indexByAnyId(resources);
  const previousById = indexById(previousResources);
  const added = resources.filter(({ id }) => !previousById.has(id));
  const changes: Changes = { added, changed: [], merged: [], removed: [] };
  for (const previous of previousResources) {
    const current = currentByAnyId.get(previous.id);
    if (!current) {
      changes.removed.push(previous);
    } else if (current.id !== previous.id) {
      changes.merged.push({ previous, current });
    } else if (!isDeepStrictEqual(current, previous)) {
      changes.changed.push({ previous, current });
    }
  }
  return changes;
}
