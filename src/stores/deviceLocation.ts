import type { LocationPermission } from '@/adapters/locationProvider';
import { sharePendingCall } from '@/lib/async/sharePendingCall';
import { applyTimeout } from '@/lib/async/timeout';
import { resolveGpsLocation } from '@/lib/userData/currentLocation';
import type { PermissionAnswer } from '@/lib/userData/types';

import type { FixResult } from './locationState';
import type { StoreDependencies } from './storeDependencies';

export const FIX_TIMEOUT_MS = 10_000;

interface PermissionState {
  isPermissionGranted: boolean;
  isPermissionDenied: boolean;
}

/** Applies the permission rules and the fix timeout. No method rejects. */
interface DeviceLocation {
  refreshPermission: () => Promise<void>;
  /** Prompts only if `canPrompt` is true and the user has not denied the permission. */
  getFix: (options: { canPrompt: boolean }) => Promise<FixResult>;
}

function isGranted(permission: LocationPermission): boolean {
  return permission === 'precise' || permission === 'approximate';
}

export function createDeviceLocation(
  { adapters, crashLog, userData }: StoreDependencies,
  onPermissionChange: (permissionState: PermissionState) => void,
): DeviceLocation {
  const { locationProvider, zipLookup } = adapters;
  /** Holds for this session even if its write fails. */
  let sessionAnswer: PermissionAnswer = null;

  function isDenied(permission: LocationPermission): boolean {
    const answer = sessionAnswer ?? userData.permissionAnswer.getValue();
    // Android also reports an expired one-time grant as denied, so the user's
    // own answer takes precedence over the system's status.
    return !isGranted(permission) && (answer ?? permission) === 'denied';
  }

  function publishPermission(permission: LocationPermission): void {
    onPermissionChange({
      isPermissionGranted: isGranted(permission),
      isPermissionDenied: isDenied(permission),
    });
  }

  async function readPermission(): Promise<LocationPermission> {
    await userData.permissionAnswer.loadValue();
    const permission = await locationProvider.getPermission();
    publishPermission(permission);
    return permission;
  }

  const requestPermission = sharePendingCall(async () => {
    const currentPermission = await readPermission();
    if (isGranted(currentPermission) || isDenied(currentPermission)) {
      return currentPermission;
    }

    const permission = await locationProvider.requestPermission();
    if (permission !== 'undetermined') {
      sessionAnswer = isGranted(permission) ? 'granted' : 'denied';
      await userData.permissionAnswer.updateValue(() => sessionAnswer);
    }
    publishPermission(permission);
    return permission;
  });

  async function readPosition(isApproximate: boolean): Promise<FixResult> {
    if (!(await locationProvider.hasServicesEnabled())) {
      return { status: 'services_off' };
    }
    const coordinates = await locationProvider.getPosition();
    const location = resolveGpsLocation(
      { coordinates, isApproximate },
      zipLookup,
    );
    return { status: 'located', location };
  }

  return {
    refreshPermission: async () => {
      try {
        await readPermission();
      } catch (error) {
        crashLog.recordError('location_failed', error);
      }
    },

    getFix: async ({ canPrompt }) => {
      try {
        const permission = await (canPrompt
          ? requestPermission()
          : readPermission());
        if (!isGranted(permission)) {
          return { status: 'permission_denied' };
        }
        return await applyTimeout(
          readPosition(permission === 'approximate'),
          FIX_TIMEOUT_MS,
        );
      } catch (error) {
        crashLog.recordError('location_failed', error);
        return { status: 'no_fix' };
      }
    },
  };
}
