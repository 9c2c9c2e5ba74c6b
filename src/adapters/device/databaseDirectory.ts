import type { Directory } from 'expo-file-system';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteOpenOptions,
} from 'expo-sqlite';
import pLimit from 'p-limit';

import type { DatabaseDirectory } from '@/adapters/databaseDirectory';
import type { Database } from '@/lib/database/database';

import { createFileDirectory } from './fileDirectory';

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // Connections are otherwise shared by path, and all databases in memory have one path.
  useNewConnection: true,
  // The default also finalizes FTS5's internal statements, which SQLite then frees again.
  finalizeUnusedStatementsBeforeClosing: false,
};

function createDeviceDatabase(connection: SQLiteDatabase): Database {
  // Native calls run on a concurrent queue, where a close could overtake a query.
  const enqueueCall = pLimit(1);

  return {
    executeScript: (script) => enqueueCall(() => connection.execAsync(script)),
    async runStatement({ sql, values }) {
      await enqueueCall(() =>
        connection.runAsync(sql, values as SQLiteBindValue[]),
      );
    },
    selectRows: ({ sql, values }) =>
      enqueueCall(() =>
        connection.getAllAsync(sql, values as SQLiteBindValue[]),
      ),
    close: () => enqueueCall(() => connection.closeAsync()),
  };
}

export function createDatabaseDirectory(
  directory: Directory,
): DatabaseDirectory {
  return {
    ...createFileDirectory(directory),
    openDatabase: async (fileName) =>
      createDeviceDatabase(
        await openDatabaseAsync(fileName, OPEN_OPTIONS, directory.uri),
      ),
  };
}
