import { z } from 'zod';

import {
  latitudeSchema,
  localizedTextSchema,
  longitudeSchema,
  timestampSchema,
} from '@/lib/catalog/fieldSchemas';
import { DEFAULT_RADIUS_MILES, RADIUS_OPTIONS_MILES } from '@/lib/geo/radius';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import { NO_PIN_FAILURES, type PinFailures } from '@/lib/privacy/pin';

import type { ReadField, StoredFormat } from './storedFormat';
import {
  APPEARANCES,
  type Draft,
  type Note,
  type PermissionAnswer,
  type ResumeState,
  type SavedLocation,
  type SavedResource,
  type Settings,
  type StoredLocations,
  TRAVEL_MODES,
} from './types';

const objectSchema = z.record(z.string(), z.unknown());
const listSchema = z.array(z.unknown());

const settingsChangesSchema: z.ZodType<Partial<Settings>> = z
  .object({
    language: z.enum(LANGUAGES),
    hasChosenLanguage: z.boolean(),
    spokenLanguageCode: z.string().nullable(),
    previousSpokenLanguageCodes: z.record(z.string(), z.string()),
    radiusMiles: z.literal(RADIUS_OPTIONS_MILES),
    appearance: z.enum(APPEARANCES),
    travelMode: z.enum(TRAVEL_MODES).nullable(),
    onboardingDone: z.boolean(),
    lastSyncAttempt: timestampSchema.nullable(),
    lastSyncSuccess: timestampSchema.nullable(),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial();

const savedResourceSchema: z.ZodType<SavedResource> = z.object({
  id: z.string(),
  resourceId: z.string(),
  resourceName: localizedTextSchema,
  label: z.string(),
  createdAt: timestampSchema,
});

const noteSchema: z.ZodType<Note> = z.object({
  id: z.string(),
  resourceId: z.string(),
  resourceName: localizedTextSchema,
  text: z.string(),
  updatedAt: timestampSchema,
});

const draftSchema: z.ZodType<Draft> = z.object({
  resourceId: z.string(),
  resourceName: localizedTextSchema,
  text: z.string(),
});

const savedLocationSchema: z.ZodType<SavedLocation> = z.object({
  id: z.string(),
  name: z.string(),
  zip: z.string().nullable(),
  state: z.string().nullish(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  isActive: z.boolean(),
  createdAt: timestampSchema,
});

const resumeStateSchema: z.ZodType<ResumeState> = z.object({
  path: z.literal('/settings').nullable(),
  zip: z.string().nullable(),
  town: z
    .object({
      name: z.string().nullable(),
      state: z.string().nullable(),
      lat: latitudeSchema,
      lon: longitudeSchema,
    })
    .optional(),
  radiusMiles: z.literal(RADIUS_OPTIONS_MILES),
  nearbyParams: objectSchema.default({}),
  unlockedTimeMs: z.number().nullable().default(null),
});

const pinFailuresSchema: z.ZodType<PinFailures> = z.object({
  failureCount: z.int().nonnegative(),
  lastFailureTimeMs: z.number(),
});

function readItems<Item>(
  itemSchema: z.ZodType<Item>,
  data: unknown,
  readField: ReadField,
): Item[] {
  return readField(listSchema, data, [])
    .map((item) => readField<Item | null>(itemSchema, item, null))
    .filter((item) => item !== null);
}

export function createSettingsFormat(
  defaultLanguage: Language,
): StoredFormat<Settings> {
  const defaultValue: Settings = {
    language: defaultLanguage,
    hasChosenLanguage: false,
    spokenLanguageCode: null,
    previousSpokenLanguageCodes: {},
    radiusMiles: DEFAULT_RADIUS_MILES,
    appearance: 'system',
    travelMode: null,
    onboardingDone: false,
    lastSyncAttempt: null,
    lastSyncSuccess: null,
  };
  return {
    key: 'settings',
    defaultValue,
    readData: (data, readField) =>
      Object.entries(readField(objectSchema, data, {})).reduce(
        (settings, [name, value]) => ({
          ...settings,
          ...readField(settingsChangesSchema, { [name]: value }, {}),
        }),
        defaultValue,
      ),
  };
}

export const SAVED_RESOURCES_FORMAT: StoredFormat<SavedResource[]> = {
  key: 'savedResources',
  defaultValue: [],
  readData: (data, readField) =>
    readItems(savedResourceSchema, data, readField),
};

export const NOTES_FORMAT: StoredFormat<Note[]> = {
  key: 'notes',
  defaultValue: [],
  readData: (data, readField) => readItems(noteSchema, data, readField),
};

export const NOTE_DRAFTS_FORMAT: StoredFormat<Draft[]> = {
  key: 'noteDrafts',
  defaultValue: [],
  readData: (data, readField) => readItems(draftSchema, data, readField),
};

export const LABEL_DRAFTS_FORMAT: StoredFormat<Draft[]> = {
  ...NOTE_DRAFTS_FORMAT,
  key: 'labelDrafts',
};

export const LOCATIONS_FORMAT: StoredFormat<StoredLocations> = {
  key: 'locations',
  defaultValue: { savedLocations: [], usesDeviceLocation: false },
  readData: (data, readField) => {
    const { savedLocations, usesDeviceLocation } = readField(
      objectSchema,
      data,
      {},
    );
    return {
      savedLocations: readItems(savedLocationSchema, savedLocations, readField),
      usesDeviceLocation: readField(z.boolean(), usesDeviceLocation, false),
    };
  },
};

export const PERMISSION_ANSWER_FORMAT: StoredFormat<PermissionAnswer> = {
  key: 'locationPermissionAnswer',
  defaultValue: null,
  readData: (data, readField) =>
    readField(z.enum(['granted', 'denied']).nullable(), data, null),
};

/** Null while the PIN lock is off. */
export const PIN_LOCK_FORMAT: StoredFormat<PinFailures | null> = {
  key: 'pinLock',
  defaultValue: null,
  readData: (data, readField) =>
    readField(pinFailuresSchema.nullable(), data, NO_PIN_FAILURES),
};

export const RESUME_STATE_FORMAT: StoredFormat<ResumeState | null> = {
  key: 'resumeState',
  defaultValue: null,
  readData: (data, readField) =>
    readField(resumeStateSchema.nullable(), data, null),
};
