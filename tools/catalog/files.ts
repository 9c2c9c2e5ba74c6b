import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import { createFileError } from './problems';
import { formatSize } from './text';

const LOCKED_FILE_MESSAGE =
  'This file is locked or read-only. Close it in Excel, or choose another folder.';

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'This file or folder does not exist. Check its name.',
  EISDIR: 'This is a folder. Give the name of a file.',
  EACCES: LOCKED_FILE_MESSAGE,
  EBUSY: LOCKED_FILE_MESSAGE,
  EPERM: LOCKED_FILE_MESSAGE,
  ENOSPC: 'The disk is full. Free some space and try again.',
};

/** Resolves like `operation`, but rejects with an InputError that explains the system error. */
function explainSystemError<Result>(
  filePath: string,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error: NodeJS.ErrnoException) => {
    throw createFileError(
      filePath,
      MESSAGE_BY_ERROR_CODE[error.code ?? ''] ??
        `This file cannot be used. Check its name and folder. (${error.message})`,
    );
  });
}

export function getExtension(filePath: string): string {
  return path.extname(filePath).toLowerCase();
}

export async function readInputFile(
  filePath: string,
  maxByteCount: number,
): Promise<Buffer> {
  const { size } = await explainSystemError(filePath, stat(filePath));
  if (size > maxByteCount) {
    throw createFileError(
      filePath,
      `This file is ${formatSize(size)}, and the limit is ${formatSize(maxByteCount)}. Check that it is the right file, or split it.`,
    );
  }
  const bytes = await explainSystemError(filePath, readFile(filePath));
  if (bytes.length === 0) {
    throw createFileError(
      filePath,
      'This file is empty. Save or download it again.',
    );
  }
  return bytes;
}

/** Returns the sorted paths in `directory`, without hidden files and the lock files of open spreadsheets. */
export async function listDirectory(directory: string): Promise<string[]> {
  const names = await explainSystemError(directory, readdir(directory));
  return names
    .filter((name) => !/^[.~]/.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Writes `content` atomically and creates missing directories. */
export async function replaceFile(
  filePath: string,
  content: string | Buffer,
): Promise<void> {
  const directory = path.dirname(filePath);
  await explainSystemError(filePath, mkdir(directory, { recursive: true }));
  await explainSystemError(filePath, writeFileAtomic(filePath, content));
}

/** `filePath` must end in `extension`, so that a misplaced argument cannot overwrite a spreadsheet. */
export async function writeOutputFile(
  filePath: string,
  extension: '.csv' | '.json',
  text: string,
): Promise<void> {
  if (getExtension(filePath) !== extension) {
    throw createFileError(
      filePath,
      `Give --output a file name that ends in ${extension}.`,
    );
  }
  await explainSystemError(filePath, replaceFile(filePath, text));
}
