import type { CatalogRepository } from './database/catalogRepository';
import type { ListQuery } from './database/listQueries';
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
}

/** Returns true if `filter` selects the emergency category alone. */
export function isEmergencyFilter({ categoryIds }: ResourceFilter): boolean {
  return categoryIds.length === 1 && categoryIds[0] === 'emergency';
}

function createListQuery(
  scope: ResourceScope,
  context: QueryContext,
  filter: ResourceFilter,
): ListQuery {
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
): Promise<NearbyResources> {
  async function readFirstPage(scope: ResourceScope): Promise<FirstPage> {
    const query = createListQuery(scope, context, filter);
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

  const [local, statewide, nationwide] = await Promise.all([
    readFirstPage('local'),
    readFirstPage('statewide'),
    readFirstPage('nationwide'),
  ]);
  const closest =
    local.totalCount === 0
      ? await repository.listResources({
          ...local.query,
          context: { ...context, radiusMiles: CLOSEST_RADIUS_MILES },
          limit: CLOSEST_COUNT,
        })
      : [];
  return { context, filter, local, statewide, nationwide, closest };
}
