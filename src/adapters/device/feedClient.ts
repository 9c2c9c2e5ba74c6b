import pTimeout from 'p-timeout';

import type { DownloadProgress, FeedClient } from '@/adapters/feedClient';
import { MAX_FEED_BYTES } from '@/lib/catalog/feedLimits';

const FEED_IDLE_TIMEOUT_MS = 10_000;
const FEED_TOTAL_TIMEOUT_MS = 5 * 60_000;

const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;

interface FeedTimeouts {
  /** The longest wait for the headers or for the next part of the body. */
  idleTimeoutMs?: number;
  totalTimeoutMs?: number;
}

function assertFeedSize(byteCount: number): void {
  if (byteCount > MAX_FEED_BYTES) {
    throw new RangeError(
      `Feed size ${byteCount} exceeds MAX_FEED_BYTES (${MAX_FEED_BYTES})`,
    );
  }
}

function getTotalBytes({ headers }: Response): number | null {
  const contentLength = Number(headers.get('Content-Length'));
  // Content-Length counts compressed bytes, whereas the stream yields decoded ones.
  return contentLength > 0 && !headers.has('Content-Encoding')
    ? contentLength
    : null;
}

/** Streams the body, because `text()` has no size limit and on Android resolves with partial data. */
async function readChunks(
  response: Response,
  idleTimeoutMs: number,
  onProgress: (progress: DownloadProgress) => void,
): Promise<Uint8Array[]> {
  if (response.body === null) {
    throw new Error('Feed response has no body');
  }
  const totalBytes = getTotalBytes(response);
  assertFeedSize(totalBytes ?? 0);

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;
  let chunk = await pTimeout(reader.read(), { milliseconds: idleTimeoutMs });
  while (!chunk.done) {
    receivedBytes += chunk.value.byteLength;
    assertFeedSize(receivedBytes);
    chunks.push(chunk.value);
    onProgress({ receivedBytes, totalBytes });
    chunk = await pTimeout(reader.read(), { milliseconds: idleTimeoutMs });
  }
  return chunks;
}

export function createFeedClient({
  idleTimeoutMs = FEED_IDLE_TIMEOUT_MS,
  totalTimeoutMs = FEED_TOTAL_TIMEOUT_MS,
}: FeedTimeouts = {}): FeedClient {
  async function requestFeed(
    feedUrl: string,
    signal: AbortSignal,
    onProgress: (progress: DownloadProgress) => void,
  ): Promise<Uint8Array[] | null> {
    const response = await pTimeout(
      fetch(feedUrl, {
        signal,
        credentials: 'omit',
        headers: {
          // Makes the native HTTP cache revalidate. Expo's fetch ignores the `cache` option.
          'Cache-Control': 'max-age=0',
          // iOS would otherwise send the phone's languages.
          'Accept-Language': '*',
        },
      }),
      { milliseconds: idleTimeoutMs },
    );
    if (response.status === HTTP_NOT_MODIFIED) {
      return null;
    }
    if (response.status !== HTTP_OK) {
      throw new Error(`Feed request failed with status ${response.status}`);
    }
    return readChunks(response, idleTimeoutMs, onProgress);
  }

  return {
    async downloadFeed(feedUrl, onProgress) {
      const abortController = new AbortController();
      try {
        return await pTimeout(
          requestFeed(feedUrl, abortController.signal, onProgress),
          { milliseconds: totalTimeoutMs },
        );
      } catch (error) {
        abortController.abort();
        throw error;
      }
    },
  };
}
