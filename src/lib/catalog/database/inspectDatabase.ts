import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { selectJson } from '@/lib/database/statements';

import type { CatalogSummary } from '../types';

/** Rejects unless `database` holds a finished import. */
export async function readSummary(database: Database): Promise<CatalogSummary> {
  const query = sql`SELECT json FROM summary`;
  const [summary] = await selectJson<CatalogSummary>(database, query);
  if (summary === undefined) {
    throw new Error('Table "summary" has no row');
  }
  return summary;
}

/** Reads the whole database, so call it only after a failure. Never rejects. */
export async function checkIsDamaged(database: Database): Promise<boolean> {
  try {
    const problems = await database.selectRows(sql`
      SELECT 1 FROM pragma_quick_check WHERE quick_check <> 'ok'
      UNION ALL
      SELECT 1 FROM resources WHERE NOT json_valid(json)
      LIMIT 1`);
    return problems.length > 0;
  } catch {
    return true;
  }
}
