import type { CrashLog } from '../crashLog';

export class ValueTooLargeError extends Error {
  override name = 'ValueTooLargeError';
}

type WriteFailure = 'storage_failed' | 'value_too_large';

export interface WriteMonitor {
  /** Resolves with false, and logs the error, if `write` rejects. */
  reportWrite: (write: Promise<void>) => Promise<boolean>;
  /** Returns the cause of the most recent failed write. */
  getLastWriteFailure: () => WriteFailure;
}

export function createWriteMonitor(crashLog: CrashLog): WriteMonitor {
  let lastWriteFailure: WriteFailure = 'storage_failed';

  return {
    reportWrite: async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        crashLog.recordError('storage_write_failed', error);
        lastWriteFailure =
          error instanceof ValueTooLargeError
            ? 'value_too_large'
            : 'storage_failed';
        return false;
      }
    },
    getLastWriteFailure: () => lastWriteFailure,
  };
}
