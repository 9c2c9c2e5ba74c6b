import Sqlite from 'better-sqlite3';

import type { Database } from '@/lib/database/database';

/** Adapts `connection`, which by default is a new database in memory. */
export function createNodeDatabase(
  connection: Sqlite.Database = new Sqlite(':memory:'),
): Database {
  return {
    async executeScript(script) {
      connection.exec(script);
    },
    async runStatement({ sql, values }) {
      connection.prepare(sql).run(values);
    },
    async selectRows({ sql, values }) {
      return connection.prepare<[unknown[]], never>(sql).all(values);
    },
    async close() {
      connection.close();
    },
  };
}
