import sql, { join, type Sql } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { selectJson, selectValues } from '@/lib/database/statements';
import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import type { Guide } from '@/lib/guides/types';
import type { Cluster } from '@/lib/map/clusters';
import { splitAtMiddle } from '@/lib/search/vocabulary/lexicon';

import { matchArea, matchValue } from './conditions';
import { listOrderTerms, matchQuery, selectListings } from './listings';
import type { CategoryId } from '../categories';
import { createListedResource } from '../listedResource';
import type {
  ListedResource,
  PageQuery,
  QueryArea,
  ResourceQuery,
} from '../queryTypes';
import { RESOURCE_SCOPES } from '../resourceScope';
import type { Resource } from '../types';

const MAX_SIMILAR_WORD_COUNT = 100;

/** `remoteCount` counts statewide and nationwide resources. */
type CategoryCount = Record<'localCount' | 'remoteCount', number>;
type CategoryRow = CategoryCount & { id: CategoryId };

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
  groupByCell(query: ResourceQuery, cellDegrees: number): Promise<Cluster[]>;
  /** Maps each of `ids` to the resource that has it as its id or among its `aliasIds`. */
  findResourcesByIds(ids: readonly string[]): Promise<Map<string, Resource>>;
  /** Lists the indexed words that begin with `text`, then those with `prefix` that may be one edit from it. */
  listSimilarWords(text: string, prefix: string): Promise<string[]>;
  /** Lists each code in any `languagesSpoken` once: the most frequent first, then alphabetically. */
  listSpokenLanguageCodes(): Promise<string[]>;
  /** Lists the feed's guides, or the bundled ones if it has none. */
  listGuides(): Promise<Guide[]>;
}

function matchStart(prefix: string): Sql {
  return sql`word BETWEEN ${prefix} AND ${`${prefix}\uffff`}`;
}

/** `database` must have been filled by `importFeed`. */
export function createCatalogRepository(database: Database): CatalogRepository {
  return {
    async countByCategory(area) {
      // Equal lists are grouped first, so that each distinct list is parsed once.
      const groupsByScope = RESOURCE_SCOPES.map(
        (scope) => sql`
          SELECT scope, category_ids, count(*) AS row_count FROM listings
          WHERE ${matchArea(scope, area)} GROUP BY category_ids`,
      );
      const groups =
        (area.origin ?? area.stateCode)
          ? join(groupsByScope, ' UNION ALL ')
          : sql`category_counts`;
      const rows = await database.selectRows<CategoryRow>(sql`
        SELECT value AS id,
          total(row_count) FILTER (WHERE scope = 'local') AS localCount,
          total(row_count) FILTER (WHERE scope <> 'local') AS remoteCount
        FROM (${groups}), json_each(category_ids)
        GROUP BY value`);
      return new Map(rows.map(({ id, ...count }) => [id, count]));
    },

    async countResources(query) {
      const countQuery = sql`SELECT count(*) FROM (${selectListings(query)})`;
      const [rowCount = 0] = await selectValues<number>(database, countQuery);
      return rowCount;
    },

    async listResources({ limit, ...query }) {
      const orderTerms = listOrderTerms(query);
      // The join follows the limit, so that only the records of the page are read.
      const resources = await selectJson<Resource>(
        database,
        sql`SELECT json FROM (
          SELECT * FROM (${selectListings(query)}) ORDER BY ${orderTerms} LIMIT ${limit}
        ) JOIN resources USING (resource_key) ORDER BY ${orderTerms}`,
      );
      const { origin } = query.context;
      return resources.map((item) => createListedResource(item, origin));
    },

    listSchedules: (query) =>
      selectValues(
        database,
        sql`SELECT DISTINCT schedule FROM listings
          WHERE schedule IS NOT NULL AND ${matchQuery(query)}`,
      ),

    groupByCell: (query, cellDegrees) =>
      selectJson(
        database,
        sql`SELECT json_object('lat', lat, 'lon', lon, 'resourceCount', row_count,
            'corners', json_array(
              json_object('lat', south, 'lon', west), json_object('lat', north, 'lon', east)),
            'resource', (
              SELECT json_object(
                'id', json -> 'id', 'name', json -> 'name', 'categoryIds', json -> 'categoryIds',
                'isLocationApproximate', json -> 'isLocationApproximate')
              FROM resources WHERE row_count = 1 AND resource_key = first_key))
          FROM (
            SELECT avg(lat) AS lat, avg(lon) AS lon, count(*) AS row_count,
              min(lat) AS south, max(lat) AS north, min(lon) AS west, max(lon) AS east,
              min(resource_key) AS first_key
            FROM (${selectListings(query)})
            GROUP BY CAST((lat + 90) / ${cellDegrees} AS INTEGER) * CAST(360 / ${cellDegrees} + 1 AS INTEGER)
              + CAST((lon + 180) / ${cellDegrees} AS INTEGER))
          ORDER BY row_count DESC, first_key`,
      ),

    async findResourcesByIds(ids) {
      const rows = await database.selectRows<{ id: string; json: string }>(sql`
        SELECT id, json FROM resource_ids JOIN resources USING (resource_key)
        WHERE ${matchValue(sql`id`, ids)}`);
      return new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
    },

    listSimilarWords(text, prefix) {
      const [start, end] = splitAtMiddle(text);
      return selectValues(
        database,
        sql`SELECT word FROM words
          WHERE ${matchStart(prefix)} AND (${matchStart(text)} OR (
            abs(length(word) - ${text.length}) <= 1
            AND (${matchStart(start)} OR substr(word, ${-end.length}) = ${end})))
          ORDER BY word = ${text} DESC, ${matchStart(text)} DESC, resource_count DESC
          LIMIT ${MAX_SIMILAR_WORD_COUNT}`,
      );
    },

    listSpokenLanguageCodes: () =>
      selectValues(
        database,
        sql`SELECT value FROM (
          SELECT language_codes, count(*) AS row_count FROM listings WHERE language_codes <> '[]' GROUP BY 1
        ), json_each(language_codes) GROUP BY value ORDER BY sum(row_count) DESC, value`,
      ),

    async listGuides() {
      const query = sql`SELECT json FROM guides ORDER BY rowid`;
      const guides = await selectJson<Guide>(database, query);
      return guides.length > 0 ? guides : loadBundledGuides();
    },
  };
}
