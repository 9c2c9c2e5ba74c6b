import type { StoreApi } from 'zustand/vanilla';

import type { LocationPermission } from '@/adapters/locationProvider';
import type { RadiusMiles } from '@/lib/geo/radius';
import type { CurrentLocation } from '@/lib/userData/currentLocation';
import type { LocationEvent } from '@/lib/userData/locationReducer';
import type {
  LocateFailure,
  LocationStatus,
} from '@/lib/userData/locationStatus';
import type {
  NewSavedLocation,
  ResumeState,
  SavedLocation,
} from '@/lib/userData/types';

/**
 * 'denied' is the user's answer to the prompt, which then stays off. 'revoked'
 * is any other refusal by the system, such as an expired one-time grant: a tap
 * may prompt.
 */
export type PermissionStatus = LocationPermission | 'revoked';

export function isPermissionGranted(permission: PermissionStatus): boolean {
  return permission === 'precise' || permission === 'approximate';
}

export type FixResult =
  { status: 'located'; location: CurrentLocation } | { status: LocateFailure };

export type LocateResult =
  | FixResult['status']
  /** Replaces 'no_fix' if a saved location is active. That location is then in use. */
  | 'used_saved_location'
  /** The user canceled, or chose another location, before the fix arrived. */
  | 'superseded';

export interface DeviceLocationActions {
  /** Requests a fix without selecting it. Can prompt for the permission, so call only from a tap. */
  requestFix: () => Promise<FixResult>;
  /** Requests a fix and selects it. Can prompt for the permission, so call only from a tap. */
  selectDeviceLocation: () => Promise<LocateResult>;
  /** Supersedes a pending `selectDeviceLocation`. A pending `refreshFix` continues. */
  cancelDeviceSelection: () => void;
  dismissSwitchFailure: () => void;
  /** Requests a fix and selects it. Never prompts. */
  refreshFix: () => Promise<LocateResult>;
  refreshFixIfDue: () => Promise<void>;
  /** Rereads the permission, and dismisses a failure that the user may have corrected. Never prompts. */
  refreshPermission: () => Promise<void>;
  /** Afterward, a tap may prompt again. Rejects if the settings do not open. */
  openSystemSettings: () => Promise<void>;
}

/** An action that resolves with a boolean resolves with false if its write fails. */
export interface LocationState extends DeviceLocationActions {
  status: LocationStatus;
  /** Derived from `status`. */
  currentLocation: CurrentLocation | null;
  permission: PermissionStatus;
  savedLocations: SavedLocation[];
  /** Starts at `settings.radiusMiles` and follows changes to it. */
  radiusMiles: RadiusMiles;
  setRadius: (radiusMiles: RadiusMiles) => void;
  /** Selects a typed ZIP code or town without storing it, or else the saved location that already has it. */
  selectLocation: (location: CurrentLocation) => Promise<boolean>;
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

export interface LocationStoreAccess {
  get: StoreApi<LocationState>['getState'];
  set: StoreApi<LocationState>['setState'];
  /** The only writer of `status` and `currentLocation`. */
  dispatch: (event: LocationEvent) => void;
}
