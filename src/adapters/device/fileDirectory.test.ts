import { Directory, Paths } from 'expo-file-system';

import { createFileDirectory } from './fileDirectory';

// jest-expo replaces the native module with an in-memory file system.
const directory = new Directory(Paths.cache, 'sample');
const fileDirectory = createFileDirectory(directory);

afterEach(() => {
  if (directory.exists) {
    directory.delete();
  }
});

it('lists no files while the directory is absent', () => {
  expect(fileDirectory.listFileNames()).toEqual([]);
});

it('reads the text that was last written', async () => {
  fileDirectory.writeText('log.txt', 'first');

  fileDirectory.writeText('log.txt', 'عيادة');

  await expect(fileDirectory.readText('log.txt')).resolves.toBe('عيادة');
});

it('rejects a read of a missing file', async () => {
  await expect(fileDirectory.readText('missing.txt')).rejects.toThrow();
});

it('keeps a moved file when its old name is deleted', async () => {
  fileDirectory.writeText('download.tmp', 'new');
  await fileDirectory.moveFile('download.tmp', 'catalog-6.json');

  fileDirectory.deleteFile('download.tmp');

  expect(fileDirectory.listFileNames()).toEqual(['catalog-6.json']);
});

it('refuses to move onto an existing file', async () => {
  fileDirectory.writeText('download.tmp', 'new');
  fileDirectory.writeText('catalog-6.json', 'old');

  await expect(
    fileDirectory.moveFile('download.tmp', 'catalog-6.json'),
  ).rejects.toThrow();
  await expect(fileDirectory.readText('catalog-6.json')).resolves.toBe('old');
});

it('deletes a file', () => {
  fileDirectory.writeText('log.txt', 'text');

  fileDirectory.deleteFile('log.txt');

  expect(fileDirectory.listFileNames()).toEqual([]);
});
