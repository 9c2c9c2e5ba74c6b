import { assertComplete, createIncompleteError } from './completeness';
import { FEDERAL_SOURCES, getLayouts } from './federalSources';
import { parseJsonTable } from './jsonTable';
import { parseRosterPdf } from './rosterPdf';
import type { FederalFile, FileLayout } from './types';
import { readInputFile } from '../../files';
import { createFileError, InputError } from '../../problems';
import { readTables } from '../../spreadsheet/readTables';
import type { Table } from '../../spreadsheet/types';
import { BYTES_PER_MEGABYTE } from '../../text';

const MAX_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Enough to tell a PDF or a JSON list from a spreadsheet. */
const SIGNATURE_BYTE_COUNT = 64;

const LAYOUTS = FEDERAL_SOURCES.flatMap(getLayouts);

/** Publishers change the case of their headings between editions. */
function findHeadingIndex(headerCells: string[], heading: string): number {
  return headerCells.findIndex(
    (cell) => cell.toLowerCase() === heading.toLowerCase(),
  );
}

function findLayout(headerCells: string[]): FileLayout | undefined {
  return LAYOUTS.find(
    ({ headings }) => findHeadingIndex(headerCells, headings[0]) >= 0,
  );
}

/** Returns undefined for a spreadsheet that has none of the layouts. */
async function readSpreadsheet(filePath: string): Promise<Table | undefined> {
  let layout: FileLayout | undefined;
  try {
    const { tables } = await readTables(filePath, (cells) => {
      layout ??= findLayout(cells);
      return findLayout(cells) !== undefined;
    });
    return tables[0];
  } catch (error) {
    // A download that stops inside a quoted cell looks like a quoting mistake.
    const rowNumber =
      error instanceof InputError && error.problems[0]?.rowNumber;
    throw layout && rowNumber
      ? createIncompleteError({ file: filePath, rowNumber }, layout)
      : error;
  }
}

async function readTable(filePath: string): Promise<Table | undefined> {
  const bytes = await readInputFile(filePath, MAX_FILE_BYTES);
  const signature = bytes.toString('utf8', 0, SIGNATURE_BYTE_COUNT);
  if (signature.startsWith('%PDF-')) {
    return parseRosterPdf(filePath, bytes);
  }
  if (/^\s*\[\s*\{/.test(signature)) {
    return parseJsonTable(filePath, bytes);
  }
  return readSpreadsheet(filePath);
}

function createRecords(
  { file, header, rows }: Table,
  { headings, optionalHeadings = [] }: FileLayout,
): FederalFile['records'] {
  const indexedHeadings = [...headings, ...optionalHeadings].map(
    (heading) => [heading, findHeadingIndex(header.cells, heading)] as const,
  );
  return rows.map(({ rowNumber, cells }) => ({
    position: { file, rowNumber },
    record: Object.fromEntries(
      indexedHeadings.map(([heading, index]) => [heading, cells[index] ?? '']),
    ),
  }));
}

/**
 * Recognizes a federal file by its content. Returns null for any other file.
 * Throws an InputError if the file is unreadable, incomplete or lacks a column.
 */
export async function readFederalFile(
  filePath: string,
): Promise<FederalFile | null> {
  const table = await readTable(filePath);
  const layout = table && findLayout(table.header.cells);
  if (!table || !layout) {
    return null;
  }

  const missingHeading = layout.headings.find(
    (heading) => findHeadingIndex(table.header.cells, heading) < 0,
  );
  if (missingHeading) {
    throw createFileError(
      filePath,
      `The column "${missingHeading}" is missing. Use ${layout.description}, as downloaded from ${layout.downloadUrl}`,
    );
  }
  assertComplete(table, layout);
  return { filePath, layout, records: createRecords(table, layout) };
}
