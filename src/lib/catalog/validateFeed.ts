import { parseGuides } from '@/lib/guides/guideSchema';

import { acceptRecords } from './acceptRecords';
import { parseFeedEnvelope } from './feedEnvelope';
import { MAX_RESOURCE_COUNT } from './feedLimits';
import { resourceSchema } from './resourceSchema';
import type { Feed } from './types';

/** Throws if a feed with `recordCount` records is empty or too large. */
export function assertRecordCount(recordCount: number): void {
  if (recordCount === 0) {
    throw new Error('Feed has no resources');
  }
  if (recordCount > MAX_RESOURCE_COUNT) {
    throw new Error(
      `Feed record count ${recordCount} exceeds MAX_RESOURCE_COUNT (${MAX_RESOURCE_COUNT})`,
    );
  }
}

/** Throws if `droppedCount` is over half of `recordCount`. */
export function assertDroppedCount(
  droppedCount: number,
  recordCount: number,
): void {
  if (droppedCount > recordCount / 2) {
    throw new Error(
      `Feed is mostly invalid: ${droppedCount} of ${recordCount} records were dropped`,
    );
  }
}

/**
 * Validates a whole parsed `document`. `droppedCount` counts invalid records and
 * repeated ids. Throws if the app would refuse the feed.
 */
export function validateFeed(document: unknown): {
  feed: Feed;
  droppedCount: number;
} {
  const { guides, ...envelope } = parseFeedEnvelope(document);
  const recordCount = envelope.resources.length;
  assertRecordCount(recordCount);

  const resources = acceptRecords(resourceSchema, envelope.resources);
  const droppedCount = recordCount - resources.length;
  assertDroppedCount(droppedCount, recordCount);
  const feed: Feed = { ...envelope, resources };
  if (guides !== undefined) {
    feed.guides = parseGuides(guides);
  }
  return { feed, droppedCount };
}
