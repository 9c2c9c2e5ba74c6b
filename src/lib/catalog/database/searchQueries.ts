import { compact } from 'es-toolkit/array';
import sql, { join, type Sql } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { matchAll, matchAny, selectRow } from '@/lib/database/statements';

import { computeDistanceMiles, matchArea, matchListColumn } from './conditions';
import { matchText, type TextWord } from './textIndex';
import type { CategoryId } from '../categories';
import { createListedResource } from '../listedResource';
import type { ListedResource, Need, QueryContext } from '../queryTypes';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '../serviceTypes';

/** The resources known to meet these come first. None is excluded, as most records do not say. */
export interface SearchFilters {
  isFree: boolean;
  spokenLanguageCode: string | null;
}

interface SearchNeed extends Need {
  /** The categories that are asked for as a whole. */
  categoryIds: readonly CategoryId[];
  /** A resource of a service type's category also meets the need if its text has these. */
  words: TextWord[];
}

export interface SearchArea extends QueryContext {
  /** Replaces the radius with a whole state. */
  stateCode: string | null;
}

/** A resource must meet each field that is present. */
export interface MatchQuery {
  area: SearchArea;
  /** `local` is in the area, `remote` serves it by phone or online, and `anywhere` has no limit. */
  range: 'local' | 'remote' | 'anywhere';
  need?: SearchNeed;
  /** Words of the name, description or city. */
  words?: TextWord[];
  nameWords?: TextWord[];
  /** These three are folded text. */
  wholeName?: string;
  namePart?: string;
  acronym?: string;
  omitsAbundantTypes?: boolean;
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
      service_type_ids = '[]' OR ${matchText('any', words, language)}))`,
  ]);
  // A line that lists topics is made for those alone.
  return sql`(${matchListColumn('topic_ids', topicIds)} OR (
    (scope = 'local' OR topic_ids = '[]') AND ${offersService}))`;
}

function matchRange({ area, range }: MatchQuery): Sql {
  const { stateCode } = area;
  if (range === 'local') {
    return stateCode === null
      ? matchArea('local', area)
      : sql`scope = 'local' AND state = ${stateCode}`;
  }
  const servesState =
    stateCode === null
      ? matchArea('statewide', area)
      : matchListColumn('service_states', [stateCode]);
  return range === 'remote'
    ? sql`scope IN ('nationwide', 'statewide') AND (scope = 'nationwide' OR ${servesState})`
    : sql`TRUE`;
}

function matchQuery(query: MatchQuery): Sql {
  const { area, need, words, nameWords, wholeName, namePart, acronym } = query;
  const acronymWord = { text: acronym ?? '', forms: [], isPrefix: false };
  const conditions = [
    matchRange(query),
    query.omitsAbundantTypes && sql`abundant_service_type_id IS NULL`,
    need && matchNeed(need, area),
    words && matchText('any', words, area.language),
    nameWords && matchText('name', nameWords, area.language),
    acronym && matchText('acronyms', [acronymWord], area.language),
    wholeName !== undefined &&
      sql`resource_key IN (SELECT resource_key FROM names WHERE name = ${wholeName})`,
    namePart && sql`instr(sort_names, ${namePart}) > 0`,
  ];
  return matchAll(compact(conditions));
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
  query: MatchQuery,
): Promise<ListedResource[]> {
  const { area, filters, limit } = query;
  const isFree = filters?.isFree ? sql`(cost_type IS 'free')` : sql`FALSE`;
  const languageCodes = compact([filters?.spokenLanguageCode]);
  const orderTerms = join([
    sql`${isFree} + ${matchListColumn('language_codes', languageCodes)} DESC`,
    // Nationwide lines, then local resources, then statewide lines.
    sql`scope = 'statewide', scope = 'local'`,
    sql`iif(scope = 'local', ${area.origin ? computeDistanceMiles(area.origin) : 0}, 0)`,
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
