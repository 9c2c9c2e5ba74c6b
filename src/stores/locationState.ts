import type { RadiusMiles } from '@/lib/geo/radius';
import type { ZipRecord } from '@/lib/geo/types';
import type { CurrentLocation } from '@/lib/userData/currentLocation';
import type {
  NewSavedLocation,
  ResumeState,
  SavedLocation,
} from '@/lib/userData/types';

export type LocateFailure = 'permission_denied' | 'services_off' | 'no_fix';

export type FixResult =
  { status: 'located'; location: CurrentLocation } | { status: LocateFailure };

export type LocateResult =
  | FixResult['status']
  /** Replaces 'no_fix' if a saved location is active. That location is then in use. */
  | 'used_saved_location'
  /** The user canceled, or chose another location, before the fix arrived. */
  | 'superseded';

export interface DeviceLocationActions {
  /** Takes a fix without selecting it. Can prompt for the permission, so call only from a tap. */
  requestFix: () => Promise<FixResult>;
  /** Takes a fix and selects it. Can prompt for the permission, so call only from a tap. */
  selectDeviceLocation: () => Promise<LocateResult>;
  /** Supersedes a pending `selectDeviceLocation`. An automatic fix continues. */
  cancelDeviceSelection: () => void;
  /** Rereads the permission. Never prompts. */
  refreshPermission: () => Promise<void>;
  /** While GPS is the user's choice, repeats a fix that is stale or that a system setting prevented. Never prompts. */
  refreshFixIfDue: () => Promise<void>;
}

/** An action that resolves with a boolean resolves with false if its write fails. */
export interface LocationState extends DeviceLocationActions {
  currentLocation: CurrentLocation | null;
  savedLocations: SavedLocation[];
  /** Starts at `settings.radiusMiles` and follows changes to it. */
  radiusMiles: RadiusMiles;
  isLocating: boolean;
  isPermissionGranted: boolean;
  /** True after a denial, until the user grants the permission in the system settings. */
  isPermissionDenied: boolean;
  /** The result of the automatic fix, taken at launch or on return to the foreground while GPS is the user's choice. */
  launchLocateResult: LocateResult | null;
  setRadius: (radiusMiles: RadiusMiles) => void;
  /**
   * Sets `currentLocation` at once, to the saved location with that ZIP code if
   * one exists. With no saved location yet, also saves it as "City, ST".
   */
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
  /** Restores `resumeState`, or else the stored choice, unless the user has already made another. Never prompts. */
  restoreLastChoice: (resumeState: ResumeState | null) => Promise<void>;
}
