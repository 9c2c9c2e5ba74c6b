import sql, { join } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';

import { matchArea } from './conditions';
import type { CategoryId } from '../categories';
import type { CategoryCount, QueryArea } from '../queryTypes';
import { RESOURCE_SCOPES } from '../resourceScope';

// Both queries group equal lists first, so that each distinct list is parsed once.

export async function countByCategory(
  database: Database,
  area: QueryArea,
): Promise<Map<CategoryId, CategoryCount>> {
  const groupsByScope = RESOURCE_SCOPES.map(
    (scope) => sql`
      SELECT scope, category_ids, count(*) AS row_count FROM listings
      WHERE ${matchArea(scope, area)} GROUP BY category_ids`,
  );
  const rows = await database.selectRows<
    CategoryCount & { categoryId: CategoryId }
  >(sql`
    SELECT
      value AS categoryId,
      total(row_count) FILTER (WHERE scope = 'local') AS localCount,
      total(row_count) FILTER (WHERE scope <> 'local') AS remoteCount
    FROM (${join(groupsByScope, ' UNION ALL ')}), json_each(category_ids)
    GROUP BY value`);
  return new Map(rows.map(({ categoryId, ...count }) => [categoryId, count]));
}

export async function listSpokenLanguageCodes(
  database: Database,
): Promise<string[]> {
  const rows = await database.selectRows<{ code: string }>(sql`
    SELECT value AS code
    FROM (
      SELECT language_codes, count(*) AS row_count FROM listings
      WHERE language_codes <> '[]' GROUP BY language_codes
    ), json_each(language_codes)
    GROUP BY value ORDER BY sum(row_count) DESC, value`);
  return rows.map(({ code }) => code);
}
