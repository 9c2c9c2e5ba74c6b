import type { Feed } from '@/lib/catalog/types';

import { formatTimestamp } from '../cells/date';
import { readFeedFile, writeFeedFile } from '../feedFile';
import { createFileError } from '../problems';
import { STARTER_VERSION } from '../starterFeed';
import { formatNumber } from '../text';
import { buildFeed } from './buildFeed';
import { findChanges } from './changes';
import { describeChanges, describeInput, describeOutput } from './report';

export const FIRST_PUBLISHED_VERSION = STARTER_VERSION + 1;

const MAX_REMOVED_SHARE = 1 / 5;

export interface BuildOptions {
  output: string;
  previousFeed?: string;
  catalogVersion?: number;
  /** An ISO 8601 timestamp. */
  publishedAt?: string;
  allowRemovals?: boolean;
}

/** Returns the new feed's version. Throws if it is known to be one that phones would ignore. */
async function selectVersion(
  { output, catalogVersion }: BuildOptions,
  previousFeed: Feed | null,
): Promise<number> {
  if (previousFeed) {
    if (
      catalogVersion !== undefined &&
      catalogVersion <= previousFeed.version
    ) {
      throw createFileError(
        output,
        `Phones would ignore version ${catalogVersion}, because the previous feed is version ${previousFeed.version}. Leave --catalog-version out.`,
      );
    }
    return catalogVersion ?? previousFeed.version + 1;
  }
  if (catalogVersion !== undefined) {
    return catalogVersion;
  }

  const existingFeed = await readFeedFile(output).catch(() => null);
  if (existingFeed && existingFeed.version > FIRST_PUBLISHED_VERSION) {
    throw createFileError(
      output,
      `This file holds version ${existingFeed.version}, so phones would ignore a new version ${FIRST_PUBLISHED_VERSION}. Add --previous-feed with the last feed that you published.`,
    );
  }
  return FIRST_PUBLISHED_VERSION;
}

/** Returns the report of what changed. Throws if too much was removed. */
function reviewChanges(
  feed: Feed,
  previousFeed: Feed,
  { output, allowRemovals }: BuildOptions,
): string[] {
  const changes = findChanges(feed.resources, previousFeed.resources);
  const removedCount = changes.removed.length;
  const previousCount = previousFeed.resources.length;
  if (!allowRemovals && removedCount / previousCount > MAX_REMOVED_SHARE) {
    throw createFileError(
      output,
      `This would remove ${formatNumber(removedCount)} of the previous feed's ${formatNumber(previousCount)} resources, such as "${changes.removed[0]?.id}". That is over a fifth. Check that you listed every spreadsheet and kept the ids. If you mean to remove them, add --allow-removals.`,
    );
  }
  return describeChanges(changes, previousFeed.version);
}

/** Builds and writes a feed, and returns the lines of its report. Writes nothing if it throws. */
export async function runBuild(
  filePaths: string[],
  options: BuildOptions,
): Promise<string[]> {
  const previousFeed =
    options.previousFeed === undefined
      ? null
      : await readFeedFile(options.previousFeed);
  const result = await buildFeed(filePaths, {
    version: await selectVersion(options, previousFeed),
    publishedAt: options.publishedAt ?? formatTimestamp(new Date()),
    previousResources: previousFeed?.resources,
  });
  const changeLines = previousFeed
    ? reviewChanges(result.feed, previousFeed, options)
    : [];
  const feedText = await writeFeedFile(options.output, result.feed);
  return [
    ...describeInput(result),
    ...changeLines,
    ...describeOutput(options.output, result.feed, feedText),
  ];
}
