import type { Database } from '@/lib/database/database';
import type { Guide } from '@/lib/guides/types';
import type { Cluster } from '@/lib/map/clusters';

import { countByCategory, listSpokenLanguageCodes } from './countQueries';
import { listGuides } from './guideQueries';
import { findResourcesByIds } from './idQueries';
import {
  countResources,
  listResources,
  listSchedules,
  type PageQuery,
} from './listQueries';
import { type GridQuery, groupByGridCell } from './mapQueries';
import { countMatches, listMatches, type MatchQuery } from './searchQueries';
import { listSimilarWords } from './textIndex';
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
  /** Lists each `serializeSchedule` value among the resources of `query` once. */
  listSchedules(query: ResourceQuery): Promise<string[]>;
  /** Returns one cluster for each grid cell that holds a resource, largest first. */
  groupByGridCell(query: GridQuery): Promise<Cluster[]>;
  /** Maps each of `ids` to the resource that has it as its id or among its `aliasIds`. */
  findResourcesByIds(ids: readonly string[]): Promise<Map<string, Resource>>;
  countMatches(query: MatchQuery): Promise<number>;
  /** Lists the resources that meet `filters` first, then by distance, then by name. */
  listMatches(query: MatchQuery): Promise<ListedResource[]>;
  listSimilarWords(text: string): Promise<string[]>;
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
    listSchedules: (query) => listSchedules(database, query),
    groupByGridCell: (query) => groupByGridCell(database, query),
    findResourcesByIds: (ids) => findResourcesByIds(database, ids),
    countMatches: (query) => countMatches(database, query),
    listMatches: (query) => listMatches(database, query),
    listSimilarWords: (text) => listSimilarWords(database, text),
    listSpokenLanguageCodes: () => listSpokenLanguageCodes(database),
    listGuides: () => listGuides(database),
  };
}
