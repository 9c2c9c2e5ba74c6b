import type { Database } from '@/lib/database/database';

import type { FileDirectory } from './fileDirectory';

/** SQLite's name for a new, private database that has no file. */
export const MEMORY_DATABASE_NAME = ':memory:';

export interface DatabaseDirectory extends FileDirectory {
  /** Creates the file if it does not exist. Close the database before moving or deleting it. */
  openDatabase(fileName: string): Promise<Database>;
}
