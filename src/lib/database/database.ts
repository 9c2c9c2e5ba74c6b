import type { Sql } from 'sql-template-tag';

/** One connection to SQLite 3.41 or later, built with FTS5 and the math functions. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(statement: Sql): Promise<void>;
  selectRows<Row>(query: Sql): Promise<Row[]>;
  /** Waits for the calls that were made before it. */
  close(): Promise<void>;
}
