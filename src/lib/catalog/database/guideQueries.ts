import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import type { Guide } from '@/lib/guides/types';

export async function listGuides(database: Database): Promise<Guide[]> {
  const rows = await database.selectRows<{ json: string }>(
    sql`SELECT json FROM guides ORDER BY rowid`,
  );
  return rows.length === 0
    ? loadBundledGuides()
    : rows.map(({ json }) => JSON.parse(json));
}
