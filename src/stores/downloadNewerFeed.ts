import { yieldToEventLoop } from '@/lib/async/steps';
import { parseFeedEnvelope } from '@/lib/catalog/feedEnvelope';
import type { Feed } from '@/lib/catalog/types';
import { validateFeed } from '@/lib/catalog/validateFeed';

import type { StoreDependencies } from './storeDependencies';

/** Parsing or serializing a longer text takes more than a frame on a low-end phone. */
const LARGE_FEED_LENGTH = 200_000;

interface FeedRequest {
  feedUrl: string;
  currentVersion: number;
  /** `fraction` is rounded to whole percents, or null if the total is unknown. */
  onDownloadProgress: (fraction: number | null) => void;
  onValidationStart: () => void;
}

/**
 * Resolves with the validated feed, or with null unless its version is higher
 * than `currentVersion`. Rejects if the download fails or the feed is malformed.
 */
export async function downloadNewerFeed(
  { adapters, crashLog }: StoreDependencies,
  request: FeedRequest,
): Promise<Feed | null> {
  const text = await adapters.feedClient.downloadFeed(
    request.feedUrl,
    ({ receivedBytes, totalBytes }) =>
      request.onDownloadProgress(
        totalBytes
          ? Math.min(1, Math.round((100 * receivedBytes) / totalBytes) / 100)
          : null,
      ),
  );
  if (text === null) {
    return null;
  }

  request.onValidationStart();
  // Pending input and rendering run before the parse and before the caller's write.
  const isLargeFeed = text.length > LARGE_FEED_LENGTH;
  if (isLargeFeed) {
    await yieldToEventLoop();
  }
  const document: unknown = JSON.parse(text);
  if (parseFeedEnvelope(document).version <= request.currentVersion) {
    return null;
  }

  const { feed, droppedCount } = validateFeed(document);
  crashLog.recordCount('feed_records_dropped', droppedCount);
  if (isLargeFeed) {
    await yieldToEventLoop();
  }
  return feed;
}
