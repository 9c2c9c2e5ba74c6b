export const keychain = {
  resetState() {
    this.entries = new Map();
    this.isFailing = false;
  },
};

/** Follows SecureStoreModule.kt and SecureStoreModule.swift. */
export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  async getValueWithKeyAsync(key) {
    if (keychain.isFailing) {
      throw new Error('Could not decrypt the value');
    }
    return keychain.entries.get(key)?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, options) {
    keychain.entries.set(key, { value, ...options });
  },
  async deleteValueWithKeyAsync(key) {
    keychain.entries.delete(key);
  },
};
