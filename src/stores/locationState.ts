import type { RadiusMiles } from '@/lib/geo/radius';
import type { ZipRecord } from '@/lib/geo/types';
import type { CurrentLocation } from '@/lib/userData/currentLocation';
import type { NewSavedLocation, SavedLocation } from '@/lib/userData/types';

export type LocateResult =
  | 'located'
  | 'permission_denied'
  | 'services_off'
  /** No fix arrived in time, and the active saved location is in use. */
  | 'used_saved_location'
  /** No fix arrived in time, and no saved location is active. */
  | 'no_fix'
  /** The user chose another location before the fix arrived. */
  | 'superseded';

/** An action that resolves with a boolean resolves with false if its write fails. */
export interface LocationState {
  currentLocation: CurrentLocation | null;
  savedLocations: SavedLocation[];
  /** Starts at `settings.radiusMiles` and follows changes to it. */
  radiusMiles: RadiusMiles;
  isLocating: boolean;
  isPermissionGranted: boolean;
  /** True after a denial, until the user grants the permission in the system settings. */
  isPermissionDenied: boolean;
  /** The result of the fix taken at launch when the last choice was GPS. */
  launchLocateResult: LocateResult | null;
  setRadius: (radiusMiles: RadiusMiles) => void;
  /** Call only from a tap: this is the one action that can prompt for the permission. */
  selectDeviceLocation: () => Promise<LocateResult>;
  /** Sets `currentLocation` at once. With no saved location yet, also saves it as "City, ST". */
  selectZip: (zipRecord: ZipRecord) => Promise<boolean>;
  selectSavedLocation: (savedLocationId: string) => Promise<boolean>;
  /** Chooses no location, for a view of the whole country. */
  clearCurrentLocation: () => Promise<boolean>;
  /** Saves the location and selects it. */
  addSavedLocation: (location: NewSavedLocation) => Promise<boolean>;
  renameSavedLocation: (
    savedLocationId: string,
    name: string,
  ) => Promise<boolean>;
  deleteSavedLocation: (savedLocationId: string) => Promise<boolean>;
  /** Undoes `deleteSavedLocation`. */
  restoreSavedLocation: (savedLocation: SavedLocation) => Promise<boolean>;
  /** Rereads the permission. Never prompts. */
  refreshPermission: () => Promise<void>;
  /** Restores the stored choice at launch, unless the user has already made another. Never prompts. */
  restoreLastChoice: () => Promise<void>;
  /** Repeats a launch fix that a system setting prevented, unless the user has made another choice. Never prompts. */
  retryLaunchFix: () => Promise<void>;
}
