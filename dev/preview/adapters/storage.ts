import { keyValueStorage as deviceStorage } from '@/adapters/device/keyValueStorage';
import type { FileDirectory } from '@/adapters/fileDirectory';
import type { KeyValueStorage } from '@/adapters/keyValueStorage';

import { readPreviewSettings } from '../previewSettings';

const STORE_NAME = 'files';

function assertWritable(): void {
  if (!readPreviewSettings().canWriteStorage) {
    throw new Error('The preview setting canWriteStorage is false');
  }
}

export const keyValueStorage: KeyValueStorage = {
  ...deviceStorage,
  async setItem(key, value) {
    assertWritable();
    await deviceStorage.setItem(key, value);
  },
};

/**
 * Keeps files in IndexedDB, because a national catalog exceeds the localStorage
 * quota. Transactions run in order, so a read sees every earlier write.
 */
export async function openFileDirectory(
  directoryName: string,
): Promise<FileDirectory> {
  const openRequest = indexedDB.open(directoryName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);

  function openStore(): IDBObjectStore {
    return database
      .transaction(STORE_NAME, 'readwrite')
      .objectStore(STORE_NAME);
  }

  const storedKeys = await waitForResult(openStore().getAllKeys());
  const fileNames = new Set(storedKeys.map(String));

  async function readText(fileName: string): Promise<string> {
    if (!fileNames.has(fileName)) {
      throw new Error(`File ${fileName} does not exist`);
    }
    return waitForResult<string>(openStore().get(fileName));
  }

  return {
    listFileNames: () => [...fileNames],
    readText,
    writeText(fileName, text) {
      assertWritable();
      openStore().put(text, fileName);
      fileNames.add(fileName);
    },
    async moveFile(sourceFileName, targetFileName) {
      const text = await readText(sourceFileName);
      const store = openStore();
      // `add` aborts the transaction if targetFileName exists.
      store.add(text, targetFileName);
      store.delete(sourceFileName);
      await waitForCommit(store.transaction);
      fileNames.add(targetFileName);
      fileNames.delete(sourceFileName);
    },
    deleteFile(fileName) {
      openStore().delete(fileName);
      fileNames.delete(fileName);
    },
  };
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function waitForCommit(transaction: IDBTransaction): Promise<void> {
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}
