import type { Database } from '@/lib/database/database';
import { insertRows } from '@/lib/database/statements';
import { MAX_GUIDE_COUNT } from '@/lib/guides/guideLimits';
import { guideSchema } from '@/lib/guides/guideSchema';

import type { FeedSource } from './feedSource';
import { insertResources } from './resourceRows';
import { CATALOG_SCHEMA, INDEX_SCRIPT, SCHEMA_ID } from './schema';
import { acceptRecords } from '../acceptRecords';
import { loadBundledTopicIds } from '../bundledFeed';
import type { CatalogSummary } from '../types';
import { assertDroppedCount, assertRecordCount } from '../validateFeed';

export interface ImportOptions {
  /** Null if the source is the bundled feed. */
  downloadedAt: string | null;
  bundledFeedChecksum?: string;
  /** Receives the share of the records that have been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Resolves with the number of `records` dropped. A guide takes as long to validate as a batch of resources. */
async function insertGuides(
  database: Database,
  records: unknown[],
): Promise<number> {
  const acceptedIds = new Set<string>();
  for (const record of records.slice(0, MAX_GUIDE_COUNT)) {
    const [json] = acceptRecords(guideSchema, [record], acceptedIds);
    await insertRows(database, 'guides', json ? [{ json }] : []);
  }
  return records.length - acceptedIds.size;
}

/**
 * Fills the empty `database` from `source`, and resolves with the number of
 * records dropped. Rejects if the feed is empty, too large or mostly invalid,
 * or if a write fails. The caller then discards `database`.
 */
export async function importFeed(
  database: Database,
  source: FeedSource,
  { downloadedAt, bundledFeedChecksum, onProgress }: ImportOptions,
): Promise<{ droppedCount: number }> {
  const { envelope, recordCount, batchSize } = source;
  assertRecordCount(recordCount);
  // A feed from the builder of version 1.0.0 does not say what its hotlines are for.
  const bundledTopicIds = loadBundledTopicIds();

  // A failed import is discarded whole, so it needs no journal file.
  await database.executeScript(
    `PRAGMA journal_mode = MEMORY; BEGIN; ${CATALOG_SCHEMA}`,
  );
  let resourceCount = 0;
  for (let index = 0; index < recordCount; index += batchSize) {
    onProgress?.(index / recordCount);
    const batch = await source.readResources(index, index + batchSize);
    const resources = batch.map((resource) => ({
      topicIds: bundledTopicIds.get(resource.id),
      ...resource,
    }));
    await insertResources(database, resources, resourceCount + 1);
    resourceCount += resources.length;
  }

  const droppedCount = recordCount - resourceCount;
  assertDroppedCount(droppedCount, recordCount);

  const { version, publishedAt, categories, guides = [] } = envelope;
  const summary: CatalogSummary = {
    schemaId: SCHEMA_ID,
    meta: { version, publishedAt, downloadedAt, resourceCount },
    categories,
    bundledFeedChecksum,
  };
  const droppedGuideCount = await insertGuides(database, guides);
  await insertRows(database, 'summary', [{ json: summary }]);
  await database.executeScript(`${INDEX_SCRIPT} COMMIT`);
  return { droppedCount: droppedCount + droppedGuideCount };
}
