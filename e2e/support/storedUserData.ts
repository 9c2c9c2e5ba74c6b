import { subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import { NO_PIN_FAILURES } from '@/lib/privacy/pin';
import { formatZipName } from '@/lib/userData/currentLocation';
import { createSavedLocation } from '@/lib/userData/savedLocations';
import { serializeStoredValue } from '@/lib/userData/storedFormat';
import type {
  Appearance,
  Note,
  SavedLocation,
  SavedResource,
  Settings,
  StoredLocations,
} from '@/lib/userData/types';
import {
  createSettingsFormat,
  LOCATIONS_FORMAT,
  NOTES_FORMAT,
  PIN_LOCK_FORMAT,
  SAVED_RESOURCES_FORMAT,
} from '@/lib/userData/userDataFormats';

interface ResourceReference {
  resourceId: string;
  /** Required if the bundled catalog lacks `resourceId`, as for an item that is no longer listed. */
  resourceName?: LocalizedText;
}

interface LocationSeed {
  zip: string;
}

export interface UserDataSeed {
  language?: Language;
  appearance?: Appearance;
  /** Defaults to true. */
  isOnboarded?: boolean;
  /** Overrides the stored settings. By default the feed was just checked, so no automatic update runs. */
  settings?: Partial<Settings>;
  /** Becomes the active saved location. */
  zip?: string;
  inactiveLocations?: LocationSeed[];
  savedResources?: (ResourceReference & { label?: string })[];
  notes?: (ResourceReference & { text: string })[];
  /** Turns the lock on. */
  pin?: string;
}

/** Returns the storage keys and values that the app would have written. */
export function serializeUserData({
  language = 'en',
  appearance = 'system',
  isOnboarded = true,
  settings,
  zip,
  inactiveLocations = [],
  savedResources = [],
  notes = [],
  pin,
}: UserDataSeed): Record<string, string> {
  const now = new Date().toISOString();
  const settingsFormat = createSettingsFormat(language);

  const storedSettings: Settings = {
    ...settingsFormat.defaultValue,
    appearance,
    hasChosenLanguage: isOnboarded,
    onboardingDone: isOnboarded,
    // A time ahead of the page's clock would start an automatic update.
    lastSyncAttempt: subHours(now, 1).toISOString(),
    lastSyncSuccess: now,
    ...settings,
  };
  const storedLocations: StoredLocations = {
    usesDeviceLocation: false,
    savedLocations: [
      ...(zip === undefined ? [] : [createSeededLocation({ zip }, true)]),
      ...inactiveLocations.map((seed) => createSeededLocation(seed, false)),
    ],
  };
  const storedResources = savedResources.map((seed): SavedResource => ({
    id: randomUUID(),
    resourceName: getResourceName(seed),
    label: '',
    createdAt: now,
    ...seed,
  }));
  const storedNotes = notes.map((seed): Note => ({
    id: randomUUID(),
    resourceName: getResourceName(seed),
    updatedAt: now,
    ...seed,
  }));

  return {
    [settingsFormat.key]: serializeStoredValue(storedSettings),
    [LOCATIONS_FORMAT.key]: serializeStoredValue(storedLocations),
    [SAVED_RESOURCES_FORMAT.key]: serializeStoredValue(storedResources),
    [NOTES_FORMAT.key]: serializeStoredValue(storedNotes),
    ...(pin !== undefined && {
      pin,
      [PIN_LOCK_FORMAT.key]: serializeStoredValue(NO_PIN_FAILURES),
    }),
  };
}

function createSeededLocation(
  { zip }: LocationSeed,
  isActive: boolean,
): SavedLocation {
  const zipRecord = bundledZipLookup.findByZip(zip);
  if (zipRecord === null) {
    throw new Error(`zip ${zip} is not in the bundled ZIP table`);
  }
  const name = formatZipName(zipRecord);
  return {
    ...createSavedLocation(randomUUID(), { ...zipRecord, name }),
    isActive,
  };
}

function getResourceName({
  resourceId,
  resourceName,
}: ResourceReference): LocalizedText {
  const name =
    resourceName ??
    loadBundledFeed().resources.find(({ id }) => id === resourceId)?.name;
  if (name === undefined) {
    throw new Error(
      `resourceId ${resourceId} is not in the bundled catalog and has no resourceName`,
    );
  }
  return name;
}
