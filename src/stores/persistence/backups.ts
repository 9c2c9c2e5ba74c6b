import type { Adapters } from '@/adapters/adapters';
import { redactBackup } from '@/lib/userData/redactBackup';

/** Part of the stored format. */
const BACKUP_KEY_PREFIX = 'setAside.';

/** Copies of stored values that could not be read. Each method rejects if the storage fails. */
export interface Backups {
  addBackup: (key: string, text: string) => Promise<void>;
  /** Removes the items that hold one of `erasedStrings` from each backup of `key`. */
  redactBackups: (key: string, erasedStrings: string[]) => Promise<void>;
  deleteBackups: () => Promise<void>;
}

export function createBackups({
  keyValueStorage,
  createUuid,
}: Adapters): Backups {
  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return {
    addBackup: (key, text) =>
      keyValueStorage.setItem(
        `${BACKUP_KEY_PREFIX}${key}.${createUuid()}`,
        text,
      ),

    redactBackups: async (key, erasedStrings) => {
      for (const backupKey of await listKeys(`${BACKUP_KEY_PREFIX}${key}.`)) {
        const text = (await keyValueStorage.getItem(backupKey)) ?? '';
        const redactedText = redactBackup(text, erasedStrings);
        if (redactedText === null) {
          await keyValueStorage.removeItem(backupKey);
        } else if (redactedText !== text) {
          await keyValueStorage.setItem(backupKey, redactedText);
        }
      }
    },

    deleteBackups: async () => {
      const keys = await listKeys(BACKUP_KEY_PREFIX);
      await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
    },
  };
}
