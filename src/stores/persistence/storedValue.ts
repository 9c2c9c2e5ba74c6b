import pLimit from 'p-limit';

import type { KeyValueStorage } from '@/adapters/keyValueStorage';
import {
  parseStoredValue,
  serializeStoredValue,
  type StoredFormat,
  type StoredValueStatus,
} from '@/lib/userData/storedFormat';

import type { CrashLog } from '../crashLog';
import type { Backups } from './backups';
import { ValueTooLargeError, type WriteMonitor } from './writeMonitor';

/** Android writes a value that exceeds its 2 MiB cursor window, but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

/**
 * The value under one storage key. Operations run in call order and never
 * reject. A change reaches memory only after its write has succeeded.
 */
export interface StoredValue<Value> {
  /** Returns the default value until a read succeeds. */
  getValue: () => Value;
  subscribe: (listener: (value: Value) => void) => void;
  /** Resolves with false if any part of the stored value is unreadable. */
  loadValue: () => Promise<boolean>;
  /**
   * Applies `getNextValue` to the loaded value, and removes the items that hold one of
   * `erasedStrings` from the key's backups. Resolves with false if a write fails.
   */
  updateValue: (
    getNextValue: (value: Value) => Value,
    erasedStrings?: string[],
  ) => Promise<boolean>;
  /** Deletes the key, readable or not. Resolves with false on failure. */
  deleteValue: () => Promise<boolean>;
}

interface StoredValueDependencies {
  keyValueStorage: KeyValueStorage;
  backups: Backups;
  crashLog: CrashLog;
  reportWrite: WriteMonitor['reportWrite'];
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Allows a value that is already too large, as one can be on iOS, to shrink. */
function assertValueSize(text: string, previousText: string): void {
  const byteCount = countBytes(text);
  if (byteCount > MAX_VALUE_BYTES && byteCount > countBytes(previousText)) {
    throw new ValueTooLargeError(
      `Value size ${byteCount} exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`,
    );
  }
}

export function createStoredValue<Value>(
  format: StoredFormat<Value>,
  { keyValueStorage, backups, crashLog, reportWrite }: StoredValueDependencies,
): StoredValue<Value> {
  const enqueueTask = pLimit(1);
  const listeners: ((value: Value) => void)[] = [];
  let value = format.defaultValue;
  /** Null until a read succeeds. */
  let status: StoredValueStatus | null = null;
  /** The text that must be backed up before the key is overwritten. */
  let unreadableText: string | null = null;
  let initialLoad: Promise<boolean> | null = null;

  function publishValue(nextValue: Value): void {
    value = nextValue;
    listeners.forEach((listener) => listener(nextValue));
  }

  async function readValueIfUnread(): Promise<void> {
    if (status === null) {
      const text = await keyValueStorage.getItem(format.key);
      const result = parseStoredValue(text, format);
      status = result.status;
      unreadableText = status === 'valid' ? null : text;
      publishValue(result.value);
    }
  }

  /** Rejects without overwriting the key if it cannot be read, or its unreadable text cannot be backed up. */
  async function writeValue(
    getNextValue: (value: Value) => Value,
    erasedStrings?: string[],
  ): Promise<void> {
    await readValueIfUnread();
    const nextValue = getNextValue(value);
    const text = serializeStoredValue(value);
    const nextText = serializeStoredValue(nextValue);

    if (unreadableText !== null) {
      await backups.addBackup(format.key, unreadableText);
      unreadableText = null;
    }
    if (erasedStrings) {
      await backups.redactBackups(format.key, erasedStrings);
    }
    if (status === 'valid' && nextText === text) {
      return;
    }

    assertValueSize(nextText, text);
    await keyValueStorage.setItem(format.key, nextText);
    status = 'valid';
    publishValue(nextValue);
  }

  async function loadValue(): Promise<boolean> {
    try {
      await readValueIfUnread();
      const isValid = status === 'valid';
      // A newer format stays under its key until the user changes the value,
      // so that the app version that wrote it can still find it.
      if (status === 'corrupt') {
        await reportWrite(writeValue((readableValue) => readableValue));
      }
      return isValid;
    } catch (error) {
      crashLog.recordError('storage_read_failed', error);
      return false;
    }
  }

  async function deleteValue(): Promise<void> {
    await keyValueStorage.removeItem(format.key);
    status = 'valid';
    unreadableText = null;
    publishValue(format.defaultValue);
  }

  function loadValueOnce(): Promise<boolean> {
    initialLoad ??= enqueueTask(loadValue);
    return initialLoad;
  }

  return {
    getValue: () => value,
    subscribe: (listener) => {
      listeners.push(listener);
    },
    loadValue: loadValueOnce,
    updateValue: (getNextValue, erasedStrings) => {
      void loadValueOnce();
      return enqueueTask(() =>
        reportWrite(writeValue(getNextValue, erasedStrings)),
      );
    },
    deleteValue: () => enqueueTask(() => reportWrite(deleteValue())),
  };
}
