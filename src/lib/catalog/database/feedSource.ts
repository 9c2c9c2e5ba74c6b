import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { selectJson } from '@/lib/database/statements';

import { acceptRecords } from '../acceptRecords';
import { parseFeedEnvelope } from '../feedEnvelope';
import { resourceSchema } from '../resourceSchema';
import type { CatalogSummary, Feed, Resource } from '../types';

// With no JIT, one batch holds the JavaScript thread for about one frame.
const BATCH_SIZE = 100;
const VALIDATION_BATCH_SIZE = 20;

/** A feed whose records are read a few at a time. */
export interface FeedSource {
  /** `importFeed` validates the guides. */
  envelope: Omit<Feed, 'resources' | 'guides'> & { guides?: unknown[] };
  /** Includes the records that `readResources` drops. */
  recordCount: number;
  /** The number of records to read at a time. */
  batchSize: number;
  /** Resolves with the valid, unrepeated records from `startIndex` up to `endIndex`. Read the ranges in order. */
  readResources(startIndex: number, endIndex: number): Promise<Resource[]>;
}

export interface StagedFeedSource extends FeedSource {
  /** The document without its records, unvalidated. */
  rawEnvelope: unknown;
}

/** Reads a `feed` that has passed `validateFeed`. */
export function createFeedSource({ resources, ...envelope }: Feed): FeedSource {
  return {
    envelope,
    recordCount: resources.length,
    batchSize: BATCH_SIZE,
    readResources: async (startIndex, endIndex) =>
      resources.slice(startIndex, endIndex),
  };
}

/** Reads back the feed in a `database` that `importFeed` filled, whatever its schema id. */
export async function createDatabaseSource(
  database: Database,
  { meta: { version, publishedAt, resourceCount }, categories }: CatalogSummary,
): Promise<FeedSource> {
  const guides = await selectJson(
    database,
    sql`SELECT json FROM guides ORDER BY rowid`,
  );
  return {
    envelope: { version, publishedAt, categories, guides },
    recordCount: resourceCount,
    batchSize: BATCH_SIZE,
    readResources: (startIndex, endIndex) =>
      selectJson(
        database,
        sql`
          SELECT json FROM resources
          WHERE resource_key > ${startIndex} AND resource_key <= ${endIndex}
          ORDER BY resource_key`,
      ),
  };
}

interface EnvelopeRow {
  /** Null if the document has no chunks. */
  envelopeJson: string | null;
  recordCount: number;
}

// 0xFEFF is the byte order mark.
const STAGING_SCHEMA = `
  CREATE TABLE chunks (content);
  CREATE VIEW document AS
    SELECT ltrim(group_concat(content, ''), char(0xFEFF)) AS json FROM chunks;
  CREATE TABLE records (record_index INTEGER PRIMARY KEY, json TEXT NOT NULL);`;

const SPLIT_RECORDS_SCRIPT = `
  INSERT INTO records
  SELECT key, value FROM document, json_each(document.json, '$.resources')
  WHERE type = 'object';`;

/**
 * Reads a feed from the consecutive `chunks` of its JSON, as text or UTF-8.
 * The empty `stagingDatabase` decodes and splits the document, so JavaScript
 * never parses more than one range of records. Empties `chunks`, so that their
 * memory is free during the import. Rejects if the feed is malformed.
 */
export async function stageFeedSource(
  stagingDatabase: Database,
  chunks: (string | Uint8Array)[],
): Promise<StagedFeedSource> {
  await stagingDatabase.executeScript(STAGING_SCHEMA);
  for (const chunk of chunks) {
    await stagingDatabase.runStatement(
      sql`INSERT INTO chunks VALUES (${chunk})`,
    );
  }

  chunks.length = 0;

  const [row] = await stagingDatabase.selectRows<EnvelopeRow>(sql`
    SELECT
      json_replace(json, '$.resources', json_array()) AS envelopeJson,
      json_array_length(json, '$.resources') AS recordCount
    FROM document`);
  const rawEnvelope: unknown = JSON.parse(row?.envelopeJson ?? 'null');
  const acceptedIds = new Set<string>();
  let recordSplit: Promise<void> | undefined;

  return {
    rawEnvelope,
    envelope: parseFeedEnvelope(rawEnvelope),
    recordCount: row?.recordCount ?? 0,
    batchSize: VALIDATION_BATCH_SIZE,
    async readResources(startIndex, endIndex) {
      // Deferred, because most downloads are not newer and are never read.
      recordSplit ??= stagingDatabase.executeScript(SPLIT_RECORDS_SCRIPT);
      await recordSplit;
      if (startIndex === 0) {
        acceptedIds.clear();
      }

      const records = await selectJson(
        stagingDatabase,
        sql`
        SELECT json FROM records
        WHERE record_index >= ${startIndex} AND record_index < ${endIndex}
        ORDER BY record_index`,
      );
      return acceptRecords(resourceSchema, records, acceptedIds);
    },
  };
}
