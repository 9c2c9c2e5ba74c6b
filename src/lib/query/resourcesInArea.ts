import type { Resource } from '@/lib/catalog/types';
import { type Coordinates, createRadiusPredicate } from '@/lib/geo/distance';

import { isLocalResource, servesOrigin } from './resourceScope';
import type { QueryArea } from './types';

interface ResourcesByScope {
  local: readonly (Resource & Coordinates)[];
  /** Statewide and nationwide resources. */
  remote: readonly Resource[];
}

const scopeCache = new WeakMap<readonly Resource[], ResourcesByScope>();

/** Caches its result by the identity of `resources`. */
export function splitByScope(resources: readonly Resource[]): ResourcesByScope {
  const cachedResult = scopeCache.get(resources);
  if (cachedResult !== undefined) {
    return cachedResult;
  }

  const local: (Resource & Coordinates)[] = [];
  const remote: Resource[] = [];
  for (const resource of resources) {
    if (isLocalResource(resource)) {
      local.push(resource);
    } else {
      remote.push(resource);
    }
  }
  scopeCache.set(resources, { local, remote });
  return { local, remote };
}

/**
 * Returns the local resources within the radius, and the statewide and
 * nationwide ones that serve the origin. With no origin, returns all.
 */
export function findResourcesInArea(
  resources: readonly Resource[],
  { origin, radiusMiles }: QueryArea,
): ResourcesByScope {
  const { local, remote } = splitByScope(resources);
  return {
    local:
      origin === null
        ? local
        : local.filter(createRadiusPredicate(origin, radiusMiles)),
    remote: remote.filter((resource) => servesOrigin(resource, origin)),
  };
}
