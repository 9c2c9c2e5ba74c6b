import { MAX_FEED_BYTES } from '@/lib/catalog/feedLimits';
import type { Feed } from '@/lib/catalog/types';
import { validateFeed } from '@/lib/catalog/validateFeed';

import { readInputFile, writeOutputFile } from './files';
import { createFileError } from './problems';
import { formatSize } from './text';

function serializeList(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/** Returns compact JSON with one record a line, so that a diff shows which records changed. */
function serializeFeed({
  version,
  publishedAt,
  categories,
  resources,
}: Feed): string {
  return `{"version":${version},"publishedAt":"${publishedAt}",\n"categories":${serializeList(categories)},\n"resources":${serializeList(resources)}}\n`;
}

/** Reads a feed as the app would. Throws an InputError if the app would reject it. */
export async function readFeedFile(filePath: string): Promise<Feed> {
  const bytes = await readInputFile(filePath, MAX_FEED_BYTES);
  try {
    return validateFeed(JSON.parse(new TextDecoder().decode(bytes))).feed;
  } catch {
    throw createFileError(
      filePath,
      'This is not a complete feed. Use a .json file that "build" wrote, or download the published feed again.',
    );
  }
}

/** Writes `feed` and returns its text. Throws an InputError if it exceeds MAX_FEED_BYTES. */
export async function writeFeedFile(
  filePath: string,
  feed: Feed,
): Promise<string> {
  const text = serializeFeed(feed);
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_FEED_BYTES) {
    throw createFileError(
      filePath,
      `The feed would be ${formatSize(byteCount)}, and the app accepts at most ${formatSize(MAX_FEED_BYTES)}. Remove rows or shorten descriptions.`,
    );
  }
  await writeOutputFile(filePath, '.json', text);
  return text;
}
