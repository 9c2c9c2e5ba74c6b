import sql, { join, type Sql } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { selectRow } from '@/lib/database/statements';

import {
  computeDistanceMiles,
  matchArea,
  matchFilter,
  matchListColumn,
  matchRegion,
} from './conditions';
import {
  ABUNDANT_SERVICE_TYPE_IDS,
  limitsAbundantTypes,
  MAX_COUNT_PER_ABUNDANT_TYPE,
} from '../abundantServiceTypes';
import { createListedResource } from '../listedResource';
import type { ListedResource, ResourceQuery } from '../queryTypes';
import type { ServiceTypeId } from '../serviceTypes';

export interface ListQuery extends ResourceQuery {
  /** The resources that offer it come before the others. */
  firstServiceTypeId?: ServiceTypeId;
}

export interface PageQuery extends ListQuery {
  limit: number;
  offset?: number;
}

/** Returns the terms of an ORDER BY clause. The order is total, so pages never overlap. */
function listOrderTerms(query: ListQuery): Sql {
  const { scope, context, filter, firstServiceTypeId } = query;
  const terms: Sql[] = [];
  if (filter.spokenLanguageCode !== null) {
    terms.push(sql`language_codes = '[]'`);
  }
  if (firstServiceTypeId !== undefined) {
    terms.push(
      sql`${matchListColumn('service_type_ids', [firstServiceTypeId])} DESC`,
    );
  }
  if (scope !== 'local') {
    // A phone line works with no internet connection, and a website does not.
    terms.push(sql`has_phone DESC`);
  } else if (context.origin !== null) {
    terms.push(computeDistanceMiles(context.origin));
  }
  return join([
    ...terms,
    sql`coalesce(sort_names ->> ${context.language}, sort_names ->> 'en')`,
    sql`resource_key`,
  ]);
}

function matchQuery(query: ResourceQuery): Sql {
  return sql`${matchFilter(query)} AND ${matchArea(query.scope, query.context)}`;
}

function selectMatches(query: ResourceQuery): Sql {
  const isMatch = matchQuery(query);
  if (!limitsAbundantTypes(query)) {
    return sql`SELECT * FROM listings WHERE ${isMatch}`;
  }

  // The type is tested first, because that is cheaper than the distance.
  const selectType = (id: ServiceTypeId | null): Sql =>
    sql`SELECT * FROM listings WHERE abundant_service_type_id IS ${id} AND ${isMatch}`;
  const nearestOfEachType = ABUNDANT_SERVICE_TYPE_IDS.map(
    (id) => sql`
      SELECT * FROM (
        ${selectType(id)}
        ORDER BY ${listOrderTerms(query)} LIMIT ${MAX_COUNT_PER_ABUNDANT_TYPE})`,
  );
  return join([selectType(null), ...nearestOfEachType], ' UNION ALL ');
}

/** Returns a subquery for the rows of `listings` that a list, its count and its map show. */
export function selectListings(query: ResourceQuery): Sql {
  const matches = selectMatches(query);
  return query.region === undefined
    ? matches
    : sql`SELECT * FROM (${matches}) WHERE ${matchRegion(query.region)}`;
}

export async function listResources(
  database: Database,
  query: PageQuery,
): Promise<ListedResource[]> {
  const orderTerms = listOrderTerms(query);
  // The join follows the limit, so that only the records of the page are read.
  const rows = await database.selectRows<{ json: string }>(sql`
    SELECT json FROM (
      SELECT * FROM (${selectListings(query)})
      ORDER BY ${orderTerms} LIMIT ${query.limit} OFFSET ${query.offset ?? 0}
    ) JOIN resources USING (resource_key)
    ORDER BY ${orderTerms}`);
  return rows.map(({ json }) =>
    createListedResource(JSON.parse(json), query.context.origin),
  );
}

export async function countResources(
  database: Database,
  query: ResourceQuery,
): Promise<number> {
  const { rowCount } = await selectRow<{ rowCount: number }>(
    database,
    sql`SELECT count(*) AS rowCount FROM (${selectListings(query)})`,
  );
  return rowCount;
}

export async function listSchedules(
  database: Database,
  query: ResourceQuery,
): Promise<string[]> {
  const rows = await database.selectRows<{ schedule: string }>(sql`
    SELECT DISTINCT schedule FROM listings
    WHERE schedule IS NOT NULL AND ${matchQuery(query)}`);
  return rows.map(({ schedule }) => schedule);
}
