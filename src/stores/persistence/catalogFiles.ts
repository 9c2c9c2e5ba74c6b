import {
  type DatabaseDirectory,
  MEMORY_DATABASE_NAME,
} from '@/adapters/databaseDirectory';
import { readSummary } from '@/lib/catalog/database/inspectDatabase';
import type { CatalogSummary } from '@/lib/catalog/types';
import type { Database } from '@/lib/database/database';

import type { CrashLog } from '../crashLog';
import { listFileNumbers } from './fileNumbers';

const TEMPORARY_FILE_NAME = 'catalog.tmp';

/** `old` is a database with an earlier schema, and `json` is catalog file format 1. Both are only imported. */
const FILE_EXTENSIONS = ['db', 'old', 'json'] as const;

type FileExtension = (typeof FILE_EXTENSIONS)[number];

export interface OpenCatalog extends CatalogSummary {
  database: Database;
  /** Null if the database is in memory. */
  fileName: string | null;
}

export type FillDatabase = (emptyDatabase: Database) => Promise<void>;

export interface CatalogFiles {
  /** Lists the stored versions, highest first. Never throws. */
  listVersions: (extension: FileExtension) => number[];
  /** Resolves with null if the file cannot be used. Never rejects. */
  openCatalog: (fileName: string) => Promise<OpenCatalog | null>;
  /** Stores a catalog atomically. `version` must not be that of the catalog in use. */
  writeCatalog: (version: number, fill: FillDatabase) => Promise<OpenCatalog>;
  /** Like `writeCatalog`, but after a failure, such as a full disk, fills a database in memory. */
  writeCatalogOrUseMemory: (
    version: number,
    fill: FillDatabase,
  ) => Promise<OpenCatalog>;
  /** Never rejects. */
  closeDatabase: (database: Database) => Promise<void>;
  /** Closes `catalog` and deletes its file. Never rejects. */
  discardCatalog: (catalog: OpenCatalog) => Promise<void>;
  /** Closes `catalog` and gives its file the extension `old`. Never rejects. */
  markOutdated: (catalog: OpenCatalog) => Promise<void>;
  /** Never throws. */
  discardFile: (fileName: string) => void;
  /** Deletes the files that the stored database of `version` replaces. Never throws. */
  deleteObsoleteFiles: (version: number) => void;
}

export function getFileName(version: number, extension: FileExtension): string {
  return `catalog-${version}.${extension}`;
}

export function createCatalogFiles(
  directory: DatabaseDirectory,
  crashLog: CrashLog,
): CatalogFiles {
  function listVersions(extension: FileExtension): number[] {
    try {
      const pattern = new RegExp(`^catalog-(\\d+)\\.${extension}$`);
      return listFileNumbers(directory, pattern);
    } catch (error) {
      crashLog.recordError('catalog_load_failed', error);
      return [];
    }
  }

  function discardFile(fileName: string): void {
    try {
      directory.deleteFile(fileName);
    } catch (error) {
      crashLog.recordError('catalog_cleanup_failed', error);
    }
  }

  async function closeDatabase(database: Database): Promise<void> {
    try {
      await database.close();
    } catch (error) {
      crashLog.recordError('catalog_cleanup_failed', error);
    }
  }

  async function openFile(fileName: string): Promise<OpenCatalog> {
    // A failed open may succeed at the next launch, but invalid content stays invalid.
    const database = await directory.openDatabase(fileName);
    try {
      return { ...(await readSummary(database)), database, fileName };
    } catch (error) {
      await closeDatabase(database);
      discardFile(fileName);
      throw error;
    }
  }

  // A move that overwrites is not atomic, so each version has its own file name.
  async function writeCatalog(
    version: number,
    fill: FillDatabase,
  ): Promise<OpenCatalog> {
    const fileName = getFileName(version, 'db');
    try {
      directory.deleteFile(TEMPORARY_FILE_NAME);
      const database = await directory.openDatabase(TEMPORARY_FILE_NAME);
      await fill(database).finally(() => database.close());
      // This file exists only if it could not be opened at launch.
      directory.deleteFile(fileName);
      await directory.moveFile(TEMPORARY_FILE_NAME, fileName);
    } catch (error) {
      discardFile(TEMPORARY_FILE_NAME);
      throw error;
    }
    return openFile(fileName);
  }

  async function createMemoryCatalog(fill: FillDatabase): Promise<OpenCatalog> {
    const database = await directory.openDatabase(MEMORY_DATABASE_NAME);
    try {
      await fill(database);
      return { ...(await readSummary(database)), database, fileName: null };
    } catch (error) {
      await closeDatabase(database);
      throw error;
    }
  }

  return {
    listVersions,
    writeCatalog,
    closeDatabase,
    discardFile,

    openCatalog: (fileName) =>
      openFile(fileName).catch((error: unknown) => {
        crashLog.recordError('catalog_load_failed', error);
        return null;
      }),

    writeCatalogOrUseMemory: (version, fill) =>
      writeCatalog(version, fill).catch((error: unknown) => {
        crashLog.recordError('catalog_load_failed', error);
        return createMemoryCatalog(fill);
      }),

    discardCatalog: async ({ database, fileName }) => {
      await closeDatabase(database);
      if (fileName !== null) {
        discardFile(fileName);
      }
    },

    markOutdated: async ({ database, meta: { version } }) => {
      await closeDatabase(database);
      await directory
        .moveFile(getFileName(version, 'db'), getFileName(version, 'old'))
        .catch((error: unknown) =>
          crashLog.recordError('catalog_load_failed', error),
        );
    },

    deleteObsoleteFiles: (currentVersion) => {
      discardFile(TEMPORARY_FILE_NAME);
      for (const extension of FILE_EXTENSIONS) {
        listVersions(extension)
          .filter((version) => version <= currentVersion)
          .map((version) => getFileName(version, extension))
          .filter((fileName) => fileName !== getFileName(currentVersion, 'db'))
          .forEach(discardFile);
      }
    },
  };
}
