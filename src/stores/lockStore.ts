import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getRemainingDelayMs,
  isValidPin,
  NO_PIN_FAILURES,
  type PinFailures,
} from '@/lib/privacy/pin';

import type { StoreDependencies } from './storeDependencies';

const PIN_KEY = 'pin';

/** The first screen, with its 911 button, waits for the read. */
const PIN_READ_TIMEOUT_MS = 5000;

/**
 * The lock is on while `userData.pinLock` has a value. Secure storage holds only
 * the PIN, because on iOS it can hold one from an earlier install.
 */
export interface LockState {
  isLockEnabled: boolean;
  isLocked: boolean;
  /** True if the lock is off because the PIN could not be read, until the user has seen that. */
  hasLockFailed: boolean;
  pinFailures: PinFailures;
  /** Reads the PIN, and does not lock. Requires loaded user data. */
  loadLock: () => Promise<void>;
  /** Has no effect unless `isLockEnabled`. */
  lockApp: () => void;
  /** Returns false for a wrong PIN, and for any PIN during a retry delay. */
  unlockApp: (pin: string) => boolean;
  /** Resolves with false, and leaves the lock off, if a write fails. */
  enableLock: (pin: string) => Promise<boolean>;
  /** Resolves with false, and leaves the lock on, if the write fails. */
  disableLock: () => Promise<boolean>;
  /** Starts the deletion of any PIN from secure storage, unless the lock is on. */
  deleteUnusedPin: () => void;
  dismissLockFailure: () => void;
}

export function createLockStore({
  adapters: { secureStorage },
  crashLog,
  userData,
}: StoreDependencies): StoreApi<LockState> {
  let expectedPin: string | null = null;

  function recordError(error: unknown): void {
    crashLog.recordError('secure_storage_failed', error);
  }

  return createStore<LockState>((set, get) => {
    function updatePinFailures(pinFailures: PinFailures): Promise<boolean> {
      set({ pinFailures });
      return userData.pinLock.updateValue(() => pinFailures);
    }

    return {
      isLockEnabled: false,
      isLocked: false,
      hasLockFailed: false,
      pinFailures: NO_PIN_FAILURES,

      loadLock: async () => {
        const pinFailures = userData.pinLock.getValue();
        if (pinFailures === null) {
          return;
        }

        try {
          expectedPin = await pTimeout(secureStorage.getItem(PIN_KEY), {
            milliseconds: PIN_READ_TIMEOUT_MS,
          });
          // Android returns null for a value that it can never decrypt again.
          if (!isValidPin(expectedPin)) {
            await userData.pinLock.deleteValue();
          }
        } catch (error) {
          // `pinLock` stays, so the next launch reads again.
          recordError(error);
        }
        const isLockEnabled = isValidPin(expectedPin);
        set({ isLockEnabled, hasLockFailed: !isLockEnabled, pinFailures });
      },

      lockApp: () => set({ isLocked: get().isLockEnabled }),

      unlockApp: (pin) => {
        const { pinFailures } = get();
        if (getRemainingDelayMs(pinFailures, Date.now()) > 0) {
          return false;
        }
        if (pin !== expectedPin) {
          void updatePinFailures({
            failureCount: pinFailures.failureCount + 1,
            lastFailureTimeMs: Date.now(),
          });
          return false;
        }

        void updatePinFailures(NO_PIN_FAILURES);
        set({ isLocked: false });
        return true;
      },

      enableLock: async (pin) => {
        try {
          await secureStorage.setItem(PIN_KEY, pin);
        } catch (error) {
          recordError(error);
          return false;
        }

        expectedPin = pin;
        const isLockEnabled = await updatePinFailures(NO_PIN_FAILURES);
        set({ isLockEnabled });
        return isLockEnabled;
      },

      disableLock: async () => {
        const isDeleted = await userData.pinLock.deleteValue();
        if (isDeleted) {
          expectedPin = null;
          set({
            isLockEnabled: false,
            isLocked: false,
            pinFailures: NO_PIN_FAILURES,
          });
          get().deleteUnusedPin();
        }
        return isDeleted;
      },

      deleteUnusedPin: () => {
        if (userData.pinLock.getValue() === null) {
          secureStorage.removeItem(PIN_KEY).catch(recordError);
        }
      },

      dismissLockFailure: () => set({ hasLockFailed: false }),
    };
  });
}
