import { z } from 'zod';

import type { Adapters } from '@/adapters/adapters';
import { MEMORY_DATABASE_NAME } from '@/adapters/databaseDirectory';
import {
  createFeedSource,
  type FeedSource,
  type StagedFeedSource,
  stageFeedSource,
} from '@/lib/catalog/database/feedSource';
import { importFeed } from '@/lib/catalog/database/importFeed';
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

interface CatalogSources {
  /** Opens the newest stored database, or else imports the bundled feed. */
  openNewestCatalog: () => Promise<OpenCatalog>;
  /** Imports `catalog-<version>.json`. Resolves with null if the file cannot be used. Never rejects. */
  importJsonCatalog: (version: number) => Promise<OpenCatalog | null>;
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
        bundledFeed: loadBundledFeed(),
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
        const catalog = await files.openCatalog(version);
        if (catalog !== null && isReplacedByBundledFeed(catalog)) {
          await files.discardCatalog(catalog);
        } else if (catalog !== null) {
          return catalog;
        }
      }

      const bundledFeed = loadBundledFeed();
      return files.writeCatalogOrUseMemory(
        bundledFeed.version,
        createImport(createFeedSource(bundledFeed), null),
      );
    },

    importJsonCatalog: async (version) => {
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
