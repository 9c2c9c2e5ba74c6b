import type { DownloadProgress, FeedClient } from '@/adapters/feedClient';
import { applyTimeout } from '@/lib/async/timeout';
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
async function readBody(
  response: Response,
  idleTimeoutMs: number,
  onProgress: (progress: DownloadProgress) => void,
): Promise<string> {
  if (response.body === null) {
    throw new Error('Feed response has no body');
  }
  const totalBytes = getTotalBytes(response);
  assertFeedSize(totalBytes ?? 0);

  const reader = response.body.getReader();
  // TextDecoder also strips a byte order mark.
  const decoder = new TextDecoder();
  const textParts: string[] = [];
  let receivedBytes = 0;
  let chunk = await applyTimeout(reader.read(), idleTimeoutMs);
  while (!chunk.done) {
    receivedBytes += chunk.value.byteLength;
    assertFeedSize(receivedBytes);
    textParts.push(decoder.decode(chunk.value, { stream: true }));
    onProgress({ receivedBytes, totalBytes });
    chunk = await applyTimeout(reader.read(), idleTimeoutMs);
  }
  textParts.push(decoder.decode());
  return textParts.join('');
}

export function createFeedClient({
  idleTimeoutMs = FEED_IDLE_TIMEOUT_MS,
  totalTimeoutMs = FEED_TOTAL_TIMEOUT_MS,
}: FeedTimeouts = {}): FeedClient {
  async function requestFeed(
    feedUrl: string,
    signal: AbortSignal,
    onProgress: (progress: DownloadProgress) => void,
  ): Promise<string | null> {
    const response = await applyTimeout(
      fetch(feedUrl, {
        signal,
        credentials: 'omit',
        // Makes the native HTTP cache revalidate. Expo's fetch ignores the `cache` option.
        headers: { 'Cache-Control': 'max-age=0' },
      }),
      idleTimeoutMs,
    );
    if (response.status === HTTP_NOT_MODIFIED) {
      return null;
    }
    if (response.status !== HTTP_OK) {
      throw new Error(`Feed request failed with status ${response.status}`);
    }
    return readBody(response, idleTimeoutMs, onProgress);
  }

  return {
    async downloadFeed(feedUrl, onProgress) {
      const abortController = new AbortController();
      try {
        return await applyTimeout(
          requestFeed(feedUrl, abortController.signal, onProgress),
          totalTimeoutMs,
        );
      } catch (error) {
        abortController.abort();
        throw error;
      }
    },
  };
}
