import type { CurrentLocation } from './currentLocation';
import {
  type FixTrigger,
  getCurrentLocation,
  isRequestPending,
  type LocateFailure,
  type LocatingStatus,
  type LocationStatus,
  type SettledStatus,
} from './locationStatus';

interface FixFailedEvent {
  type: 'fix_failed';
  requestId: string;
  timeMs: number;
  failure: LocateFailure;
  activeSavedLocation: CurrentLocation | null;
}

export type LocationEvent =
  | { type: 'location_selected'; location: CurrentLocation | null }
  | { type: 'fix_requested'; requestId: string; trigger: FixTrigger }
  | {
      type: 'fix_received';
      requestId: string;
      timeMs: number;
      location: CurrentLocation;
    }
  | FixFailedEvent
  | { type: 'tap_request_canceled' }
  | { type: 'switch_failure_dismissed' }
  | { type: 'saved_location_renamed'; savedLocationId: string; name: string }
  | { type: 'saved_location_deleted'; savedLocationId: string }
  | {
      type: 'saved_location_restored';
      activeSavedLocation: CurrentLocation | null;
    };

function applyFailure(
  { trigger, previous }: LocatingStatus,
  { failure, activeSavedLocation, timeMs }: FixFailedEvent,
): SettledStatus {
  const isAutomatic = trigger === 'automatic';
  const fallback =
    isAutomatic || failure === 'no_fix' ? activeSavedLocation : null;
  const location = fallback ?? previous.location;
  const isGpsChosen =
    isAutomatic ||
    previous.kind === 'gps_located' ||
    previous.kind === 'gps_failed';

  return isGpsChosen
    ? { kind: 'gps_failed', location, failure, attemptTimeMs: timeMs }
    : { kind: 'switch_failed', location, failure };
}

function replaceSettledLocation(
  status: SettledStatus,
  location: CurrentLocation | null,
): SettledStatus {
  return status.kind === 'initial' || status.kind === 'gps_located'
    ? status
    : { ...status, location };
}

/** Changes a manual or fallback location, and keeps any failure or pending request. */
function replaceLocation(
  status: LocationStatus,
  location: CurrentLocation | null,
): LocationStatus {
  return status.kind === 'locating'
    ? { ...status, previous: replaceSettledLocation(status.previous, location) }
    : replaceSettledLocation(status, location);
}

/** Returns `status` itself if `event` does not apply, as for the result of a superseded request. */
export function reduceLocationStatus(
  status: LocationStatus,
  event: LocationEvent,
): LocationStatus {
  const location = getCurrentLocation(status);

  switch (event.type) {
    case 'location_selected':
      return { kind: 'manual', location: event.location };
    case 'fix_requested':
      return {
        kind: 'locating',
        requestId: event.requestId,
        trigger: event.trigger,
        previous: status.kind === 'locating' ? status.previous : status,
      };
    case 'fix_received':
      return isRequestPending(status, event.requestId)
        ? {
            kind: 'gps_located',
            location: event.location,
            attemptTimeMs: event.timeMs,
          }
        : status;
    case 'fix_failed':
      return isRequestPending(status, event.requestId)
        ? applyFailure(status, event)
        : status;
    case 'tap_request_canceled':
      return status.kind === 'locating' && status.trigger === 'tap'
        ? status.previous
        : status;
    case 'switch_failure_dismissed':
      return status.kind === 'switch_failed'
        ? { kind: 'manual', location }
        : status;
    case 'saved_location_renamed':
      return location?.savedLocationId === event.savedLocationId
        ? replaceLocation(status, { ...location, name: event.name })
        : status;
    case 'saved_location_deleted':
      return location?.savedLocationId === event.savedLocationId
        ? replaceLocation(status, null)
        : status;
    case 'saved_location_restored':
      return location === null
        ? replaceLocation(status, event.activeSavedLocation)
        : status;
  }
}
