import type { FileDirectory } from '@/adapters/fileDirectory';

/** Returns the number that `fileNamePattern` captures in each matching file name, highest first. */
export function listFileNumbers(
  directory: FileDirectory,
  fileNamePattern: RegExp,
): number[] {
  return directory
    .listFileNames()
    .flatMap((fileName) => fileNamePattern.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((numberA, numberB) => numberB - numberA);
}
