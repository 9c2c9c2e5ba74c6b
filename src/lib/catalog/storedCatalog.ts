import { isObject } from './isObject';
import type { Feed } from './types';

const FORMAT_VERSION = 1;

/** A validated feed, as its file holds it. */
export interface StoredCatalog extends Feed {
  formatVersion: typeof FORMAT_VERSION;
  downloadedAt: string;
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function hasValidEnvelope(document: unknown): document is StoredCatalog {
  return (
    isObject(document) &&
    document.formatVersion === FORMAT_VERSION &&
    Number.isInteger(document.version) &&
    isTimestamp(document.publishedAt) &&
    isTimestamp(document.downloadedAt) &&
    Array.isArray(document.categories) &&
    document.categories.every(isObject) &&
    Array.isArray(document.resources) &&
    isObject(document.resources[0])
  );
}

export function serializeStoredCatalog(
  feed: Feed,
  downloadedAt: string,
): string {
  const storedCatalog: StoredCatalog = {
    formatVersion: FORMAT_VERSION,
    downloadedAt,
    ...feed,
  };
  return JSON.stringify(storedCatalog);
}

/**
 * Parses the output of `serializeStoredCatalog`. Checks only the envelope,
 * because the records were validated on download. Throws if `text` is truncated
 * or is JSON of another shape.
 */
export function parseStoredCatalog(text: string): StoredCatalog {
  const document: unknown = JSON.parse(text);
  if (!hasValidEnvelope(document)) {
    throw new Error(
      `Stored catalog does not match format version ${FORMAT_VERSION}`,
    );
  }
  return document;
}
