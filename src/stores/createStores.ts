import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';

import { type CatalogState, createCatalogStore } from './catalogStore';
import { type CrashLog, createCrashLog } from './crashLog';
import type { LocationState } from './locationState';
import { createLocationStore } from './locationStore';
import { createUserData } from './persistence/userData';
import { createSavedStore, type SavedState } from './savedStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface Stores {
  settingsStore: StoreApi<SettingsState>;
  catalogStore: StoreApi<CatalogState>;
  savedStore: StoreApi<SavedState>;
  locationStore: StoreApi<LocationState>;
  sessionStore: StoreApi<SessionState>;
  crashLog: CrashLog;
  /** Fills the stores from storage. Resolves with false if a value is not fully readable. */
  loadUserData: () => Promise<boolean>;
  /**
   * Deletes saved items, notes, locations, set-aside values, the spoken language
   * and the crash log. Keeps the other settings, the catalog and a permission
   * denial. Attempts every deletion, and resolves with false if any failed.
   */
  clearUserData: () => Promise<boolean>;
}

/** Creates the stores in their initial state. Reads no storage and subscribes to no adapter. */
export function createStores(adapters: Adapters): Stores {
  const crashLog = createCrashLog(adapters.crashLogDirectory);
  const userData = createUserData(adapters, crashLog);
  const dependencies = { adapters, crashLog, userData };
  const settingsStore = createSettingsStore(dependencies, isSyncRunning);
  const catalogStore = createCatalogStore(dependencies, settingsStore);
  const locationStore = createLocationStore(dependencies, settingsStore);
  const sessionStore = createSessionStore();

  function isSyncRunning(): boolean {
    return catalogStore.getState().syncProgress !== null;
  }

  return {
    settingsStore,
    catalogStore,
    savedStore: createSavedStore(dependencies),
    locationStore,
    sessionStore,
    crashLog,

    loadUserData: async () => {
      const unreadableCount = await userData.loadValues();
      crashLog.recordCount('stored_values_unreadable', unreadableCount);
      return unreadableCount === 0;
    },

    clearUserData: async () => {
      // The result is ignored because the key that it writes is deleted next.
      await locationStore.getState().clearCurrentLocation();
      const results = [
        await userData.savedResources.deleteValue(),
        await userData.notes.deleteValue(),
        await userData.locations.deleteValue(),
        await settingsStore
          .getState()
          .updateSettings({ spokenLanguageCode: null }),
        await userData.deleteSetAsideValues(),
        crashLog.clearEntries(),
      ];
      const isCleared = results.every(Boolean);
      if (isCleared) {
        sessionStore.setState({ hasUnreadableData: false });
      }
      return isCleared;
    },
  };
}
