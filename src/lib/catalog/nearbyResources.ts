import type { CatalogRepository } from './database/catalogRepository';
import type { ListQuery } from './database/listQueries';
import {
  countUnknownResources,
  findRelaxation,
  type Relaxation,
  type UnknownResources,
} from './filterRelaxation';
import { resolveOpenSchedules } from './openSchedules';
import type {
  ListedResource,
  QueryContext,
  ResourceFilter,
} from './queryTypes';
import type { ResourceScope } from './resourceScope';

export const PAGE_SIZE = 30;

const CLOSEST_COUNT = 3;
const CLOSEST_RADIUS_MILES = 200;

export interface FirstPage {
  /** Reads the pages that follow. */
  query: ListQuery;
  items: ListedResource[];
  totalCount: number;
}

/** Holds the arguments that produced it, because it stays on screen while the next one loads. */
export interface NearbyResources extends Record<ResourceScope, FirstPage> {
  context: QueryContext;
  filter: ResourceFilter;
  /** The nearest matches beyond the radius. Empty unless `local` is empty. */
  closest: ListedResource[];
  unknownResources: UnknownResources | null;
  /** Null unless `local` is empty and a looser filter has results in the radius. */
  relaxation: Relaxation | null;
}

/** Returns true if `filter` selects the emergency category alone. */
export function isEmergencyFilter({ categoryIds }: ResourceFilter): boolean {
  return categoryIds.length === 1 && categoryIds[0] === 'emergency';
}

function createRemoteQuery(
  scope: ResourceScope,
  context: QueryContext,
  localFilter: ResourceFilter,
): ListQuery {
  // A hotline or website is never hidden because its hours or cost are unknown.
  const filter = { ...localFilter, includesUnknown: true };
  if (scope === 'nationwide' && isEmergencyFilter(filter)) {
    return {
      scope,
      filter,
      // English names give every language the same order, with 988 first.
      context: { ...context, language: 'en' },
      firstServiceTypeId: 'crisis_hotline',
    };
  }
  return { scope, context, filter };
}

export async function findNearbyResources(
  repository: CatalogRepository,
  context: QueryContext,
  filter: ResourceFilter,
  now = new Date(),
): Promise<NearbyResources> {
  const localQuery: ListQuery = { scope: 'local', context, filter };

  function resolveQuery(query: ListQuery): Promise<ListQuery> {
    return resolveOpenSchedules(repository, query, now);
  }

  async function readFirstPage(unresolvedQuery: ListQuery): Promise<FirstPage> {
    const query = await resolveQuery(unresolvedQuery);
    const items = await repository.listResources({
      ...query,
      limit: PAGE_SIZE,
    });
    const totalCount =
      items.length < PAGE_SIZE
        ? items.length
        : await repository.countResources(query);
    return { query, items, totalCount };
  }

  async function countLocal(otherFilter: ResourceFilter): Promise<number> {
    const query = await resolveQuery({ ...localQuery, filter: otherFilter });
    return repository.countResources(query);
  }

  async function listClosest(): Promise<ListedResource[]> {
    const query = await resolveQuery({
      ...localQuery,
      context: { ...context, radiusMiles: CLOSEST_RADIUS_MILES },
    });
    return repository.listResources({ ...query, limit: CLOSEST_COUNT });
  }

  const [local, statewide, nationwide] = await Promise.all([
    readFirstPage(localQuery),
    readFirstPage(createRemoteQuery('statewide', context, filter)),
    readFirstPage(createRemoteQuery('nationwide', context, filter)),
  ]);
  const isEmpty = local.totalCount === 0;
  return {
    context,
    filter,
    local,
    statewide,
    nationwide,
    unknownResources: await countUnknownResources(
      filter,
      local.totalCount,
      countLocal,
    ),
    closest: isEmpty ? await listClosest() : [],
    relaxation: isEmpty ? await findRelaxation(filter, countLocal) : null,
  };
}
