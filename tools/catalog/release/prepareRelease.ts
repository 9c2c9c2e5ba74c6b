import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Feed } from '@/lib/catalog/types';

import type { FeedsDirectory } from './feedsDirectory';
import { hideProtectedAddresses } from './hideProtectedAddresses';
import { readReleaseSources } from './readReleaseSources';
import type { ReleaseContext, ReleaseOptions } from './types';
import { buildFeed, type BuildResult } from '../build/buildFeed';
import { assertFewRemovals } from '../build/removalGuard';
import { selectVersion } from '../build/versions';
import { formatTimestamp } from '../cells/date';
import { readFeedFile } from '../feedFile';
import { listGuideWarnings } from '../guides/guideWarnings';
import { readGuides } from '../guides/readGuides';
import type { FederalListStatus } from '../import/federalFiles';
import { collectProblems, type Problem } from '../problems';
import { BUNDLED_FEED_PATH, CATALOG_DIRECTORY } from '../starterFeed';

/** A release that is checked and not yet written. */
export interface Release {
  feed: Feed;
  previousFeed: Feed | null;
  /** The ids whose addresses stay hidden until their rows say that they are public. */
  protectedIds: ReadonlySet<string>;
  /** Null if `feed` repeats `republishedVersion`. */
  build: BuildResult | null;
  republishedVersion?: number;
  federalStatuses: FederalListStatus[];
  warnings: Problem[];
}

/** Before the first release of the project's own catalog, phones have the bundled feed. */
async function readPreviousFeed(
  directory: FeedsDirectory,
  catalogDirectory: string,
): Promise<Feed | null> {
  const isBundled = path.relative(CATALOG_DIRECTORY, catalogDirectory) === '';
  return (
    (await directory.readLatestFeed()) ??
    (isBundled ? readFeedFile(BUNDLED_FEED_PATH) : null)
  );
}

/** Builds the next release, or takes an earlier one. Throws an InputError if it must not be published. */
export async function prepareRelease(
  directory: FeedsDirectory,
  options: ReleaseOptions,
  context: ReleaseContext,
): Promise<Release> {
  context.reportProgress('Looking for the last release');
  const previousFeed = await readPreviousFeed(directory, options.catalog);
  const previousResources = previousFeed?.resources ?? [];
  const protectedIds = await directory.readProtectedIds();
  const version = selectVersion(directory.feedPath, previousFeed?.version ?? 0);
  const publishedAt = formatTimestamp(context.now);

  if (options.republish !== undefined) {
    const oldFeed = await directory.readArchivedFeed(options.republish);
    const feed = hideProtectedAddresses(
      oldFeed,
      previousResources,
      protectedIds,
    );
    return {
      feed: { ...feed, version, publishedAt },
      previousFeed,
      protectedIds,
      build: null,
      republishedVersion: options.republish,
      federalStatuses: [],
      warnings: [],
    };
  }

  const sources = await readReleaseSources(options, context);
  const guidesDirectory = path.join(options.catalog, 'guides');
  const guides = existsSync(guidesDirectory)
    ? await collectProblems(readGuides(guidesDirectory), sources.problems)
    : null;
  context.reportProgress('Checking and merging the rows');
  const build = buildFeed(sources, {
    version,
    publishedAt,
    previousResources,
    protectedIds,
  });
  if (!options.allowRemovals) {
    assertFewRemovals(directory.feedPath, build, previousResources);
  }
  return {
    feed: { ...build.feed, guides: guides ?? undefined },
    previousFeed,
    protectedIds: build.protectedIds,
    build,
    federalStatuses: sources.federalStatuses,
    warnings: [
      ...sources.warnings,
      ...build.warnings,
      ...listGuideWarnings(guides ?? [], guidesDirectory, context.now),
    ],
  };
}
