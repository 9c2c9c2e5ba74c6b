import { type Directory, File } from 'expo-file-system';

import type { FileDirectory } from '@/adapters/fileDirectory';

/** `directory` may be absent at any time, because the system purges caches. A write creates it. */
export function createFileDirectory(directory: Directory): FileDirectory {
  // A move repoints a File at its target, so no File object is reused.
  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  return {
    listFileNames() {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => file.name);
    },
    async readText(fileName) {
      return getFile(fileName).text();
    },
    writeText(fileName, text) {
      directory.create({ idempotent: true, intermediates: true });
      getFile(fileName).write(text);
    },
    async moveFile(sourceFileName, targetFileName) {
      // The overwrite option deletes the target first, which is not atomic.
      await getFile(sourceFileName).move(getFile(targetFileName));
    },
    deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
