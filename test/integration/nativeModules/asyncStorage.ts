import { Platform } from 'react-native';

export const keyValueStore = {
  resetState() {
    this.values = new Map();
    this.isDiskFull = false;
  },
};

/** Follows AsyncStorageModule.java and RNCAsyncStorage.mm, which report through callbacks. */
export const RNCAsyncStorage = {
  getAllKeys(callback) {
    callback(null, [...keyValueStore.values.keys()]);
  },
  multiGet(keys, callback) {
    callback(
      null,
      keys.map((key) => [key, keyValueStore.values.get(key) ?? null]),
    );
  },
  multiSet(entries, callback) {
    if (keyValueStore.isDiskFull) {
      const error = { message: 'database or disk is full' };
      callback(Platform.OS === 'ios' ? [error] : error);
      return;
    }
    entries.forEach(([key, value]) => keyValueStore.values.set(key, value));
    callback(null);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => keyValueStore.values.delete(key));
    callback(null);
  },
};
