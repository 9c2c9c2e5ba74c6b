import { createStore, del, get, keys, set } from 'idb-keyval';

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

type FileContent = string | Uint8Array;

export interface PreviewDirectory extends FileDirectory {
  readFile<Content extends FileContent>(fileName: string): Promise<Content>;
  writeFile(fileName: string, content: FileContent): void;
}

/**
 * Keeps files in IndexedDB, because a national catalog exceeds the localStorage
 * quota. Transactions run in order, so a read sees every earlier write.
 */
export async function openFileDirectory(
  directoryName: string,
): Promise<PreviewDirectory> {
  const store = createStore(directoryName, STORE_NAME);
  const fileNames = new Set(await keys<string>(store));

  async function readFile<Content extends FileContent>(
    fileName: string,
  ): Promise<Content> {
    const content = await get<Content>(fileName, store);
    if (content === undefined) {
      throw new Error(`File ${fileName} does not exist`);
    }
    return content;
  }

  function writeFile(fileName: string, content: FileContent): void {
    assertWritable();
    void set(fileName, content, store);
    fileNames.add(fileName);
  }

  function deleteFile(fileName: string): void {
    void del(fileName, store);
    fileNames.delete(fileName);
  }

  return {
    listFileNames: () => [...fileNames],
    readFile,
    readText: readFile,
    writeFile,
    writeText: writeFile,
    deleteFile,
    async moveFile(sourceFileName, targetFileName) {
      if (fileNames.has(targetFileName)) {
        throw new Error(`File ${targetFileName} already exists`);
      }
      await set(targetFileName, await readFile(sourceFileName), store);
      fileNames.add(targetFileName);
      deleteFile(sourceFileName);
    },
  };
}
