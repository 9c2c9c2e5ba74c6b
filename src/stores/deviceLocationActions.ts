import pTimeout from 'p-timeout';

import {
  resolveActiveLocation,
  resolveGpsLocation,
} from '@/lib/userData/currentLocation';
import {
  describeFailure,
  type FixTrigger,
  isFixDue,
  isRequestPending,
} from '@/lib/userData/locationStatus';

import { createPermissionActions } from './locationPermission';
import {
  type DeviceLocationActions,
  type FixResult,
  isPermissionGranted,
  type LocateResult,
  type LocationStoreAccess,
} from './locationState';
import type { StoreDependencies } from './storeDependencies';

export const FIX_TIMEOUT_MS = 10_000;

/** Creates the location store's actions that use GPS. */
export function createDeviceLocationActions(
  dependencies: StoreDependencies,
  storeAccess: LocationStoreAccess,
): DeviceLocationActions {
  const { adapters, crashLog, userData } = dependencies;
  const { createUuid, externalApps, locationProvider, zipLookup } = adapters;
  const { get, dispatch } = storeAccess;
  const { readPermission, requestPermission, clearDenial } =
    createPermissionActions(dependencies, storeAccess);

  async function requestFix(trigger: FixTrigger): Promise<FixResult> {
    try {
      const permission = await (trigger === 'tap'
        ? requestPermission()
        : readPermission());
      if (
        permission !== 'denied' &&
        !(await locationProvider.hasServicesEnabled())
      ) {
        return { status: 'services_off' };
      }
      if (!isPermissionGranted(permission)) {
        return { status: 'permission_denied' };
      }

      const coordinates = await pTimeout(locationProvider.getPosition(), {
        milliseconds: FIX_TIMEOUT_MS,
      });
      const fix = { coordinates, isApproximate: permission === 'approximate' };
      return {
        status: 'located',
        location: resolveGpsLocation(fix, zipLookup),
      };
    } catch (error) {
      crashLog.recordError('location_failed', error);
      return { status: 'no_fix' };
    }
  }

  async function locateDevice(trigger: FixTrigger): Promise<LocateResult> {
    const requestId = createUuid();
    dispatch({ type: 'fix_requested', requestId, trigger });
    const fix = await requestFix(trigger);
    if (!isRequestPending(get().status, requestId)) {
      return 'superseded';
    }

    const timeMs = Date.now();
    if (fix.status !== 'located') {
      dispatch({
        type: 'fix_failed',
        requestId,
        timeMs,
        failure: fix.status,
        activeSavedLocation: resolveActiveLocation(
          get().savedLocations,
          zipLookup,
        ),
      });
      return describeFailure(fix.status, get().currentLocation);
    }

    dispatch({
      type: 'fix_received',
      requestId,
      timeMs,
      location: fix.location,
    });
    await userData.locations.updateValue((locations) => ({
      ...locations,
      usesDeviceLocation: true,
    }));
    return 'located';
  }

  return {
    requestFix: () => requestFix('tap'),
    selectDeviceLocation: () => locateDevice('tap'),
    refreshFix: () => locateDevice('automatic'),
    cancelDeviceSelection: () => dispatch({ type: 'tap_request_canceled' }),
    dismissSwitchFailure: () => dispatch({ type: 'switch_failure_dismissed' }),

    refreshFixIfDue: async () => {
      if (isFixDue(get().status, Date.now())) {
        await get().refreshFix();
      }
    },

    refreshPermission: async () => {
      try {
        if ((await readPermission()) !== 'denied') {
          get().dismissSwitchFailure();
        }
      } catch (error) {
        crashLog.recordError('location_failed', error);
      }
    },

    openSystemSettings: async () => {
      await externalApps.openSystemSettings();
      // Android reports "Ask every time" as denied, so only a prompt can detect that choice.
      await clearDenial();
    },
  };
}
