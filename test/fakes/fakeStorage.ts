/** Set `isDiskFull` or `shouldFail` to inject failures. */
export function createFakeKeyValueStorage(initialItems = {}) {
  function throwIfFailing(methodName, key) {
    if (storage.isDiskFull && methodName === 'setItem') {
      throw new Error('Database or disk is full');
    }
    if (storage.shouldFail(methodName, key)) {
      throw new Error(`Injected failure of ${methodName}(${key})`);
    }
  }

  const storage = {
    items: new Map(Object.entries(initialItems)),
    isDiskFull: false,
    shouldFail: (_methodName, _key) => false,
    getStoredText: () => [...storage.items.values()].join(),

    async getItem(key) {
      throwIfFailing('getItem', key);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFailing('setItem', key);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      throwIfFailing('removeItem', key);
      storage.items.delete(key);
    },
    async getAllKeys() {
      throwIfFailing('getAllKeys', '');
      return [...storage.items.keys()];
    },
  };
  return storage;
}

/**
 * Behaves as expo-file-system does: a failed write leaves part of the text, and
 * a move never overwrites. Set `isDiskFull` or `shouldFail` to inject failures.
 */
export function createFakeFileDirectory(initialFiles = {}) {
  function throwIfFailing(methodName, fileName) {
    if (directory.shouldFail(methodName, fileName)) {
      throw new Error(`Injected failure of ${methodName}(${fileName})`);
    }
  }

  function getFileText(fileName) {
    if (!directory.files.has(fileName)) {
      throw new Error(`File ${fileName} does not exist`);
    }
    return directory.files.get(fileName);
  }

  const directory = {
    files: new Map(Object.entries(initialFiles)),
    isDiskFull: false,
    shouldFail: (_methodName, _fileName) => false,

    listFileNames() {
      throwIfFailing('listFileNames', '');
      return [...directory.files.keys()];
    },
    async readText(fileName) {
      throwIfFailing('readText', fileName);
      return getFileText(fileName);
    },
    writeText(fileName, text) {
      directory.files.set(fileName, text.slice(0, text.length / 2));
      if (directory.isDiskFull) {
        throw new Error('No space left on device');
      }
      throwIfFailing('writeText', fileName);
      directory.files.set(fileName, text);
    },
    async moveFile(sourceFileName, targetFileName) {
      // The move takes effect after the call returns, as the native one does.
      await Promise.resolve();
      throwIfFailing('moveFile', sourceFileName);
      if (directory.files.has(targetFileName)) {
        throw new Error(`File ${targetFileName} already exists`);
      }
      directory.files.set(targetFileName, getFileText(sourceFileName));
      directory.files.delete(sourceFileName);
    },
    deleteFile(fileName) {
      throwIfFailing('deleteFile', fileName);
      directory.files.delete(fileName);
    },
  };
  return directory;
}
