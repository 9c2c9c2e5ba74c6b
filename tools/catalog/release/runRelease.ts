import { gzipSync } from 'node:zlib';

import { findChanges } from '../build/changes';
import { serializeFeed } from '../feedFile';
import { replaceFile } from '../files';
import { InputError } from '../problems';
import { FeedsDirectory } from './feedsDirectory';
import { prepareRelease } from './prepareRelease';
import { describeRelease } from './summary';
import type { ReleaseContext, ReleaseOptions } from './types';
import { renderProblemReport, renderReport } from '../report/renderReport';
import type { ReportData } from '../report/types';

async function writeNextRelease(
  directory: FeedsDirectory,
  options: ReleaseOptions,
  context: ReleaseContext,
): Promise<string[]> {
  const release = await prepareRelease(directory, options, context);
  const { feed, previousFeed, protectedIds } = release;

  context.reportProgress('Writing the feed and its report');
  const feedText = serializeFeed(directory.feedPath, feed);
  const gzippedFeed = gzipSync(feedText, { level: 9 });
  const data: ReportData = {
    ...release,
    changes: findChanges(feed.resources, previousFeed?.resources ?? []),
    gzippedByteCount: gzippedFeed.length,
    now: context.now,
  };
  if (previousFeed) {
    await directory.archiveCurrentFeed(previousFeed.version);
  }
  await directory.writeRelease({
    version: feed.version,
    feedText,
    gzippedFeed,
    reportHtml: renderReport(data),
    protectedIds,
  });
  return describeRelease(data, directory);
}

/**
 * Writes the next release and returns the lines of its summary. If it throws an
 * InputError, the feed is unchanged and the report lists the problems.
 */
export async function runRelease(
  options: ReleaseOptions,
  context: ReleaseContext,
): Promise<string[]> {
  const directory = new FeedsDirectory(options.feeds);
  try {
    return await writeNextRelease(directory, options, context);
  } catch (error) {
    if (error instanceof InputError) {
      context.reportProgress(`Listing the problems in ${directory.reportPath}`);
      await replaceFile(
        directory.reportPath,
        renderProblemReport(error.problems, context.now),
      );
    }
    throw error;
  }
}
