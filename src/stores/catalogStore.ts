import pMemoize from 'p-memoize';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/adapters/networkMonitor';
import {
  type CategoriesById,
  DEFAULT_CATEGORIES,
  indexCategories,
} from '@/lib/catalog/categories';
import { isSyncDue } from '@/lib/catalog/syncSchedule';
import type { CatalogMeta } from '@/lib/catalog/types';

import { type ActiveCatalog, createActiveCatalog } from './activeCatalog';
import type { SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

type SyncResult = 'updated' | 'already_current' | 'failed';

export interface SyncProgress {
  phase: 'downloading' | 'validating';
  /** From 0 to 1 in whole percents, or null if the total is unknown. */
  fraction: number | null;
}

export interface CatalogState {
  /** Null until the catalog has loaded. */
  meta: CatalogMeta | null;
  categories: CategoriesById;
  /** Changes whenever another database takes over, which can have the same version. */
  revision: number;
  /** True while an older catalog stands in for one that is being imported from an earlier format. */
  isMigrating: boolean;
  /** Null unless an update is running. */
  syncProgress: SyncProgress | null;
  readCatalog: ActiveCatalog['readCatalog'];
  /** Fetches the feed regardless of the 24-hour limit. Concurrent calls share one request. */
  syncCatalog: () => Promise<SyncResult>;
  /** Fetches the feed unless the device is offline or the 24-hour limit applies. */
  syncCatalogIfDue: () => Promise<void>;
  /** Loads the catalog once, then starts `syncCatalogIfDue` without waiting for it. Never rejects. */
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
  { adapters, crashLog, userData }: StoreDependencies,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<CatalogState> {
  const { feedUrl } = adapters.appConfig;
  const { updateSettings } = settingsStore.getState();

  return createStore<CatalogState>((set, get) => {
    const activeCatalog = createActiveCatalog(
      adapters,
      crashLog,
      (summary, isMigrating) =>
        set(({ revision }) => ({
          meta: summary.meta,
          categories: indexCategories(summary.categories),
          revision: revision + 1,
          isMigrating,
        })),
    );

    function setProgress(
      phase: SyncProgress['phase'],
      exactFraction: number | null,
    ): void {
      const fraction =
        exactFraction === null
          ? null
          : Math.min(1, Math.round(100 * exactFraction) / 100);
      const { syncProgress } = get();
      if (syncProgress?.phase !== phase || syncProgress.fraction !== fraction) {
        set({ syncProgress: { phase, fraction } });
      }
    }

    async function downloadFeed(url: string): Promise<Uint8Array[] | null> {
      try {
        return await adapters.feedClient.downloadFeed(
          url,
          ({ receivedBytes, totalBytes }) =>
            setProgress(
              'downloading',
              totalBytes ? receivedBytes / totalBytes : null,
            ),
        );
      } finally {
        // After the download, so that one cut short by the end of the process is repeated.
        // Before the import, so that a feed that crashes the app is not retried at each launch.
        await updateSettings({ lastSyncAttempt: new Date().toISOString() });
      }
    }

    async function runSync(): Promise<SyncResult> {
      if (feedUrl === null) {
        return 'failed';
      }

      setProgress('downloading', null);
      try {
        await activeCatalog.loadOnce();
        const chunks = await downloadFeed(feedUrl);
        setProgress('validating', null);
        const isUpdated =
          chunks !== null &&
          (await activeCatalog.applyDownload(chunks, (fraction) =>
            setProgress('validating', fraction),
          ));
        await updateSettings({ lastSyncSuccess: new Date().toISOString() });
        return isUpdated ? 'updated' : 'already_current';
      } catch (error) {
        crashLog.recordError('catalog_sync_failed', error);
        return 'failed';
      } finally {
        set({ syncProgress: null });
      }
    }

    async function runSyncIfDue(): Promise<void> {
      await userData.settings.loadValue();
      const isOffline = await checkIsOffline(adapters.networkMonitor);
      const { lastSyncAttempt } = settingsStore.getState().settings;
      // Before `loadCatalog`, a sync would load the catalog ahead of the first screen.
      if (
        get().meta !== null &&
        !isOffline &&
        isSyncDue(lastSyncAttempt, new Date())
      ) {
        await get().syncCatalog();
      }
    }

    return {
      meta: null,
      categories: DEFAULT_CATEGORIES,
      revision: 0,
      isMigrating: false,
      syncProgress: null,
      readCatalog: activeCatalog.readCatalog,
      syncCatalog: pMemoize(runSync, { cache: false }),
      syncCatalogIfDue: pMemoize(runSyncIfDue, { cache: false }),
      loadCatalog: async () => {
        await activeCatalog.loadOnce();
        void get().syncCatalogIfDue();
      },
    };
  });
}
