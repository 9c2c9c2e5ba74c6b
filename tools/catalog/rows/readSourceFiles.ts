import { sumBy, uniq } from 'es-toolkit';

import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import { collectProblems, createFileError, type Problem } from '../problems';
import { readTables } from '../spreadsheet/readTables';
import { formatNumber } from '../text';
import { isEditorHeader, REQUIRED_COLUMNS } from './columns';
import { isCorrectionsFile } from './corrections';
import { mapTable } from './mapTable';
import type { SourceFile } from './types';

export interface SourceFiles {
  files: SourceFile[];
  problems: Problem[];
}

async function readSourceFile(
  filePath: string,
): Promise<{ file: SourceFile; problems: Problem[] }> {
  const { tables, ignoredSheets } = await readTables(filePath, isEditorHeader);
  if (tables.length === 0) {
    throw createFileError(
      filePath,
      'No header row was found. Put the headings id, name and service_types in a row above the resources. A list with other columns must go through "import" first.',
    );
  }
  const isCorrections = isCorrectionsFile(filePath);
  if (!isCorrections && tables.every(({ rows }) => rows.length === 0)) {
    throw createFileError(
      filePath,
      'There are no rows below the header. Add resources, or leave this file out.',
    );
  }

  const mappedTables = tables.map((table) =>
    mapTable(table, isCorrections ? ['id'] : REQUIRED_COLUMNS),
  );
  const notices = [
    ...ignoredSheets.map(
      (sheet) =>
        `${sheet} is not published, because it lacks the headings id, name and service_types.`,
    ),
    ...uniq(mappedTables.flatMap((table) => table.notices)),
  ];
  const rows = mappedTables.flatMap((table) => table.rows);
  return {
    file: { title: filePath, isImported: false, rows, notices },
    problems: mappedTables.flatMap((table) => table.problems),
  };
}

/** Throws an InputError that names the last of `files` if they exceed MAX_RESOURCE_COUNT together. */
export function assertRowCount(files: SourceFile[]): void {
  const rowCount = sumBy(files, ({ rows }) => rows.length);
  if (rowCount > MAX_RESOURCE_COUNT) {
    throw createFileError(
      files.at(-1)?.title ?? '',
      `With this file there are ${formatNumber(rowCount)} rows, and the app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)}. Remove some rows.`,
    );
  }
}

/** Reads spreadsheets in the editor's columns, and returns every problem in their layout. */
export async function readSourceFiles(
  filePaths: string[],
  reportProgress?: (text: string) => void,
): Promise<SourceFiles> {
  const files: SourceFile[] = [];
  let problems: Problem[] = [];
  for (const filePath of filePaths) {
    reportProgress?.(`Reading ${filePath}`);
    const result = await collectProblems(readSourceFile(filePath), problems);
    if (result) {
      files.push(result.file);
      assertRowCount(files);
      problems = problems.concat(result.problems);
    }
  }
  return { files, problems };
}
