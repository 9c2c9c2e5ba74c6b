import type { CatalogRepository } from './database/catalogRepository';
import { type FilterAdvice, findFilterAdvice } from './filterRelaxation';
import { resolveOpenSchedules } from './openSchedules';
import type {
  ListedResource,
  QueryContext,
  ResourceFilter,
  ResourceQuery,
} from './queryTypes';
import type { ResourceScope } from './resourceScope';

export const PAGE_SIZE = 30;

const CLOSEST_COUNT = 3;
const CLOSEST_RADIUS_MILES = 200;

export interface FirstPage {
  /** Reads the pages that follow. */
  query: ResourceQuery;
  items: ListedResource[];
  totalCount: number;
}

/** Holds the arguments that produced it, because it stays on screen while the next one loads. */
export interface NearbyResources
  extends Record<ResourceScope, FirstPage>, FilterAdvice {
  context: QueryContext;
  filter: ResourceFilter;
  /** The nearest matches beyond the radius. Empty unless `local` is empty. */
  closest: ListedResource[];
}

/** Returns true if `filter` selects the emergency category alone. */
export function isEmergencyFilter({ categoryIds }: ResourceFilter): boolean {
  return categoryIds.length === 1 && categoryIds[0] === 'emergency';
}

function createRemoteQuery(
  scope: ResourceScope,
  context: QueryContext,
  localFilter: ResourceFilter,
): ResourceQuery {
  // A hotline or website is never hidden because its hours or cost are unknown.
  const filter = { ...localFilter, includesUnknown: true };
  if (scope === 'nationwide' && isEmergencyFilter(filter)) {
    // English names give every language the same order, with 988 first.
    const englishContext: QueryContext = { ...context, language: 'en' };
    const preferences = { serviceTypeId: 'crisis_hotline' } as const;
    return { scope, context: englishContext, filter, preferences };
  }
  return { scope, context, filter };
}

export async function findNearbyResources(
  repository: CatalogRepository,
  context: QueryContext,
  filter: ResourceFilter,
  now = new Date(),
): Promise<NearbyResources> {
  const localQuery: ResourceQuery = { scope: 'local', context, filter };
  const { countResources, listResources } = repository;

  function resolveQuery(query: ResourceQuery): Promise<ResourceQuery> {
    return resolveOpenSchedules(repository, query, now);
  }

  async function readFirstPage(scopeQuery: ResourceQuery): Promise<FirstPage> {
    const query = await resolveQuery(scopeQuery);
    const items = await listResources({ ...query, limit: PAGE_SIZE });
    const isLastPage = items.length < PAGE_SIZE;
    const totalCount = isLastPage ? items.length : await countResources(query);
    return { query, items, totalCount };
  }

  async function countLocal(filter: ResourceFilter): Promise<number> {
    return countResources(await resolveQuery({ ...localQuery, filter }));
  }

  async function listClosest(): Promise<ListedResource[]> {
    const wideContext = { ...context, radiusMiles: CLOSEST_RADIUS_MILES };
    const query = await resolveQuery({ ...localQuery, context: wideContext });
    return listResources({ ...query, limit: CLOSEST_COUNT });
  }

  const [local, statewide, nationwide] = await Promise.all([
    readFirstPage(localQuery),
    readFirstPage(createRemoteQuery('statewide', context, filter)),
    readFirstPage(createRemoteQuery('nationwide', context, filter)),
  ]);
  const closest = local.totalCount === 0 ? await listClosest() : [];
  const advice = await findFilterAdvice(filter, local.totalCount, countLocal);
  return { context, filter, local, statewide, nationwide, closest, ...advice };
}
