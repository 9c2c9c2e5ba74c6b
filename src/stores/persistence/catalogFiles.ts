import type { FileDirectory } from '@/adapters/fileDirectory';
import {
  parseStoredCatalog,
  serializeStoredCatalog,
  type StoredCatalog,
} from '@/lib/catalog/storedCatalog';
import type { Feed } from '@/lib/catalog/types';

import type { CrashLog } from '../crashLog';
import { listFileNumbers } from './fileNumbers';

const CATALOG_FILE_PATTERN = /^catalog-(\d+)\.json$/;
const TEMPORARY_FILE_NAME = 'catalog.tmp';

interface CatalogFiles {
  /** Resolves with the highest readable version above `bundledVersion`, or null. Never rejects. */
  readNewestCatalog: (bundledVersion: number) => Promise<StoredCatalog | null>;
  /** Stores `feed` atomically. Its version must be higher than that of the catalog in use. */
  writeCatalog: (feed: Feed, downloadedAt: string) => Promise<void>;
  /** Deletes the temporary file and the versions below `minVersion`. Never throws. */
  deleteObsoleteFiles: (minVersion: number) => void;
}

function getFileName(version: number): string {
  return `catalog-${version}.json`;
}

export function createCatalogFiles(
  directory: FileDirectory,
  crashLog: CrashLog,
): CatalogFiles {
  function listVersions(): number[] {
    try {
      return listFileNumbers(directory, CATALOG_FILE_PATTERN);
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

  async function readCatalog(fileName: string): Promise<StoredCatalog | null> {
    let text: string | null = null;
    try {
      text = await directory.readText(fileName);
      return parseStoredCatalog(text);
    } catch (error) {
      crashLog.recordError('catalog_load_failed', error);
      // A failed read may succeed at the next launch, but invalid text stays invalid.
      if (text !== null) {
        discardFile(fileName);
      }
      return null;
    }
  }

  return {
    readNewestCatalog: async (bundledVersion) => {
      const versions = listVersions().filter(
        (version) => version > bundledVersion,
      );
      for (const version of versions) {
        const catalog = await readCatalog(getFileName(version));
        if (catalog !== null) {
          return catalog;
        }
      }
      return null;
    },

    // A move that overwrites is not atomic, so each version has its own file name.
    writeCatalog: async (feed, downloadedAt) => {
      const fileName = getFileName(feed.version);
      try {
        directory.writeText(
          TEMPORARY_FILE_NAME,
          serializeStoredCatalog(feed, downloadedAt),
        );
        // This file exists only if it was unreadable at launch.
        directory.deleteFile(fileName);
        await directory.moveFile(TEMPORARY_FILE_NAME, fileName);
      } catch (error) {
        discardFile(TEMPORARY_FILE_NAME);
        throw error;
      }
    },

    deleteObsoleteFiles: (minVersion) => {
      discardFile(TEMPORARY_FILE_NAME);
      listVersions()
        .filter((version) => version < minVersion)
        .forEach((version) => discardFile(getFileName(version)));
    },
  };
}
