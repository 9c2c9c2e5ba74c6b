import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';

import type { Resource } from '../types';

export async function findResourcesByIds(
  database: Database,
  ids: readonly string[],
): Promise<Map<string, Resource>> {
  // In the Map a later row replaces an earlier one, so an own id wins over an alias.
  const rows = await database.selectRows<{ id: string; json: string }>(sql`
    SELECT id, json FROM resource_ids JOIN resources USING (resource_key)
    WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))
    ORDER BY is_alias DESC`);
  return new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
}
