import type { KeyValueStorage } from './keyValueStorage';

/** Small secrets that the system encrypts. On iOS they can outlast an uninstall. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
