import { runSteps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import { createRadiusPredicate } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import { cacheByCatalog } from './catalogCache';
import { createFilterPredicate } from './resourceFilter';
import { listResourcesInOrder } from './resourceOrder';
import { getResourceScope } from './resourceScope';
import { findResourcesInArea, splitByScope } from './resourcesInArea';
import type { ListedResource, QueryContext, ResourceFilter } from './types';

const CLOSEST_COUNT = 3;

/** Tried in turn, so that the closest matches rarely need a sort of the whole catalog. */
const CLOSEST_RADII_MILES = [75, 200, 600];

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

/** Returns a list of matches that includes the CLOSEST_COUNT nearest. */
function findClosestCandidates(
  resources: readonly Resource[],
  origin: Origin,
  matchesFilter: (resource: Resource) => boolean,
): Resource[] {
  const { local } = splitByScope(resources);
  for (const radiusMiles of CLOSEST_RADII_MILES) {
    const matches = local
      .filter(createRadiusPredicate(origin, radiusMiles))
      .filter(matchesFilter);
    if (matches.length >= CLOSEST_COUNT) {
      return matches;
    }
  }
  return local.filter(matchesFilter);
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

  const { local, remote } = findResourcesInArea(resources, context);
  const matches = [...local, ...remote].filter(matchesFilter);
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
    const candidates = findClosestCandidates(resources, origin, matchesFilter);
    sections.closest = runSteps(
      listResourcesInOrder(candidates, language, origin),
    ).slice(0, CLOSEST_COUNT);
  }
  return sections;
}
