import type { Adapters } from '@/adapters/adapters';
import { getDefaultLanguage } from '@/lib/i18n/languages';
import type {
  Note,
  PermissionAnswer,
  ResumeState,
  SavedResource,
  Settings,
  StoredLocations,
} from '@/lib/userData/types';
import {
  createSettingsFormat,
  LOCATIONS_FORMAT,
  NOTES_FORMAT,
  PERMISSION_ANSWER_FORMAT,
  RESUME_STATE_FORMAT,
  SAVED_RESOURCES_FORMAT,
} from '@/lib/userData/userDataFormats';

import type { CrashLog } from '../crashLog';
import {
  createStoredValue,
  SET_ASIDE_KEY_PREFIX,
  type StoredValue,
} from './storedValue';

/** Everything that the app keeps in key-value storage. */
export interface UserData {
  settings: StoredValue<Settings>;
  savedResources: StoredValue<SavedResource[]>;
  notes: StoredValue<Note[]>;
  locations: StoredValue<StoredLocations>;
  permissionAnswer: StoredValue<PermissionAnswer>;
  resumeState: StoredValue<ResumeState | null>;
  /** Resolves with the number of values that are not fully readable. */
  loadValues: () => Promise<number>;
  /** Resolves with false on failure. */
  deleteSetAsideValues: () => Promise<boolean>;
}

export function createUserData(
  adapters: Adapters,
  crashLog: CrashLog,
): UserData {
  const { keyValueStorage, localization } = adapters;
  const settingsFormat = createSettingsFormat(
    getDefaultLanguage(localization.getLanguageCodes()),
  );
  const storedValues = {
    settings: createStoredValue(settingsFormat, adapters, crashLog),
    savedResources: createStoredValue(
      SAVED_RESOURCES_FORMAT,
      adapters,
      crashLog,
    ),
    notes: createStoredValue(NOTES_FORMAT, adapters, crashLog),
    locations: createStoredValue(LOCATIONS_FORMAT, adapters, crashLog),
    permissionAnswer: createStoredValue(
      PERMISSION_ANSWER_FORMAT,
      adapters,
      crashLog,
    ),
    resumeState: createStoredValue(RESUME_STATE_FORMAT, adapters, crashLog),
  };

  return {
    ...storedValues,

    loadValues: async () => {
      const results = await Promise.all(
        Object.values(storedValues).map(({ loadValue }) => loadValue()),
      );
      return results.filter((isReadable) => !isReadable).length;
    },

    deleteSetAsideValues: async () => {
      try {
        const keys = await keyValueStorage.getAllKeys();
        await Promise.all(
          keys
            .filter((key) => key.startsWith(SET_ASIDE_KEY_PREFIX))
            .map((key) => keyValueStorage.removeItem(key)),
        );
        return true;
      } catch (error) {
        crashLog.recordError('storage_write_failed', error);
        return false;
      }
    },
  };
}
