import { mapValues } from 'es-toolkit';

import { type Language, TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';

import { getHeadings, type ReviewRow } from './reviewSheet';
import {
  createFileError,
  InputError,
  type SourcePosition,
} from '../catalog/problems';
import { readTables } from '../catalog/spreadsheet/readTables';
import type { Table } from '../catalog/spreadsheet/types';
import { createLookupKey } from '../catalog/text';

export interface ReviewFile {
  language: Language;
  /** `position` is that of the translation's cell. */
  rows: (ReviewRow & { position: SourcePosition })[];
}

function listColumnIndexes(headerCells: string[], heading: string): number[] {
  return headerCells.flatMap((cell, index) =>
    createLookupKey(cell) === createLookupKey(heading) ? index : [],
  );
}

/** Returns the language of each translation column among `headerCells`. */
function listColumnLanguages(headerCells: string[]): Language[] {
  return TRANSLATED_LANGUAGES.flatMap((language) =>
    listColumnIndexes(headerCells, getHeadings(language).translation).map(
      () => language,
    ),
  );
}

function isReviewHeader(cells: string[]): boolean {
  const { englishText, key, checksum } = getHeadings('en');
  return [englishText, key, checksum].every(
    (heading) => listColumnIndexes(cells, heading).length > 0,
  );
}

function readRows(
  { file, header, rows }: Table,
  language: Language,
): ReviewFile['rows'] {
  if (listColumnLanguages(header.cells).join() !== language) {
    const message =
      'A file can hold one language, in one column of each sheet. Keep the column with the corrections, under the name of its language.';
    throw new InputError([{ file, rowNumber: header.rowNumber, message }]);
  }

  const headings = getHeadings(language);
  const columnIndexes = mapValues(
    headings,
    (heading) => listColumnIndexes(header.cells, heading)[0] ?? -1,
  );
  return rows.map(({ rowNumber, cells }) => ({
    ...mapValues(columnIndexes, (index) => cells[index] ?? ''),
    position: { file, rowNumber, column: headings.translation },
  }));
}

/** Reads a spreadsheet that `exportTexts` wrote, in any order of rows and columns. Throws an InputError. */
export async function readReviewFile(filePath: string): Promise<ReviewFile> {
  const { tables } = await readTables(filePath, isReviewHeader);
  const problems = tables.flatMap((table) => table.problems);
  if (problems.length > 0) {
    throw new InputError(problems);
  }

  const [language] = tables.flatMap(({ header }) =>
    listColumnLanguages(header.cells),
  );
  if (language === undefined) {
    throw createFileError(
      filePath,
      'No header row was found. It needs the headings English, Key, Checksum and the English name of the language, as "export" wrote them.',
    );
  }
  return {
    language,
    rows: tables.flatMap((table) => readRows(table, language)),
  };
}
