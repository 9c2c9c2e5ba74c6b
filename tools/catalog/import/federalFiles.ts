import { differenceInMonths } from 'date-fns';
import { partition } from 'es-toolkit';
import { stat } from 'node:fs/promises';

import { collectProblems, type Problem } from '../problems';
import { formatCount } from '../text';
import { type Conversion, convertSource } from './federal/convertSource';
import { FEDERAL_SOURCES, getLayouts } from './federal/federalSources';
import { readFederalFile } from './federal/readFederalFile';
import type { FederalFile, FederalSource } from './federal/types';
import type { ImportedRow } from './types';
import { countSkipReasons, findImportOrigin } from './writeImport';

export interface FederalList {
  title: string;
  rows: ImportedRow[];
  /** Tell the editor what was left out. They hold no address. */
  notices: string[];
}

export interface FederalListStatus {
  title: string;
  state: 'current' | 'old' | 'missing';
  /** `YYYY-MM-DD`: the date that the list gives, or else the day on which its file was saved. */
  editionDate: string | null;
  downloadUrls: string[];
}

interface FederalFiles {
  /** In the order in which duplicates are merged. */
  lists: FederalList[];
  /** One for each known list. */
  statuses: FederalListStatus[];
  /** The files that are neither a federal list nor an earlier import of one in `lists`. */
  otherFilePaths: string[];
  problems: Problem[];
  warnings: Problem[];
}

interface ReadOptions {
  now: Date;
  reportProgress(text: string): void;
}

function createStatus(
  source: FederalSource,
  editionDate: string | null,
  now: Date,
): FederalListStatus {
  const { title, maxAgeMonths } = source;
  const downloadUrls = getLayouts(source).map((layout) => layout.downloadUrl);
  if (editionDate === null) {
    return { title, state: 'missing', editionDate, downloadUrls };
  }
  const isOld = differenceInMonths(now, editionDate) >= maxAgeMonths;
  return { title, state: isOld ? 'old' : 'current', editionDate, downloadUrls };
}

function filterSourceFiles(
  files: FederalFile[],
  source: FederalSource,
): FederalFile[] {
  return files.filter(({ layout }) => getLayouts(source).includes(layout));
}

function createList(
  { title }: FederalSource,
  { rows, skippedRows }: Conversion,
): FederalList {
  const notices = countSkipReasons(skippedRows).map(
    ([reason, count]) => `Left out ${formatCount(count, 'row')}: ${reason}.`,
  );
  return { title, rows, notices };
}

/** Separates the federal files from the others. An unreadable file is in neither list. */
async function recognizeFiles(
  filePaths: string[],
  { reportProgress }: ReadOptions,
  problems: Problem[],
): Promise<{ files: FederalFile[]; spreadsheetPaths: string[] }> {
  const files: FederalFile[] = [];
  const spreadsheetPaths: string[] = [];
  for (const filePath of filePaths) {
    reportProgress(`Reading ${filePath}`);
    const problemCount = problems.length;
    const file = await collectProblems(readFederalFile(filePath), problems);
    if (file) {
      files.push(file);
    } else if (problems.length === problemCount) {
      spreadsheetPaths.push(filePath);
    }
  }
  return { files, spreadsheetPaths };
}

async function importSource(
  source: FederalSource,
  files: FederalFile[],
  { reportProgress }: ReadOptions,
): Promise<Conversion | null> {
  if (!files[0]) {
    return null;
  }
  reportProgress(`Importing ${source.title}`);
  const conversion = convertSource(source, files);
  const { mtime } = await stat(files[0].filePath);
  return {
    ...conversion,
    editionDate: conversion.editionDate ?? mtime.toISOString().slice(0, 10),
  };
}

/** Recognizes the federal lists among `filePaths` by their content, and converts them. */
export async function readFederalFiles(
  filePaths: string[],
  options: ReadOptions,
): Promise<FederalFiles> {
  const problems: Problem[] = [];
  const { files, spreadsheetPaths } = await recognizeFiles(
    filePaths,
    options,
    problems,
  );
  const presentSources = FEDERAL_SOURCES.filter(
    (source) => filterSourceFiles(files, source).length > 0,
  );
  // The output of "import" would repeat every id of the download beside it.
  const originsByPath = new Map<string, FederalSource | undefined>();
  for (const filePath of presentSources.length > 0 ? spreadsheetPaths : []) {
    originsByPath.set(
      filePath,
      await findImportOrigin(filePath, presentSources),
    );
  }
  const [replacedPaths, otherFilePaths] = partition(
    spreadsheetPaths,
    (filePath) => originsByPath.get(filePath) !== undefined,
  );
  const warnings = replacedPaths.map((file) => ({
    file,
    message:
      'This is an earlier import of a federal list, so the download was read in its place. Move your changes in it to catalog/corrections.csv, and delete it.',
  }));

  const lists: FederalList[] = [];
  const statuses: FederalListStatus[] = [];
  for (const source of FEDERAL_SOURCES) {
    const conversion = await collectProblems(
      importSource(source, filterSourceFiles(files, source), options),
      problems,
    );
    if (conversion) {
      lists.push(createList(source, conversion));
    }
    statuses.push(
      createStatus(source, conversion?.editionDate ?? null, options.now),
    );
  }
  return { lists, statuses, otherFilePaths, problems, warnings };
}
