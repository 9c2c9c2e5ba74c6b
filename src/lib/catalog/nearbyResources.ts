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

export async function findNearbyResources(
  repository: CatalogRepository,
  context: QueryContext,
  filter: ResourceFilter,
  now = new Date(),
): Promise<NearbyResources> {
  const { countResources, listResources } = repository;

  function createQuery(fields: Partial<ResourceQuery>): Promise<ResourceQuery> {
    const query = { scope: 'local', context, filter, ...fields } as const;
    return resolveOpenSchedules(repository, query, now);
  }

  async function readPage(fields: Partial<ResourceQuery>): Promise<FirstPage> {
    const query = await createQuery(fields);
    const items = await listResources({ ...query, limit: PAGE_SIZE });
    const isLastPage = items.length < PAGE_SIZE;
    const totalCount = isLastPage ? items.length : await countResources(query);
    return { query, items, totalCount };
  }

  async function listClosest(): Promise<ListedResource[]> {
    const wideContext = { ...context, radiusMiles: CLOSEST_RADIUS_MILES };
    const query = await createQuery({ context: wideContext });
    return listResources({ ...query, limit: CLOSEST_COUNT });
  }

  // A hotline or website is never hidden because its hours or cost are unknown.
  const remoteQuery = { filter: { ...filter, includesUnknown: true } };
  // English names give every language the same order, with 988 first.
  const emergencyOrder = isEmergencyFilter(filter) && {
    context: { ...context, language: 'en' as const },
    preferences: { serviceTypeId: 'crisis_hotline' as const },
  };
  const [local, statewide, nationwide] = await Promise.all([
    readPage({ scope: 'local' }),
    readPage({ scope: 'statewide', ...remoteQuery }),
    readPage({ scope: 'nationwide', ...remoteQuery, ...emergencyOrder }),
  ]);
  const closest = local.totalCount === 0 ? await listClosest() : [];
  const countLocal = async (filter: ResourceFilter): Promise<number> =>
    countResources(await createQuery({ filter }));
  const advice = await findFilterAdvice(filter, local.totalCount, countLocal);
  return { context, filter, local, statewide, nationwide, closest, ...advice };
}
