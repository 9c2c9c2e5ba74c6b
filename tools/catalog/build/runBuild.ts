import { formatTimestamp } from '../cells/date';
import { readFeedFile, writeFeedFile } from '../feedFile';
import { listGuideWarnings } from '../guides/guideWarnings';
import { GUIDES_DIRECTORY, readGuides } from '../guides/readGuides';
import { collectProblems, formatProblem } from '../problems';
import { buildFeed } from './buildFeed';
import { findChanges } from './changes';
import { assertFewRemovals } from './removalGuard';
import { describeChanges, describeInput, describeOutput } from './summary';
import { selectVersion } from './versions';
import { readSourceFiles } from '../rows/readSourceFiles';

export interface BuildOptions {
  output: string;
  previousFeed?: string;
  catalogVersion?: number;
  /** An ISO 8601 timestamp. */
  publishedAt?: string;
  allowRemovals?: boolean;
  /** The directory of the guides. */
  guides?: string;
}

/** Builds and writes a feed, and returns the lines of its summary. Writes nothing if it throws. */
export async function runBuild(
  filePaths: string[],
  options: BuildOptions,
): Promise<string[]> {
  const { output, guides: guidesDirectory = GUIDES_DIRECTORY } = options;
  // The feed that is about to be replaced may have been published too.
  const replacedFeed = await readFeedFile(output).catch(() => null);
  const previousFeed =
    options.previousFeed === undefined
      ? replacedFeed
      : await readFeedFile(options.previousFeed);
  const previousResources = previousFeed?.resources ?? [];
  const version = selectVersion(
    output,
    Math.max(replacedFeed?.version ?? 0, previousFeed?.version ?? 0),
    options.catalogVersion,
  );

  const sources = await readSourceFiles(filePaths);
  const guides =
    (await collectProblems(readGuides(guidesDirectory), sources.problems)) ??
    [];
  const result = buildFeed(sources, {
    version,
    publishedAt: options.publishedAt ?? formatTimestamp(new Date()),
    previousResources,
  });
  if (!options.allowRemovals) {
    assertFewRemovals(output, result, previousResources);
  }

  const feedText = await writeFeedFile(output, { ...result.feed, guides });
  const changes = findChanges(result.feed.resources, previousResources);
  return [
    ...describeInput(result),
    ...listGuideWarnings(guides, guidesDirectory, new Date()).map(
      formatProblem,
    ),
    ...(previousFeed ? describeChanges(changes, previousFeed.version) : []),
    ...describeOutput(output, result.feed, feedText),
  ];
}
