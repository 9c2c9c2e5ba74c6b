import type { Resource } from '@/lib/catalog/types';
import { getRoundedDistanceMiles } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import { createFilterPredicate } from './resourceFilter';
import { listResourcesInOrder } from './resourceOrder';
import { getResourceScope, isLocalResource } from './resourceScope';
import { findResourcesInArea } from './resourcesInArea';
import type { ListedResource, QueryContext, ResourceFilter } from './types';

const CLOSEST_COUNT = 3;

export interface NearbyResources {
  /** Within the radius, by distance. With no origin, all local matches by name. */
  local: ListedResource[];
  /** The nearest matches at any distance. Empty unless `local` is empty. */
  closest: ListedResource[];
  statewide: ListedResource[];
  nationwide: ListedResource[];
}

/** Returns a short list that includes the CLOSEST_COUNT nearest resources and their ties. */
function findClosestCandidates(
  resources: readonly Resource[],
  origin: Origin,
): Resource[] {
  const candidates: Resource[] = [];
  let shortestDistances: number[] = [];
  for (const resource of resources.filter(isLocalResource)) {
    const distanceMiles = getRoundedDistanceMiles(origin, resource);
    if (distanceMiles <= (shortestDistances[CLOSEST_COUNT - 1] ?? Infinity)) {
      candidates.push(resource);
      shortestDistances = [...shortestDistances, distanceMiles]
        .sort((first, second) => first - second)
        .slice(0, CLOSEST_COUNT);
    }
  }
  return candidates;
}

export function findNearbyResources(
  resources: readonly Resource[],
  context: QueryContext,
  filter: ResourceFilter,
): NearbyResources {
  const matchesFilter = createFilterPredicate(filter);
  const matches = findResourcesInArea(resources, context).filter(matchesFilter);

  const sections: NearbyResources = {
    local: [],
    closest: [],
    statewide: [],
    nationwide: [],
  };
  for (const listedResource of listResourcesInOrder(matches, context)) {
    sections[getResourceScope(listedResource.resource)].push(listedResource);
  }

  if (sections.local.length === 0 && context.origin !== null) {
    sections.closest = listResourcesInOrder(
      findClosestCandidates(resources.filter(matchesFilter), context.origin),
      context,
    ).slice(0, CLOSEST_COUNT);
  }
  return sections;
}
