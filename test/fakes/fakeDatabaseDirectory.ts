import Sqlite from 'better-sqlite3';

import { MEMORY_DATABASE_NAME } from '@/adapters/databaseDirectory';

import { createFakeFileDirectory } from './fakeStorage';
import { createNodeDatabase } from '../../tools/database/nodeDatabase';

/**
 * Adds real SQLite databases to the fake file directory. A database's file is a
 * Buffer, which is partial from its first write until it is closed. `shouldFail`
 * also receives `openDatabase`, `writeDatabase` and `closeDatabase`.
 */
export function createFakeDatabaseDirectory(initialFiles) {
  const directory = createFakeFileDirectory(initialFiles);

  function throwIfFailing(methodName, fileName) {
    if (directory.shouldFail(methodName, fileName)) {
      throw new Error(`Injected failure of ${methodName}(${fileName})`);
    }
  }

  function openFile(fileName) {
    throwIfFailing('openDatabase', fileName);
    const content = Buffer.from(directory.files.get(fileName) ?? '');
    directory.files.set(fileName, content);
    const connection = new Sqlite(content);
    const database = createNodeDatabase(connection);
    let isChanged = false;

    function interceptWrite(write) {
      return async (statement) => {
        directory.files.set(fileName, Buffer.from('SQLite format 3'));
        if (directory.isDiskFull) {
          throw new Error('database or disk is full');
        }
        throwIfFailing('writeDatabase', fileName);
        await write(statement);
        isChanged = true;
      };
    }

    return {
      ...database,
      executeScript: interceptWrite(database.executeScript),
      runStatement: interceptWrite(database.runStatement),
      async close() {
        throwIfFailing('closeDatabase', fileName);
        if (isChanged && !connection.inTransaction) {
          directory.files.set(fileName, connection.serialize());
        }
        await database.close();
      },
    };
  }

  directory.openDatabase = async (fileName) =>
    fileName === MEMORY_DATABASE_NAME
      ? createNodeDatabase()
      : openFile(fileName);
  return directory;
}
