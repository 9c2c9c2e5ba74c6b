import type { Cluster } from '@/lib/map/clusters';
import { type GridQuery, groupByGridCell } from './mapQueries';
import type { Database } from '@/lib/database/database';
import type { Guide } from '@/lib/guides/types';

import { countByCategory, listSpokenLanguageCodes } from './countQueries';
import { listGuides } from './guideQueries';
import { findResourcesByIds } from './idQueries';
import { countResources, listResources, type PageQuery } from './listQueries';
import { findByText, type TextQuery } from './textSearch';
import type { CategoryId } from '../categories';
import type {
  CategoryCount,
  ListedResource,
  QueryArea,
  ResourceQuery,
} from '../queryTypes';
import type { Resource } from '../types';

/** Every read of the catalog. */
export interface CatalogRepository {
  /** Omits a category that has no resource in `area`. */
  countByCategory(area: QueryArea): Promise<Map<CategoryId, CategoryCount>>;
  countResources(query: ResourceQuery): Promise<number>;
  /** Lists local resources by distance, others with phone lines first, and then all by name. */
  listResources(query: PageQuery): Promise<ListedResource[]>;
  /** Returns one cluster for each grid cell that holds a resource, largest first. */
  groupByGridCell(query: GridQuery): Promise<Cluster[]>;
  /** Maps each of `ids` to the resource that has it as its id or among its `aliasIds`. */
  findResourcesByIds(ids: readonly string[]): Promise<Map<string, Resource>>;
  findByText(query: TextQuery): Promise<ListedResource[]>;
  /** Lists each code in any `languagesSpoken` once: the most frequent first, then alphabetically. */
  listSpokenLanguageCodes(): Promise<string[]>;
  /** Lists the feed's guides, or the bundled ones if it has none. */
  listGuides(): Promise<Guide[]>;
}

/** `database` must have been filled by `importFeed`. */
export function createCatalogRepository(database: Database): CatalogRepository {
  return {
    countByCategory: (area) => countByCategory(database, area),
    countResources: (query) => countResources(database, query),
    listResources: (query) => listResources(database, query),
    groupByGridCell: (query) => groupByGridCell(database, query),
    findResourcesByIds: (ids) => findResourcesByIds(database, ids),
    findByText: (query) => findByText(database, query),
    listSpokenLanguageCodes: () => listSpokenLanguageCodes(database),
    listGuides: () => listGuides(database),
  };
}
