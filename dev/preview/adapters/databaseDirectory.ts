import type {
  Database as Connection,
  Sqlite3Static,
  SqlValue,
} from '@sqlite.org/sqlite-wasm';

import {
  type DatabaseDirectory,
  MEMORY_DATABASE_NAME,
} from '@/adapters/databaseDirectory';
import type { Database } from '@/lib/database/database';

import { openFileDirectory } from './storage';
import { SQLITE_MODULE_PATH } from '../../endpoints';

async function loadSqlite(): Promise<Sqlite3Static> {
  // SQLite reads its options from this global. It warns that OPFS, which the preview does not use, is missing.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const sqliteModule = await import(/* @metro-ignore */ SQLITE_MODULE_PATH);
  return sqliteModule.default();
}

/** Lets input and rendering run, as a call into native code does. A timer would wait 4 ms. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => {
    port1.onmessage = resolve;
  }).finally(() => port1.close());
}

function createPreviewDatabase(
  connection: Connection,
  saveFile: () => void,
): Database {
  return {
    async executeScript(script) {
      await waitForNextTask();
      connection.exec(script);
    },
    async runStatement({ sql, values }) {
      await waitForNextTask();
      connection.exec(sql, { bind: values as SqlValue[] });
    },
    async selectRows({ sql, values }) {
      await waitForNextTask();
      return connection.selectObjects(sql, values as SqlValue[]) as never[];
    },
    async close() {
      await waitForNextTask();
      try {
        saveFile();
      } finally {
        connection.close();
      }
    },
  };
}

/** Holds each open database in memory, and writes its file when it is closed after a change. */
export async function openDatabaseDirectory(
  directoryName: string,
): Promise<DatabaseDirectory> {
  const [{ capi, oo1, wasm }, directory] = await Promise.all([
    loadSqlite(),
    openFileDirectory(directoryName),
  ]);

  async function openDatabase(fileName: string): Promise<Database> {
    const connection = new oo1.DB(MEMORY_DATABASE_NAME);
    if (directory.listFileNames().includes(fileName)) {
      const bytes = await directory.readFile<Uint8Array>(fileName);
      connection.checkRc(
        capi.sqlite3_deserialize(
          connection,
          'main',
          wasm.allocFromTypedArray(bytes),
          bytes.length,
          bytes.length,
          capi.SQLITE_DESERIALIZE_FREEONCLOSE,
        ),
      );
    }

    return createPreviewDatabase(connection, () => {
      if (fileName !== MEMORY_DATABASE_NAME && connection.changes(true) > 0) {
        directory.writeFile(fileName, capi.sqlite3_js_db_export(connection));
      }
    });
  }

  return { ...directory, openDatabase };
}
