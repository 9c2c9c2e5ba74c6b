import type { UncaughtErrorCode } from '@/adapters/errorMonitor';
import type { FileDirectory } from '@/adapters/fileDirectory';
import { describeError } from '@/lib/crashLog/describeError';

import { listFileNumbers } from './persistence/fileNumbers';

export const MAX_CRASH_LOG_ENTRY_COUNT = 30;

const ENTRY_FILE_PATTERN = /^entry-(\d+)\.txt$/;

type ErrorCode =
  | UncaughtErrorCode
  | 'catalog_cleanup_failed'
  | 'catalog_load_failed'
  | 'catalog_sync_failed'
  | 'font_load_failed'
  | 'location_failed'
  | 'render_error'
  | 'restart_failed'
  | 'screen_protection_failed'
  | 'secure_storage_failed'
  | 'storage_read_failed'
  | 'storage_write_failed';

type CountCode = 'feed_records_dropped' | 'stored_values_unreadable';

/** Holds error codes, counts and stack frames, and never an error's message. */
export interface CrashLog {
  /** Writes synchronously, so that the entry survives a fatal error. Never throws. */
  recordError: (code: ErrorCode, error: unknown) => void;
  /** Records nothing if `count` is 0. Never throws. */
  recordCount: (code: CountCode, count: number) => void;
  /** Resolves with the readable entries, newest first, or '' if there are none. */
  readText: () => Promise<string>;
  /** Returns false if an entry could not be deleted. */
  clearEntries: () => boolean;
}

function getFileName(entryNumber: number): string {
  return `entry-${entryNumber}.txt`;
}

/** Stores one file per entry, so a write needs no read and cannot damage earlier entries. */
export function createCrashLog(directory: FileDirectory): CrashLog {
  function listEntryNumbers(): number[] {
    return listFileNumbers(directory, ENTRY_FILE_PATTERN);
  }

  function deleteEntries(entryNumbers: number[]): void {
    for (const entryNumber of entryNumbers) {
      directory.deleteFile(getFileName(entryNumber));
    }
  }

  function writeEntry(summary: string, error?: unknown): void {
    try {
      const entryNumbers = listEntryNumbers();
      const heading = `${new Date().toISOString()} ${summary}`;
      deleteEntries(entryNumbers.slice(MAX_CRASH_LOG_ENTRY_COUNT - 1));
      directory.writeText(
        getFileName((entryNumbers[0] ?? 0) + 1),
        [heading, ...describeError(error)].join('\n  '),
      );
    } catch {
      // A failure of the crash log has nowhere to be recorded.
    }
  }

  return {
    recordError: writeEntry,

    recordCount: (code, count) => {
      if (count > 0) {
        writeEntry(`${code} count=${count}`);
      }
    },

    readText: async () => {
      try {
        const entries = await Promise.all(
          listEntryNumbers().map((entryNumber) =>
            directory.readText(getFileName(entryNumber)).catch(() => ''),
          ),
        );
        return entries.filter((entry) => entry !== '').join('\n');
      } catch {
        return '';
      }
    },

    clearEntries: () => {
      try {
        deleteEntries(listEntryNumbers());
        return true;
      } catch {
        return false;
      }
    },
  };
}
