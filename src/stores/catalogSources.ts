import { z } from 'zod';

import type { Adapters } from '@/adapters/adapters';
import { MEMORY_DATABASE_NAME } from '@/adapters/databaseDirectory';
import {
  createDatabaseSource,
  createFeedSource,
  type FeedSource,
  type StagedFeedSource,
  stageFeedSource,
} from '@/lib/catalog/database/feedSource';
import { importFeed } from '@/lib/catalog/database/importFeed';
import { SCHEMA_ID } from '@/lib/catalog/database/schema';
import { timestampSchema } from '@/lib/catalog/fieldSchemas';

import type { CrashLog } from './crashLog';
import {
  type CatalogFiles,
  type FillDatabase,
  getFileName,
  type OpenCatalog,
} from './persistence/catalogFiles';

/** What catalog file format 1 adds to a feed. */
const jsonCatalogSchema = z.object({
  formatVersion: z.literal(1),
  downloadedAt: timestampSchema,
});

type ReportProgress = (fraction: number) => void;

/** Resolves with null if its file cannot be used. Never rejects. */
type Migration = () => Promise<OpenCatalog | null>;

interface CatalogSources {
  /** Opens the newest stored database, or else imports the bundled feed. */
  openNewestCatalog: () => Promise<OpenCatalog>;
  /** Lists an import for each file in an earlier format whose version is above `currentVersion`. */
  listMigrations: (currentVersion: number) => Migration[];
  /** Resolves with null unless the feed's version is above `currentVersion`. Rejects if it is malformed. */
  importDownload: (
    chunks: Uint8Array[],
    currentVersion: number,
    onProgress: ReportProgress,
  ) => Promise<OpenCatalog | null>;
}

export type CatalogAdapters = Pick<
  Adapters,
  'catalogDirectory' | 'getBundledFeedChecksum' | 'loadBundledFeed'
>;

export function createCatalogSources(
  {
    catalogDirectory,
    getBundledFeedChecksum,
    loadBundledFeed,
  }: CatalogAdapters,
  files: CatalogFiles,
  crashLog: CrashLog,
): CatalogSources {
  function createImport(
    source: FeedSource,
    downloadedAt: string | null,
    onProgress?: ReportProgress,
  ): FillDatabase {
    return async (database) => {
      const { droppedCount } = await importFeed(database, source, {
        downloadedAt,
        bundledFeedChecksum: getBundledFeedChecksum(),
        onProgress,
      });
      crashLog.recordCount('feed_records_dropped', droppedCount);
    };
  }

  async function readStagedFeed<Result>(
    chunks: (string | Uint8Array)[],
    readSource: (source: StagedFeedSource) => Promise<Result>,
  ): Promise<Result> {
    const database = await catalogDirectory.openDatabase(MEMORY_DATABASE_NAME);
    try {
      return await readSource(await stageFeedSource(database, chunks));
    } finally {
      await files.closeDatabase(database);
    }
  }

  async function importJsonCatalog(
    version: number,
  ): Promise<OpenCatalog | null> {
    const fileName = getFileName(version, 'json');
    let text: string | null = null;
    try {
      text = await catalogDirectory.readText(fileName);
      return await readStagedFeed([text], (source) => {
        const { downloadedAt } = jsonCatalogSchema.parse(source.rawEnvelope);
        return files.writeCatalogOrUseMemory(
          version,
          createImport(source, downloadedAt),
        );
      });
    } catch (error) {
      crashLog.recordError('catalog_load_failed', error);
      // A failed read may succeed at the next launch, but invalid text stays invalid.
      if (text !== null) {
        files.discardFile(fileName);
      }
      return null;
    }
  }

  async function importOutdatedDatabase(
    version: number,
  ): Promise<OpenCatalog | null> {
    const outdatedCatalog = await files.openCatalog(
      getFileName(version, 'old'),
    );
    if (outdatedCatalog === null) {
      return null;
    }

    const { database, meta } = outdatedCatalog;
    try {
      const source = await createDatabaseSource(database, outdatedCatalog);
      const catalog = await files.writeCatalogOrUseMemory(
        version,
        createImport(source, meta.downloadedAt),
      );
      await files.closeDatabase(database);
      return catalog;
    } catch (error) {
      crashLog.recordError('catalog_load_failed', error);
      await files.discardCatalog(outdatedCatalog);
      return null;
    }
  }

  /** The checksum spares each launch from loading the bundled feed, until an app update changes it. */
  function isReplacedByBundledFeed(catalog: OpenCatalog): boolean {
    const { version, downloadedAt } = catalog.meta;
    return (
      catalog.bundledFeedChecksum !== getBundledFeedChecksum() &&
      (downloadedAt === null || version <= loadBundledFeed().version)
    );
  }

  return {
    openNewestCatalog: async () => {
      for (const version of files.listVersions('db')) {
        const catalog = await files.openCatalog(getFileName(version, 'db'));
        if (catalog === null) {
          continue;
        }
        if (isReplacedByBundledFeed(catalog)) {
          await files.discardCatalog(catalog);
        } else if (catalog.schemaId !== SCHEMA_ID) {
          await files.markOutdated(catalog);
        } else {
          return catalog;
        }
      }

      const bundledFeed = loadBundledFeed();
      return files.writeCatalogOrUseMemory(
        bundledFeed.version,
        createImport(createFeedSource(bundledFeed), null),
      );
    },

    listMigrations: (currentVersion) => {
      const isNewer = (version: number): boolean => version > currentVersion;
      return [
        ...files
          .listVersions('old')
          .filter(isNewer)
          .map((version) => () => importOutdatedDatabase(version)),
        ...files
          .listVersions('json')
          .filter(isNewer)
          .map((version) => () => importJsonCatalog(version)),
      ];
    },

    importDownload: (chunks, currentVersion, onProgress) =>
      readStagedFeed(chunks, async (source) => {
        const { version } = source.envelope;
        if (version <= currentVersion) {
          return null;
        }
        return files.writeCatalog(
          version,
          createImport(source, new Date().toISOString(), onProgress),
        );
      }),
  };
}
