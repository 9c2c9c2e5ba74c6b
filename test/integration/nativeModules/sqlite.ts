import Sqlite from 'better-sqlite3';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const MEMORY_PATH = ':memory:';

/** Android binds a whole number as an INTEGER, and iOS binds every number as a REAL. */
function toBoundValue(value) {
  return Platform.OS === 'android' && Number.isInteger(value)
    ? BigInt(value)
    : value;
}

/** Runs in memory, and writes itself to the mocked file system when it closes. */
class NativeDatabase {
  constructor(databasePath, options) {
    if (!options.useNewConnection) {
      throw new Error(
        `Without useNewConnection, connections to ${databasePath} are shared`,
      );
    }
    this.file = databasePath === MEMORY_PATH ? null : new File(databasePath);
    this.options = options;
  }

  async initAsync() {
    if (this.file?.exists === false) {
      this.file.create();
    }
    this.connection = new Sqlite(Buffer.from(this.file?.bytesSync() ?? []));
  }

  async execAsync(script) {
    this.connection.exec(script);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }

  async closeAsync() {
    if (this.options.finalizeUnusedStatementsBeforeClosing !== false) {
      throw new Error(
        "finalizeUnusedStatementsBeforeClosing frees FTS5's statements twice",
      );
    }
    if (!this.connection.inTransaction) {
      this.file?.write(this.connection.serialize());
    }
    this.connection.close();
  }
}

class NativeStatement {
  async runAsync(_database, primitiveParams, blobParams) {
    const values = Object.values({ ...primitiveParams, ...blobParams }).map(
      toBoundValue,
    );
    if (!this.statement.reader) {
      return { ...this.statement.run(values), firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(values);
    return {
      lastInsertRowId: 0,
      changes: 0,
      firstRowValues: this.rows.shift() ?? [],
    };
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    this.statement = null;
  }
}

/** Follows SQLiteModule.kt and SQLiteModule.swift of expo-sqlite, and runs real SQL. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync(databasePath) {
    if (databasePath !== MEMORY_PATH) {
      new File(databasePath).parentDirectory.create({
        idempotent: true,
        intermediates: true,
      });
    }
  },
};
