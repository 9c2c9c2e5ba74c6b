import pLimit from 'p-limit';
import pMemoize from 'p-memoize';

import {
  type CatalogRepository,
  createCatalogRepository,
} from '@/lib/catalog/database/catalogRepository';
import { checkIsDamaged } from '@/lib/catalog/database/inspectDatabase';
import type { CatalogSummary } from '@/lib/catalog/types';

import { type CatalogAdapters, createCatalogSources } from './catalogSources';
import type { CrashLog } from './crashLog';
import {
  createCatalogFiles,
  type OpenCatalog,
} from './persistence/catalogFiles';

export type CatalogReader<Result> = (
  repository: CatalogRepository,
) => Promise<Result>;

/** Owns the open database, and replaces it. */
export interface ActiveCatalog {
  /** Never rejects. */
  loadOnce: () => Promise<void>;
  /** Resolves with false if the feed is not newer. Rejects, and changes nothing, if the import fails. */
  applyDownload: (
    chunks: Uint8Array[],
    onProgress: (fraction: number) => void,
  ) => Promise<boolean>;
  /** Runs `read` on the loaded catalog. If that was damaged or closed, runs it again on its replacement. */
  readCatalog: <Result>(read: CatalogReader<Result>) => Promise<Result>;
}

/** Calls `onChange` whenever a database takes over. */
export function createActiveCatalog(
  adapters: CatalogAdapters,
  crashLog: CrashLog,
  onChange: (summary: CatalogSummary, isMigrating: boolean) => void,
): ActiveCatalog {
  const files = createCatalogFiles(adapters.catalogDirectory, crashLog);
  const sources = createCatalogSources(adapters, files, crashLog);
  // Loading, updating and rebuilding share one temporary file.
  const enqueueChange = pLimit(1);
  let openCatalog: OpenCatalog | null = null;

  function getOpenCatalog(): OpenCatalog {
    if (openCatalog === null) {
      throw new Error('The catalog has not loaded');
    }
    return openCatalog;
  }

  async function activateCatalog(
    catalog: OpenCatalog,
    isMigrating = false,
  ): Promise<void> {
    const previousCatalog = openCatalog;
    openCatalog = catalog;
    onChange(catalog, isMigrating);
    if (previousCatalog !== null) {
      await files.closeDatabase(previousCatalog.database);
    }
    if (catalog.fileName !== null) {
      files.deleteObsoleteFiles(catalog.meta.version);
    }
  }

  async function loadNewestCatalog(): Promise<void> {
    const catalog = await sources.openNewestCatalog();
    const migrations = sources.listMigrations(catalog.meta.version);
    if (migrations.length === 0) {
      return activateCatalog(catalog);
    }

    // Importing a large catalog takes long, so the older one serves meanwhile.
    await activateCatalog(catalog, true);
    for (const runMigration of migrations) {
      const importedCatalog = await runMigration();
      if (importedCatalog !== null) {
        return activateCatalog(importedCatalog);
      }
    }
    onChange(catalog, false);
  }

  async function rebuildIfDamaged(
    catalog: OpenCatalog,
    readError: unknown,
  ): Promise<void> {
    if (catalog === openCatalog && (await checkIsDamaged(catalog.database))) {
      crashLog.recordError('catalog_load_failed', readError);
      await files.discardCatalog(catalog);
      await loadNewestCatalog();
    }
  }

  return {
    loadOnce: pMemoize(() =>
      enqueueChange(loadNewestCatalog).catch((error: unknown) =>
        crashLog.recordError('catalog_load_failed', error),
      ),
    ),

    applyDownload: (chunks, onProgress) =>
      enqueueChange(async () => {
        const version = openCatalog?.meta.version ?? 0;
        const catalog = await sources.importDownload(
          chunks,
          version,
          onProgress,
        );
        if (catalog !== null) {
          await activateCatalog(catalog);
        }
        return catalog !== null;
      }),

    readCatalog: async (read) => {
      const catalog = getOpenCatalog();
      try {
        return await read(createCatalogRepository(catalog.database));
      } catch (error) {
        await enqueueChange(() => rebuildIfDamaged(catalog, error));
        return read(createCatalogRepository(getOpenCatalog().database));
      }
    },
  };
}
