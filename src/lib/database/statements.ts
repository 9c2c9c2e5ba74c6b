import sql, { join, raw, type Sql } from 'sql-template-tag';

import type { Database } from './database';

/** Combines `conditions` with AND. An empty list is true. */
export function matchAll(conditions: readonly Sql[]): Sql {
  return conditions.length === 0
    ? sql`TRUE`
    : join(conditions, ' AND ', '(', ')');
}

/** Combines `conditions` with OR. An empty list is false. */
export function matchAny(conditions: readonly Sql[]): Sql {
  return conditions.length === 0
    ? sql`FALSE`
    : join(conditions, ' OR ', '(', ')');
}

/** Resolves with the first row of `query`. Rejects if there is none. */
export async function selectRow<Row>(
  database: Database,
  query: Sql,
): Promise<Row> {
  const [row] = await database.selectRows<Row>(query);
  if (row === undefined) {
    throw new Error(`Query returned no row: ${query.sql}`);
  }
  return row;
}

/** Resolves with the parsed `json` column of each row of `query`. */
export async function selectJson<Value>(
  database: Database,
  query: Sql,
): Promise<Value[]> {
  const rows = await database.selectRows<{ json: string }>(query);
  return rows.map(({ json }) => JSON.parse(json));
}

/**
 * Inserts `rows`, whose keys are column names. Stores an array or object as JSON
 * and undefined as NULL. The rows are bound as one JSON parameter, because on a
 * phone each parameter is a separate call into native code.
 */
export async function insertRows(
  database: Database,
  tableName: string,
  rows: readonly object[],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }

  const columnNames = Object.keys(rows[0]);
  await database.runStatement(sql`
    INSERT INTO ${raw(tableName)} (${raw(columnNames.join(', '))})
    SELECT ${join(columnNames.map((name) => sql`value ->> ${name}`))}
    FROM json_each(${JSON.stringify(rows)})`);
}
