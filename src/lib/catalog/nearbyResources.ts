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
  async function readPage(
    changes: Partial<ResourceQuery>,
    limit = PAGE_SIZE,
  ): Promise<FirstPage> {
    const baseQuery = { scope: 'local', context, filter, ...changes } as const;
    const query = await resolveOpenSchedules(repository, baseQuery, now);
    const items = await repository.listResources({ ...query, limit });
    return items.length < limit
      ? { query, items, totalCount: items.length }
      : { query, items, totalCount: await repository.countResources(query) };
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

  const wideContext = { ...context, radiusMiles: CLOSEST_RADIUS_MILES };
  const closest =
    local.totalCount === 0
      ? (await readPage({ context: wideContext }, CLOSEST_COUNT)).items
      : [];
  const countLocal = async (filter: ResourceFilter): Promise<number> =>
    (await readPage({ filter }, 0)).totalCount;
  const advice = await findFilterAdvice(filter, local.totalCount, countLocal);
  return { context, filter, local, statewide, nationwide, closest, ...advice };
}
