import { compact } from 'es-toolkit/array';
import sql, { join, type Sql } from 'sql-template-tag';

import {
  computeDistanceMiles,
  getShownName,
  matchArea,
  matchFilter,
  matchList,
  matchRegion,
} from './conditions';
import { matchCriteria } from './searchConditions';
import {
  ABUNDANT_SERVICE_TYPE_IDS,
  limitsAbundantTypes,
  MAX_COUNT_PER_ABUNDANT_TYPE,
} from '../abundantServiceTypes';
import type { ResourceQuery } from '../queryTypes';

/** Returns the terms of an ORDER BY clause. The order is total, so a longer page begins with the shorter one. */
export function listOrderTerms(query: ResourceQuery): Sql {
  const { origin, language } = query.context;
  const { serviceTypeId, spokenLanguageCode, isFree } = query.preferences ?? {};
  const preferenceCount = sql`${isFree ? sql`(cost_type IS 'free')` : 0}
    + ${matchList(sql`service_type_ids`, compact([serviceTypeId]))}
    + ${matchList(sql`language_codes`, compact([spokenLanguageCode]))}`;
  const terms = [
    query.filter?.spokenLanguageCode && sql`language_codes = '[]'`,
    query.preferences && sql`${preferenceCount} DESC`,
    // Nationwide lines, then local resources, then statewide lines.
    sql`scope = 'statewide', scope = 'local'`,
    // A phone line works with no internet connection, and a website does not.
    sql`iif(scope = 'local', ${origin && computeDistanceMiles(origin)}, NOT has_phone)`,
    sql`${getShownName(language)}, resource_key`,
  ];
  return join(compact(terms));
}

export function matchQuery(query: ResourceQuery): Sql {
  const { scope, context } = query;
  const isMatch = sql`${matchFilter(query)} AND ${matchCriteria(query)}`;
  // A state costs less to test than `isMatch`, and a distance more.
  return scope === 'local' && !context.stateCode
    ? sql`${isMatch} AND ${matchArea(scope, context)}`
    : sql`${matchArea(scope, context)} AND ${isMatch}`;
}

/** Returns a subquery for the rows of `listings` that a list, its count and its map show. */
export function selectListings(query: ResourceQuery): Sql {
  const isMatch = matchQuery(query);
  const isInRegion = query.region ? matchRegion(query.region) : sql`TRUE`;
  if (!limitsAbundantTypes(query)) {
    return sql`SELECT * FROM listings WHERE ${isMatch} AND ${isInRegion}`;
  }

  const selectType = (id: string | null): Sql =>
    sql`SELECT * FROM listings WHERE abundant_service_type_id IS ${id} AND ${isMatch}`;
  const nearestOfEachType = ABUNDANT_SERVICE_TYPE_IDS.map(
    (id) => sql`SELECT * FROM (${selectType(id)}
      ORDER BY ${listOrderTerms(query)} LIMIT ${MAX_COUNT_PER_ABUNDANT_TYPE})`,
  );
  const matches = join([selectType(null), ...nearestOfEachType], ' UNION ALL ');
  return sql`SELECT * FROM (${matches}) WHERE ${isInRegion}`;
}
