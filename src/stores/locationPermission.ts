import pLimit from 'p-limit';

import type { LocationStoreAccess, PermissionStatus } from './locationState';
import type { StoreDependencies } from './storeDependencies';

/** Each method stores its result in `permission`, and rejects if the location provider does. */
interface PermissionActions {
  readPermission: () => Promise<PermissionStatus>;
  /** Prompts unless the permission is granted or denied, or location is off. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Lets the next request prompt again. */
  clearDenial: () => Promise<void>;
}

export function createPermissionActions(
  {
    adapters: { locationProvider },
    userData: { permissionAnswer },
  }: StoreDependencies,
  { get, set }: LocationStoreAccess,
): PermissionActions {
  // Closing the prompt triggers a read, which must wait for the answer to be recorded.
  const enqueue = pLimit(1);

  async function resolvePermission(): Promise<PermissionStatus> {
    const permission = await locationProvider.getPermission();
    if (permission !== 'denied') {
      return permission;
    }
    // The store holds a denial whose write failed.
    if ([permissionAnswer.getValue(), get().permission].includes('denied')) {
      return 'denied';
    }
    // iOS reports every app as denied while Location Services is off.
    return (await locationProvider.hasServicesEnabled())
      ? 'revoked'
      : 'undetermined';
  }

  async function recordPermission(
    permission: PermissionStatus,
  ): Promise<PermissionStatus> {
    set({ permission });
    if (permission === 'denied') {
      await permissionAnswer.updateValue(() => 'denied');
    } else if (permissionAnswer.getValue() === 'denied') {
      await permissionAnswer.deleteValue();
    }
    return permission;
  }

  async function readPermission(): Promise<PermissionStatus> {
    await permissionAnswer.loadValue();
    return recordPermission(await resolvePermission());
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await readPermission();
    const canPrompt = permission === 'undetermined' || permission === 'revoked';
    return canPrompt && (await locationProvider.hasServicesEnabled())
      ? recordPermission(await locationProvider.requestPermission())
      : permission;
  }

  async function clearDenial(): Promise<void> {
    if (get().permission === 'denied') {
      await recordPermission('revoked');
    }
  }

  return {
    readPermission: () => enqueue(readPermission),
    requestPermission: () => enqueue(requestPermission),
    clearDenial: () => enqueue(clearDenial),
  };
}
