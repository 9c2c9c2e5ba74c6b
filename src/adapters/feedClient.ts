export interface DownloadProgress {
  receivedBytes: number;
  /** Null if the decoded size is unknown, as in a compressed response. */
  totalBytes: number | null;
}

export interface FeedClient {
  /**
   * Resolves with the body's chunks, or with null for HTTP 304. Rejects on a
   * timeout, a network error, any other non-200 status or an oversized body.
   */
  downloadFeed(
    feedUrl: string,
    onProgress: (progress: DownloadProgress) => void,
  ): Promise<Uint8Array[] | null>;
}
