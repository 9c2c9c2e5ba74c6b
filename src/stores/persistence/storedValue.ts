import type { Adapters } from '@/adapters/adapters';
import { createTaskQueue } from '@/lib/async/taskQueue';
import {
  parseStoredValue,
  serializeStoredValue,
  type StoredFormat,
  type StoredValueStatus,
} from '@/lib/userData/storedFormat';

import type { CrashLog } from '../crashLog';

export const SET_ASIDE_KEY_PREFIX = 'setAside.';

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
  /** Applies `getNextValue` to the loaded value. Resolves with false if the write fails. */
  updateValue: (getNextValue: (value: Value) => Value) => Promise<boolean>;
  /** Deletes the key, readable or not. Resolves with false on failure. */
  deleteValue: () => Promise<boolean>;
}

export function createStoredValue<Value>(
  format: StoredFormat<Value>,
  { keyValueStorage, createUuid }: Adapters,
  crashLog: CrashLog,
): StoredValue<Value> {
  const enqueueTask = createTaskQueue();
  const listeners: ((value: Value) => void)[] = [];
  let value = format.defaultValue;
  /** Null until a read succeeds. */
  let status: StoredValueStatus | null = null;
  /** The text that must be set aside before the key is overwritten. */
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

  /** Rejects without overwriting the key if it cannot be read, or its unreadable text cannot be set aside. */
  async function writeValue(
    getNextValue: (value: Value) => Value,
  ): Promise<void> {
    await readValueIfUnread();
    const nextValue = getNextValue(value);
    const nextText = serializeStoredValue(nextValue);
    if (status === 'valid' && nextText === serializeStoredValue(value)) {
      return;
    }

    if (unreadableText !== null) {
      const setAsideKey = `${SET_ASIDE_KEY_PREFIX}${format.key}.${createUuid()}`;
      await keyValueStorage.setItem(setAsideKey, unreadableText);
      unreadableText = null;
    }
    await keyValueStorage.setItem(format.key, nextText);
    status = 'valid';
    publishValue(nextValue);
  }

  async function reportWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      crashLog.recordError('storage_write_failed', error);
      return false;
    }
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
    updateValue: (getNextValue) => {
      void loadValueOnce();
      return enqueueTask(() => reportWrite(writeValue(getNextValue)));
    },
    deleteValue: () => enqueueTask(() => reportWrite(deleteValue())),
  };
}
