import { runSteps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import { getRoundedDistanceMiles } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import { cacheByCatalog } from './catalogCache';
import { createFilterPredicate } from './resourceFilter';
import { listResourcesInOrder } from './resourceOrder';
import { getResourceScope, isLocalResource } from './resourceScope';
import { findResourcesInArea } from './resourcesInArea';
import type { ListedResource, QueryContext, ResourceFilter } from './types';

const CLOSEST_COUNT = 3;

/** With no origin the whole catalog is sorted once, and each filter reuses the order. */
const listAlphabetically = cacheByCatalog(listResourcesInOrder);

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

function listMatches(
  resources: readonly Resource[],
  context: QueryContext,
  matchesFilter: (resource: Resource) => boolean,
): ListedResource[] {
  const { language, origin } = context;
  if (origin === null) {
    return runSteps(listAlphabetically(resources, language)).filter(
      ({ resource }) => matchesFilter(resource),
    );
  }

  const matches = findResourcesInArea(resources, context).filter(matchesFilter);
  return runSteps(listResourcesInOrder(matches, language, origin));
}

export function findNearbyResources(
  resources: readonly Resource[],
  context: QueryContext,
  filter: ResourceFilter,
): NearbyResources {
  const { language, origin } = context;
  const matchesFilter = createFilterPredicate(filter);
  const sections: NearbyResources = {
    local: [],
    closest: [],
    statewide: [],
    nationwide: [],
  };
  for (const match of listMatches(resources, context, matchesFilter)) {
    sections[getResourceScope(match.resource)].push(match);
  }

  if (sections.local.length === 0 && origin !== null) {
    const candidates = findClosestCandidates(
      resources.filter(matchesFilter),
      origin,
    );
    sections.closest = runSteps(
      listResourcesInOrder(candidates, language, origin),
    ).slice(0, CLOSEST_COUNT);
  }
  return sections;
}
