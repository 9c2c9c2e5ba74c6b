import { type UnzipFileInfo, unzipSync } from 'fflate';
import { statSync } from 'node:fs';
import path from 'node:path';

import { isTableFile } from './packageTables';
import { readCsvServices } from './readCsvServices';
import { readJsonServices } from './readJsonServices';
import type { PackageFile, ServiceRecord } from './types';
import { getExtension, listDirectory, readInputFile } from '../../files';
import { createFileError } from '../../problems';
import { MAX_FILE_BYTES } from '../../spreadsheet/limits';
import { formatSize } from '../../text';

const DESCRIPTOR_FILE_NAME = 'datapackage.json';

function createPackageFile(filePath: string): PackageFile {
  return { filePath, readBytes: () => readInputFile(filePath, MAX_FILE_BYTES) };
}

function unzipEntries(
  zipPath: string,
  bytes: Buffer,
  filter: (entry: UnzipFileInfo) => boolean,
): [name: string, content: Uint8Array][] {
  try {
    return Object.entries(unzipSync(bytes, { filter }));
  } catch {
    throw createFileError(
      zipPath,
      'This is not a ZIP file, or it was cut short. Download it again.',
    );
  }
}

async function listZipFiles(zipPath: string): Promise<PackageFile[]> {
  const bytes = await readInputFile(zipPath, MAX_FILE_BYTES);
  let byteCount = 0;
  const entries = unzipEntries(zipPath, bytes, ({ name, originalSize }) => {
    byteCount += originalSize;
    return (
      originalSize > 0 &&
      byteCount <= MAX_FILE_BYTES &&
      !path.basename(name).startsWith('.')
    );
  });
  if (byteCount > MAX_FILE_BYTES) {
    throw createFileError(
      zipPath,
      `This file holds over ${formatSize(MAX_FILE_BYTES)}. Unzip it, and import the folder.`,
    );
  }
  return entries.map(([name, content]) => ({
    filePath: path.join(zipPath, name),
    readBytes: async () => Buffer.from(content),
  }));
}

async function listDirectoryFiles(directory: string): Promise<PackageFile[]> {
  // An export has an empty file for each table that it does not use.
  return (await listDirectory(directory))
    .filter((filePath) => statSync(filePath, { throwIfNoEntry: false })?.size)
    .map(createPackageFile);
}

/** Any one file of a CSV package stands for its directory. */
async function listPackageFiles(inputPath: string): Promise<PackageFile[]> {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (stats?.isDirectory()) {
    return listDirectoryFiles(inputPath);
  }
  const extension = getExtension(inputPath);
  if (
    stats &&
    (extension === '.csv' || path.basename(inputPath) === DESCRIPTOR_FILE_NAME)
  ) {
    return listDirectoryFiles(path.dirname(inputPath));
  }
  return extension === '.zip'
    ? listZipFiles(inputPath)
    : [createPackageFile(inputPath)];
}

/** Reads the services of a JSON file, or of a directory or ZIP file of JSON files or CSV tables. */
export async function readServices(
  inputPath: string,
): Promise<ServiceRecord[]> {
  const files = await listPackageFiles(inputPath);
  const jsonFiles = files.filter(
    ({ filePath }) =>
      getExtension(filePath) === '.json' ||
      (filePath === inputPath && getExtension(filePath) !== '.csv'),
  );
  const services = files.some((file) => isTableFile(file, 'services'))
    ? await readCsvServices(files)
    : (await Promise.all(jsonFiles.map(readJsonServices))).flat();
  if (services.length === 0) {
    throw createFileError(
      inputPath,
      'No Open Referral services were found. Give a JSON file of services, or a folder or ZIP file that has services.csv. For any other spreadsheet, use "import list".',
    );
  }
  return services;
}
