import sql, { join, type Sql } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { matchAll, matchAny, selectRow } from '@/lib/database/statements';

import { computeDistanceMiles, matchArea, matchListColumn } from './conditions';
import { matchText, type TextCondition, type TextWord } from './textIndex';
import type { CategoryId } from '../categories';
import { createListedResource } from '../listedResource';
import type { ListedResource, Need, QueryContext } from '../queryTypes';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '../serviceTypes';

/** The resources known to meet these come first. None is excluded, as most records do not say. */
export interface SearchFilters {
  isFree: boolean;
  spokenLanguageCode: string | null;
}

export interface SearchNeed extends Need {
  /** The categories that are asked for as a whole. */
  categoryIds: readonly CategoryId[];
  /** A resource of a service type's category also meets the need if its text has these. */
  words: TextWord[];
}

/** A resource must meet each field that is present. */
export interface SearchCriteria {
  need?: SearchNeed;
  text?: TextCondition;
  /** Folded text that a name equals. */
  wholeName?: string;
  /** Folded text that a name contains. */
  namePart?: string;
}

export interface SearchArea extends QueryContext {
  /** Replaces the radius with a whole state. */
  stateCode: string | null;
}

export interface MatchQuery {
  criteria: SearchCriteria;
  area: SearchArea;
  /** `local` is in the area, `remote` serves it by phone or online, and `anywhere` has no limit. */
  range: 'local' | 'remote' | 'anywhere';
}

export interface MatchPageQuery extends MatchQuery {
  filters?: SearchFilters;
  limit: number;
}

function matchNeed(need: SearchNeed, { language }: SearchArea): Sql {
  const { serviceTypeIds, topicIds, categoryIds, words } = need;
  const relatedCategoryIds = new Set(
    serviceTypeIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]),
  );
  const offersService = matchAny([
    matchListColumn('service_type_ids', serviceTypeIds),
    matchListColumn('category_ids', categoryIds),
    sql`(${matchListColumn('category_ids', [...relatedCategoryIds])} AND (
      service_type_ids = '[]' OR ${matchText({ field: 'any', words }, language)}))`,
  ]);
  // A line that lists topics is made for those alone.
  return sql`(${matchListColumn('topic_ids', topicIds)} OR (
    (scope = 'local' OR topic_ids = '[]') AND ${offersService}))`;
}

function matchRange({ area, range }: MatchQuery): Sql {
  const { stateCode } = area;
  switch (range) {
    case 'local':
      return stateCode === null
        ? matchArea('local', area)
        : sql`(scope = 'local' AND state = ${stateCode})`;
    case 'remote':
      return sql`scope IN ('nationwide', 'statewide') AND (scope = 'nationwide' OR ${
        stateCode === null
          ? matchArea('statewide', area)
          : matchListColumn('service_states', [stateCode])
      })`;
    case 'anywhere':
      return sql`TRUE`;
  }
}

function matchQuery(query: MatchQuery): Sql {
  const { need, text, wholeName, namePart } = query.criteria;
  const conditions = [matchRange(query)];
  if (need !== undefined) {
    conditions.push(matchNeed(need, query.area));
  }
  if (text !== undefined) {
    conditions.push(matchText(text, query.area.language));
  }
  if (wholeName !== undefined) {
    conditions.push(
      sql`resource_key IN (SELECT resource_key FROM names WHERE name = ${wholeName})`,
    );
  }
  if (namePart !== undefined) {
    conditions.push(sql`instr(sort_names, ${namePart}) > 0`);
  }
  return matchAll(conditions);
}

export async function countMatches(
  database: Database,
  query: MatchQuery,
): Promise<number> {
  const { rowCount } = await selectRow<{ rowCount: number }>(
    database,
    sql`SELECT count(*) AS rowCount FROM listings WHERE ${matchQuery(query)}`,
  );
  return rowCount;
}

export async function listMatches(
  database: Database,
  query: MatchPageQuery,
): Promise<ListedResource[]> {
  const { area, filters, limit } = query;
  const metFilterCount = join(
    [
      filters?.isFree ? sql`(cost_type IS 'free')` : sql`FALSE`,
      matchListColumn(
        'language_codes',
        filters?.spokenLanguageCode ? [filters.spokenLanguageCode] : [],
      ),
    ],
    ' + ',
  );
  const orderTerms = join([
    sql`${metFilterCount} DESC`,
    // Nationwide lines, then local resources, then statewide lines.
    sql`scope = 'statewide', scope = 'local'`,
    ...(area.origin === null
      ? []
      : [sql`iif(scope = 'local', ${computeDistanceMiles(area.origin)}, 0)`]),
    sql`coalesce(sort_names ->> ${area.language}, sort_names ->> 'en')`,
  ]);
  // The join follows the limit, so that only the records of the page are read.
  const rows = await database.selectRows<{ json: string }>(sql`
    SELECT json FROM (
      SELECT * FROM listings WHERE ${matchQuery(query)} ORDER BY ${orderTerms} LIMIT ${limit}
    ) JOIN resources USING (resource_key)
    ORDER BY ${orderTerms}`);
  return rows.map(({ json }) =>
    createListedResource(JSON.parse(json), area.origin),
  );
}
