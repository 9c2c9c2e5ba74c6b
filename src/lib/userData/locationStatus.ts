import type { CurrentLocation } from './currentLocation';

const FIX_REFRESH_INTERVAL_MS = 15 * 60 * 1000;

export type LocateFailure = 'permission_denied' | 'services_off' | 'no_fix';

/** An automatic request is made at launch and on return to the foreground. It never prompts. */
export type FixTrigger = 'tap' | 'automatic';

/** A status with no pending GPS request. A null `location` means the whole country. */
export type SettledStatus =
  /** Nothing is selected, and the stored choice is not restored yet. */
  | { kind: 'initial'; location: null }
  /** The user chose a ZIP code, a town, a saved location or none. */
  | { kind: 'manual'; location: CurrentLocation | null }
  /** A tap on "Use my location" failed, so the choice is still manual. */
  | {
      kind: 'switch_failed';
      location: CurrentLocation | null;
      failure: LocateFailure;
    }
  | { kind: 'gps_located'; location: CurrentLocation; attemptTimeMs: number }
  /** GPS is the user's choice, and `location` is the fallback until a request succeeds. */
  | {
      kind: 'gps_failed';
      location: CurrentLocation | null;
      failure: LocateFailure;
      attemptTimeMs: number;
    };

/** `previous` stays in use until the request settles. */
export interface LocatingStatus {
  kind: 'locating';
  requestId: string;
  trigger: FixTrigger;
  previous: SettledStatus;
}

export type LocationStatus = SettledStatus | LocatingStatus;

export const INITIAL_LOCATION_STATUS: LocationStatus = {
  kind: 'initial',
  location: null,
};

export function getCurrentLocation(
  status: LocationStatus,
): CurrentLocation | null {
  return status.kind === 'locating'
    ? status.previous.location
    : status.location;
}

export function getLocateFailure(status: LocationStatus): LocateFailure | null {
  return 'failure' in status ? status.failure : null;
}

/** Tells a missing fix that a saved location replaces from one that leaves the user to enter a ZIP code. */
export function describeFailure(
  failure: LocateFailure,
  location: CurrentLocation | null,
): LocateFailure | 'used_saved_location' {
  return failure === 'no_fix' && location?.source === 'saved'
    ? 'used_saved_location'
    : failure;
}

export function isRequestPending(
  status: LocationStatus,
  requestId: string,
): status is LocatingStatus {
  return status.kind === 'locating' && status.requestId === requestId;
}

/** Returns true if GPS is the user's choice, and the last attempt is stale or a system setting prevented it. */
export function isFixDue(status: LocationStatus, nowMs: number): boolean {
  if (status.kind !== 'gps_located' && status.kind !== 'gps_failed') {
    return false;
  }
  if (status.kind === 'gps_failed' && status.failure !== 'no_fix') {
    return true;
  }
  // The difference is negative after the device clock is set back.
  return Math.abs(nowMs - status.attemptTimeMs) > FIX_REFRESH_INTERVAL_MS;
}
