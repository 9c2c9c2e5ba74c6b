import { compact } from 'es-toolkit/array';
import sql, { join, raw, type Sql } from 'sql-template-tag';

import type { Database } from './database';

/** `false` and `undefined` stand for no condition. */
type Conditions = (Sql | false | undefined)[];

/** Combines `conditions` with AND. An empty list is true. */
export function matchAll(conditions: Conditions): Sql {
  const terms = compact(conditions);
  return terms.length === 0 ? sql`TRUE` : join(terms, ') AND (', '((', '))');
}

/** Combines `conditions` with OR. An empty list is false. */
export function matchAny(conditions: Conditions): Sql {
  const terms = compact(conditions);
  return terms.length === 0 ? sql`FALSE` : join(terms, ' OR ', '(', ')');
}

/** Resolves with the only column of each row of `query`. */
export async function selectValues<Value>(
  database: Database,
  query: Sql,
): Promise<Value[]> {
  const rows = await database.selectRows<Record<string, Value>>(query);
  return rows.flatMap((row) => Object.values(row));
}

/** Resolves with the only column of each row of `query`, parsed as JSON. */
export async function selectJson<Value>(
  database: Database,
  query: Sql,
): Promise<Value[]> {
  const texts = await selectValues<string>(database, query);
  return texts.map((text) => JSON.parse(text));
}

/**
 * Inserts `rows`, whose keys are column names. Stores an array or object as JSON
 * and a missing value as NULL. The rows are bound as one JSON parameter, because
 * on a phone each parameter is a separate call into native code.
 */
export async function insertRows(
  database: Database,
  tableName: string,
  rows: readonly object[],
): Promise<void> {
  const columnNames = Object.keys(Object.assign({}, ...rows));
  if (columnNames.length > 0) {
    await database.runStatement(sql`
      INSERT INTO ${raw(tableName)} (${raw(columnNames.join(', '))})
      SELECT ${join(columnNames.map((name) => sql`value ->> ${name}`))}
      FROM json_each(${JSON.stringify(rows)})`);
  }
}
