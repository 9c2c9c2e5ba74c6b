import { gunzipSync } from 'node:zlib';

import { MAX_FEED_BYTES } from '@/lib/catalog/feedLimits';
import type { Feed } from '@/lib/catalog/types';
import { validateFeed } from '@/lib/catalog/validateFeed';

import { decodeText } from './decodeText';
import { getExtension, readInputFile, writeOutputFile } from './files';
import { createFileError } from './problems';
import { formatSize } from './text';

function serializeList(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/**
 * Returns compact JSON with one record a line, so that a diff shows which records
 * changed. Throws an InputError that names `filePath` if the app would reject it.
 */
export function serializeFeed(filePath: string, feed: Feed): string {
  if (feed.resources.length === 0) {
    throw createFileError(
      filePath,
      'Every row is closed or left out, and the app accepts no empty feed.',
    );
  }
  const { version, publishedAt, ...lists } = feed;
  const listTexts = Object.entries(lists)
    .filter(([, records]) => records !== undefined)
    .map(([key, records]) => `"${key}":${serializeList(records)}`);
  const text = `{"version":${version},"publishedAt":"${publishedAt}",\n${listTexts.join(',\n')}}\n`;

  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_FEED_BYTES) {
    throw createFileError(
      filePath,
      `The feed would be ${formatSize(byteCount)}, and the app accepts at most ${formatSize(MAX_FEED_BYTES)}. Remove rows or shorten descriptions.`,
    );
  }
  return text;
}

/** Reads a .json or .json.gz feed as the app would. Throws an InputError if the app would reject it. */
export async function readFeedFile(filePath: string): Promise<Feed> {
  const fileBytes = await readInputFile(filePath, MAX_FEED_BYTES);
  try {
    const bytes =
      getExtension(filePath) === '.gz'
        ? gunzipSync(fileBytes, { maxOutputLength: MAX_FEED_BYTES })
        : fileBytes;
    return validateFeed(JSON.parse(decodeText(bytes))).feed;
  } catch {
    throw createFileError(
      filePath,
      'This is not a complete feed. Replace it with a file that "release" or "build" wrote, or download the published feed again.',
    );
  }
}

/** Writes `feed` and returns its text. */
export async function writeFeedFile(
  filePath: string,
  feed: Feed,
): Promise<string> {
  const text = serializeFeed(filePath, feed);
  await writeOutputFile(filePath, '.json', text);
  return text;
}
