/** The text files of one private directory. Each method throws if the file system fails. */
export interface FileDirectory {
  listFileNames(): string[];
  /** Rejects if the file does not exist. */
  readText(fileName: string): Promise<string>;
  /** Creates or overwrites the file. Not atomic: a failure can leave part of `text`. */
  writeText(fileName: string, text: string): void;
  /** Atomic. Rejects if `targetFileName` exists. */
  moveFile(sourceFileName: string, targetFileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): void;
}
