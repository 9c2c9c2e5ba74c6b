import type { Adapters } from '@/adapters/adapters';
import { getDefaultLanguage } from '@/lib/i18n/languages';
import type { PinFailures } from '@/lib/privacy/pin';
import type {
  Draft,
  Note,
  PermissionAnswer,
  ResumeState,
  SavedResource,
  Settings,
  StoredLocations,
} from '@/lib/userData/types';
import {
  createSettingsFormat,
  LABEL_DRAFTS_FORMAT,
  LOCATIONS_FORMAT,
  NOTE_DRAFTS_FORMAT,
  NOTES_FORMAT,
  PERMISSION_ANSWER_FORMAT,
  PIN_LOCK_FORMAT,
  RESUME_STATE_FORMAT,
  SAVED_RESOURCES_FORMAT,
} from '@/lib/userData/userDataFormats';

import type { CrashLog } from '../crashLog';
import { createBackups } from './backups';
import { createStoredValue, type StoredValue } from './storedValue';
import { createWriteMonitor, type WriteMonitor } from './writeMonitor';

/** Everything that the app keeps in key-value storage. */
export interface UserData {
  settings: StoredValue<Settings>;
  savedResources: StoredValue<SavedResource[]>;
  notes: StoredValue<Note[]>;
  labelDrafts: StoredValue<Draft[]>;
  noteDrafts: StoredValue<Draft[]>;
  locations: StoredValue<StoredLocations>;
  permissionAnswer: StoredValue<PermissionAnswer>;
  pinLock: StoredValue<PinFailures | null>;
  resumeState: StoredValue<ResumeState | null>;
  /** Resolves with the number of values that are not fully readable. */
  loadValues: () => Promise<number>;
  /** Resolves with false on failure. */
  deleteBackups: () => Promise<boolean>;
  getLastWriteFailure: WriteMonitor['getLastWriteFailure'];
}

export function createUserData(
  adapters: Adapters,
  crashLog: CrashLog,
): UserData {
  const { keyValueStorage, localization } = adapters;
  const settingsFormat = createSettingsFormat(
    getDefaultLanguage(localization.getLanguageCodes()),
  );
  const backups = createBackups(adapters);
  const { reportWrite, getLastWriteFailure } = createWriteMonitor(crashLog);
  const dependencies = { keyValueStorage, backups, crashLog, reportWrite };
  const storedValues = {
    settings: createStoredValue(settingsFormat, dependencies),
    savedResources: createStoredValue(SAVED_RESOURCES_FORMAT, dependencies),
    notes: createStoredValue(NOTES_FORMAT, dependencies),
    labelDrafts: createStoredValue(LABEL_DRAFTS_FORMAT, dependencies),
    noteDrafts: createStoredValue(NOTE_DRAFTS_FORMAT, dependencies),
    locations: createStoredValue(LOCATIONS_FORMAT, dependencies),
    permissionAnswer: createStoredValue(PERMISSION_ANSWER_FORMAT, dependencies),
    pinLock: createStoredValue(PIN_LOCK_FORMAT, dependencies),
    resumeState: createStoredValue(RESUME_STATE_FORMAT, dependencies),
  };

  return {
    ...storedValues,

    loadValues: async () => {
      const results = await Promise.all(
        Object.values(storedValues).map(({ loadValue }) => loadValue()),
      );
      return results.filter((isReadable) => !isReadable).length;
    },

    deleteBackups: () => reportWrite(backups.deleteBackups()),
    getLastWriteFailure,
  };
}
