import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import {
  collectProblems,
  createFileError,
  type Problem,
  type SourcePosition,
} from '../problems';
import { readTables } from '../spreadsheet/readTables';
import type { Spreadsheet } from '../spreadsheet/types';
import { formatNumber } from '../text';
import { isEditorHeader } from './columns';
import { type ParsedTable, parseTable } from './parseTable';

interface EditorFile extends Spreadsheet {
  filePath: string;
}

/** The tables of all of a file's sheets, combined. */
export interface ParsedFile extends ParsedTable {
  filePath: string;
}

async function readEditorFile(filePath: string): Promise<EditorFile> {
  const { tables, ignoredSheets } = await readTables(filePath, isEditorHeader);
  if (tables.length === 0) {
    throw createFileError(
      filePath,
      'No header row was found. Put the headings id, name and service_types in a row above the resources. A federal file must go through "import" first.',
    );
  }
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw createFileError(
      filePath,
      'There are no rows below the header. Add resources, or leave this file out.',
    );
  }
  return { filePath, tables, ignoredSheets };
}

function assertRowCount(files: EditorFile[], lastFilePath: string): void {
  const rowCount = files
    .flatMap(({ tables }) => tables)
    .reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_RESOURCE_COUNT) {
    throw createFileError(
      lastFilePath,
      `With this file there are ${formatNumber(rowCount)} rows, and the app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)}. Remove some rows.`,
    );
  }
}

function parseFile(
  { filePath, tables, ignoredSheets }: EditorFile,
  positionsById: Map<string, SourcePosition>,
): ParsedFile {
  const parsedTables = tables.map((table) => parseTable(table, positionsById));
  const sheetNotices = ignoredSheets.map(
    (sheet) =>
      `${sheet} is not published, because it lacks the headings id, name and service_types.`,
  );
  return {
    filePath,
    rows: parsedTables.flatMap(({ rows }) => rows),
    notices: [
      ...sheetNotices,
      ...new Set(parsedTables.flatMap(({ notices }) => notices)),
    ],
    problems: parsedTables.flatMap(({ problems }) => problems),
  };
}

/** Parses the editor's spreadsheets in order, and returns every problem in any of them. */
export async function readRows(
  filePaths: string[],
): Promise<{ files: ParsedFile[]; problems: Problem[] }> {
  const fileProblems: Problem[] = [];
  const editorFiles: EditorFile[] = [];
  for (const filePath of filePaths) {
    const editorFile = await collectProblems(
      readEditorFile(filePath),
      fileProblems,
    );
    if (editorFile) {
      editorFiles.push(editorFile);
      assertRowCount(editorFiles, filePath);
    }
  }

  const positionsById = new Map<string, SourcePosition>();
  const files = editorFiles.map((file) => parseFile(file, positionsById));
  return {
    files,
    problems: [...fileProblems, ...files.flatMap(({ problems }) => problems)],
  };
}
