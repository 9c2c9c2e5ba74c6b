import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/adapters/adapters';
import type { ResumePath, ResumeState } from '@/lib/userData/types';

import { type CatalogState, createCatalogStore } from './catalogStore';
import { type CrashLog, createCrashLog } from './crashLog';
import type { LocationState } from './locationState';
import { createLocationStore } from './locationStore';
import { createLockStore, type LockState } from './lockStore';
import { createUserData, type UserData } from './persistence/userData';
import { restartWithResumeState } from './restartApp';
import { createSavedStore, type SavedState } from './savedStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface Stores {
  settingsStore: StoreApi<SettingsState>;
  catalogStore: StoreApi<CatalogState>;
  savedStore: StoreApi<SavedState>;
  locationStore: StoreApi<LocationState>;
  lockStore: StoreApi<LockState>;
  sessionStore: StoreApi<SessionState>;
  crashLog: CrashLog;
  /** Restarts the app, which continues at `resumePath` with the same location. Never rejects. */
  restartApp: (resumePath: ResumePath) => Promise<void>;
  /** Fills the stores from storage. Resolves with false if a value is not fully readable. */
  loadUserData: () => Promise<boolean>;
  /** Returns the loaded resume state, and starts its deletion from storage. */
  consumeResumeState: () => ResumeState | null;
  /**
   * Deletes saved items, notes, drafts, locations, the resume state, backups,
   * the spoken language and the crash log. Keeps the other settings, the catalog,
   * the PIN lock and a permission denial. Attempts every deletion, and resolves
   * with false if any failed.
   */
  clearUserData: () => Promise<boolean>;
  getLastWriteFailure: UserData['getLastWriteFailure'];
}

/** Creates the stores in their initial state. Reads no storage and subscribes to no adapter. */
export function createStores(adapters: Adapters): Stores {
  const crashLog = createCrashLog(adapters.crashLogDirectory);
  const userData = createUserData(adapters, crashLog);
  const dependencies = { adapters, crashLog, userData };
  const settingsStore = createSettingsStore(
    dependencies,
    isSyncRunning,
    restartApp,
  );
  const catalogStore = createCatalogStore(dependencies, settingsStore);
  const locationStore = createLocationStore(dependencies, settingsStore);
  const savedStore = createSavedStore(dependencies);
  const lockStore = createLockStore(dependencies);
  const sessionStore = createSessionStore();

  function isSyncRunning(): boolean {
    return catalogStore.getState().syncProgress !== null;
  }

  function restartApp(resumePath: ResumePath): Promise<void> {
    return restartWithResumeState(
      dependencies,
      {
        ...locationStore.getState(),
        ...lockStore.getState(),
        ...sessionStore.getState(),
      },
      resumePath,
    );
  }

  return {
    settingsStore,
    catalogStore,
    savedStore,
    locationStore,
    lockStore,
    sessionStore,
    crashLog,
    restartApp,

    loadUserData: async () => {
      const unreadableCount = await userData.loadValues();
      crashLog.recordCount('stored_values_unreadable', unreadableCount);
      return unreadableCount === 0;
    },

    consumeResumeState: () => {
      const resumeState = userData.resumeState.getValue();
      void userData.resumeState.deleteValue();
      return resumeState;
    },

    clearUserData: async () => {
      // The result is ignored because the key that it writes is deleted next.
      await locationStore.getState().clearCurrentLocation();
      savedStore.setState({ unsavedResources: [] });
      const results = [
        await userData.savedResources.deleteValue(),
        await userData.notes.deleteValue(),
        await userData.labelDrafts.deleteValue(),
        await userData.noteDrafts.deleteValue(),
        await userData.locations.deleteValue(),
        await userData.resumeState.deleteValue(),
        await settingsStore.getState().clearSpokenLanguages(),
        await userData.deleteBackups(),
        crashLog.clearEntries(),
      ];
      const isCleared = results.every(Boolean);
      if (isCleared) {
        sessionStore.setState({ hasUnreadableData: false });
      }
      return isCleared;
    },

    getLastWriteFailure: userData.getLastWriteFailure,
  };
}
