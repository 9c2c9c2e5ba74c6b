import type { Coordinates } from '@/lib/geo/distance';
import type { RadiusMiles } from '@/lib/geo/radius';
import type { Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** Each is also a `travelmode` value of Google Maps. */
export const TRAVEL_MODES = ['transit', 'walking', 'driving'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface Settings {
  language: Language;
  /** False until the user has tapped a language in the Language picker. */
  hasChosenLanguage: boolean;
  /** ISO 639 code for the show card and the language filter. Null follows `language`. */
  spokenLanguageCode: string | null;
  /** The `spokenLanguageCode` that was in use when the app last left each language. */
  previousSpokenLanguageCodes: Record<string, string>;
  /** The radius that each launch starts with. */
  radiusMiles: RadiusMiles;
  appearance: Appearance;
  /** Null until the user first asks for directions. */
  travelMode: TravelMode | null;
  onboardingDone: boolean;
  lastSyncAttempt: string | null;
  lastSyncSuccess: string | null;
}

/** The route to reopen. Null opens the initial route. */
export type ResumePath = '/settings' | null;

export type RouteParams = Record<string, unknown>;

/** The session state that outlasts the restart for a change of direction. The next launch deletes it. */
export interface ResumeState {
  path: ResumePath;
  /** Null unless the current location is an unsaved ZIP code. */
  zip: string | null;
  /** Present if the current location is an unsaved town. */
  town?: Origin & { name: string | null };
  radiusMiles: RadiusMiles;
  nearbyParams: RouteParams;
  /** The time of the restart, or null if the app was locked then. */
  unlockedTimeMs: number | null;
}

export interface SavedResource {
  id: string;
  resourceId: string;
  /** Keeps the item readable after the catalog drops `resourceId`. */
  resourceName: LocalizedText;
  label: string;
  createdAt: string;
}

export interface Note {
  id: string;
  resourceId: string;
  /** Keeps the note readable after the catalog drops `resourceId`. */
  resourceName: LocalizedText;
  text: string;
  updatedAt: string;
}

/** A note or label that was typed and is not saved yet. `text` is not validated. */
export type Draft = Pick<Note, 'resourceId' | 'resourceName' | 'text'>;

export interface SavedLocation extends Coordinates {
  id: string;
  name: string;
  zip: string | null;
  /** If absent or null, the ZIP table supplies it. */
  state?: string | null;
  isActive: boolean;
  createdAt: string;
}

export type NewSavedLocation = Pick<
  SavedLocation,
  'name' | 'zip' | 'state' | 'lat' | 'lon'
>;

export interface StoredLocations {
  /** Oldest first. At most one is active. */
  savedLocations: SavedLocation[];
  /** True if the last explicit choice was GPS. The active location is then the fallback. */
  usesDeviceLocation: boolean;
}

/** 'denied' while the user's denial of the location prompt holds. Format 1 also allows 'granted', which equals null. */
export type PermissionAnswer = 'granted' | 'denied' | null;
