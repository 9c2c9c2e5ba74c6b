import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/adapters/networkMonitor';
import { sharePendingCall } from '@/lib/async/sharePendingCall';
import {
  type CategoriesById,
  DEFAULT_CATEGORIES,
  indexCategories,
} from '@/lib/catalog/categories';
import { isSyncDue } from '@/lib/catalog/syncSchedule';
import type { CatalogMeta, Feed, Resource } from '@/lib/catalog/types';

import { downloadNewerFeed } from './downloadNewerFeed';
import { createCatalogFiles } from './persistence/catalogFiles';
import type { SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

type SyncResult = 'updated' | 'already_current' | 'failed';

export interface SyncProgress {
  phase: 'downloading' | 'validating';
  /** From 0 to 1, or null if the total is unknown. */
  fraction: number | null;
}

export interface CatalogState {
  /** Null until the catalog has loaded. */
  meta: CatalogMeta | null;
  resources: readonly Resource[];
  categories: CategoriesById;
  /** Null unless an update is running. */
  syncProgress: SyncProgress | null;
  /** Fetches the feed regardless of the 24-hour limit. Concurrent calls share one request. */
  syncCatalog: () => Promise<SyncResult>;
  /** Fetches the feed unless the device is offline or the 24-hour limit applies. */
  syncCatalogIfDue: () => Promise<void>;
  /**
   * Loads the catalog once, then starts `syncCatalogIfDue` without waiting for
   * it. Never rejects. Call it after the first paint, because it blocks the JS thread.
   */
  loadCatalog: () => Promise<void>;
}

/** Waits for the monitor's first report, which at launch can follow the catalog load. */
async function checkIsOffline(
  networkMonitor: NetworkMonitor,
): Promise<boolean> {
  let unsubscribe: (() => void) | undefined;
  const isOffline = await new Promise<boolean>((resolve) => {
    unsubscribe = networkMonitor.subscribe(resolve);
  });
  unsubscribe?.();
  return isOffline;
}

export function createCatalogStore(
  dependencies: StoreDependencies,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<CatalogState> {
  const { adapters, crashLog, userData } = dependencies;
  const { feedUrl } = adapters.appConfig;
  const { updateSettings } = settingsStore.getState();
  const catalogFiles = createCatalogFiles(adapters.catalogDirectory, crashLog);
  let initialLoad: Promise<void> | null = null;

  return createStore<CatalogState>((set, get) => {
    function activateCatalog(feed: Feed, downloadedAt: string | null): void {
      const { version, publishedAt, resources } = feed;
      const resourceCount = resources.length;
      set({
        meta: { version, publishedAt, downloadedAt, resourceCount },
        resources,
        categories: indexCategories(feed.categories),
      });
      catalogFiles.deleteObsoleteFiles(version);
    }

    async function loadNewestCatalog(): Promise<void> {
      try {
        // Only the bundled feed holds its version, and an app update can make it the newest.
        const bundledFeed = adapters.loadBundledFeed();
        const storedCatalog = await catalogFiles.readNewestCatalog(
          bundledFeed.version,
        );
        activateCatalog(
          storedCatalog ?? bundledFeed,
          storedCatalog?.downloadedAt ?? null,
        );
      } catch (error) {
        crashLog.recordError('catalog_load_failed', error);
      }
    }

    function loadCatalogOnce(): Promise<void> {
      initialLoad ??= loadNewestCatalog();
      return initialLoad;
    }

    function setProgress(
      phase: SyncProgress['phase'],
      fraction: number | null,
    ): void {
      const { syncProgress } = get();
      if (syncProgress?.phase !== phase || syncProgress.fraction !== fraction) {
        set({ syncProgress: { phase, fraction } });
      }
    }

    const syncCatalog = sharePendingCall(async (): Promise<SyncResult> => {
      if (feedUrl === null) {
        return 'failed';
      }

      setProgress('downloading', null);
      try {
        await loadCatalogOnce();
        // Stored first, so that a feed that crashes the app is not retried at each launch.
        await updateSettings({ lastSyncAttempt: new Date().toISOString() });
        const feed = await downloadNewerFeed(dependencies, {
          feedUrl,
          currentVersion: get().meta?.version ?? 0,
          onDownloadProgress: (fraction) =>
            setProgress('downloading', fraction),
          onValidationStart: () => setProgress('validating', null),
        });

        const syncedAt = new Date().toISOString();
        if (feed !== null) {
          await catalogFiles.writeCatalog(feed, syncedAt);
          activateCatalog(feed, syncedAt);
        }
        await updateSettings({ lastSyncSuccess: syncedAt });
        return feed === null ? 'already_current' : 'updated';
      } catch (error) {
        crashLog.recordError('catalog_sync_failed', error);
        return 'failed';
      } finally {
        set({ syncProgress: null });
      }
    });

    const syncCatalogIfDue = sharePendingCall(async () => {
      await userData.settings.loadValue();
      const isOffline = await checkIsOffline(adapters.networkMonitor);
      const { lastSyncAttempt } = settingsStore.getState().settings;
      // Before `loadCatalog`, a sync would parse the catalog ahead of the first screen.
      if (
        initialLoad !== null &&
        !isOffline &&
        isSyncDue(lastSyncAttempt, new Date())
      ) {
        await syncCatalog();
      }
    });

    return {
      meta: null,
      resources: [],
      categories: DEFAULT_CATEGORIES,
      syncProgress: null,
      syncCatalog,
      syncCatalogIfDue,
      loadCatalog: async () => {
        await loadCatalogOnce();
        void syncCatalogIfDue();
      },
    };
  });
}
