import { createFeedClient } from '@/adapters/device/feedClient';
import type { FeedClient } from '@/adapters/feedClient';
import type { NetworkMonitor } from '@/adapters/networkMonitor';

import { readPreviewSettings } from '../previewSettings';

const deviceFeedClient = createFeedClient();

function isOffline(): boolean {
  return !navigator.onLine || readPreviewSettings().isOffline;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    // The storage event reports a switch that changed in the parent window.
    for (const eventType of ['online', 'offline', 'storage']) {
      window.addEventListener(eventType, () => listener(isOffline()), {
        signal: subscription.signal,
      });
    }
    listener(isOffline());
    return () => subscription.abort();
  },
};

/** The device's feed client, subject to the connection and feed switches. */
export const feedClient: FeedClient = {
  async downloadFeed(feedUrl, onProgress) {
    if (isOffline()) {
      throw new Error('The preview is offline');
    }
    return deviceFeedClient.downloadFeed(
      `${feedUrl}?version=${readPreviewSettings().feedVersion}`,
      onProgress,
    );
  },
};
