import { sortBy } from 'es-toolkit';
import { Workbook } from 'exceljs';
import { statSync } from 'node:fs';

import { parseServiceTypes } from '../../cells/serviceTypes';
import { getExtension, readInputFile, replaceFile } from '../../files';
import { createFileError, InputError, type Problem } from '../../problems';
import { RowReader } from '../../rows/rowReader';
import { formatCsv, parseCsv } from '../../spreadsheet/csv';
import { MAX_FILE_BYTES } from '../../spreadsheet/limits';
import { readTables } from '../../spreadsheet/readTables';
import type { Table } from '../../spreadsheet/types';
import { createLookupKey } from '../../text';

const HEADINGS = ['term', 'service_types'];

export interface Mapping {
  filePath: string;
  /** Undefined if the file is new or empty. */
  table: Table | undefined;
  /** The keys are in lower case. A term that the editor has not filled in has no ids. */
  serviceTypeIdsByTerm: Map<string, string[]>;
}

function findColumnIndex(headings: string[], heading: string): number {
  return headings.map(createLookupKey).indexOf(createLookupKey(heading));
}

function isMappingHeader(cells: string[]): boolean {
  return HEADINGS.every((heading) => findColumnIndex(cells, heading) >= 0);
}

async function readMappingTable(filePath: string): Promise<Table | undefined> {
  if (!['.csv', '.xlsx'].includes(getExtension(filePath))) {
    throw createFileError(
      filePath,
      'Give --mapping a file name that ends in .csv or .xlsx.',
    );
  }
  if (!statSync(filePath, { throwIfNoEntry: false })?.size) {
    return undefined;
  }
  const { tables } = await readTables(filePath, isMappingHeader);
  if (tables.length !== 1) {
    throw createFileError(
      filePath,
      'A mapping has one sheet with the headings "term" and "service_types". Correct this file, or give --mapping a new name to start one.',
    );
  }
  return tables[0];
}

/** Throws an InputError that names each unknown service type. */
export async function readMapping(filePath: string): Promise<Mapping> {
  const table = await readMappingTable(filePath);
  const headings = table?.header.cells ?? HEADINGS;
  const termIndex = findColumnIndex(headings, 'term');
  const typesIndex = findColumnIndex(headings, 'service_types');

  const serviceTypeIdsByTerm = new Map<string, string[]>();
  const problems: Problem[] = [];
  for (const { rowNumber, cells } of table?.rows ?? []) {
    const reader = new RowReader(
      { file: filePath, rowNumber },
      { service_types: cells[typesIndex] },
    );
    const term = cells[termIndex]?.toLowerCase() ?? '';
    serviceTypeIdsByTerm.set(term, [
      ...(serviceTypeIdsByTerm.get(term) ?? []),
      ...(reader.readCell('service_types', parseServiceTypes) ?? []),
    ]);
    problems.push(...reader.problems);
  }
  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return { filePath, table, serviceTypeIdsByTerm };
}

/** Returns the distinct `terms` that `mapping` lacks, the most frequent first. */
export function listNewTerms(
  { serviceTypeIdsByTerm }: Mapping,
  terms: string[],
): string[] {
  const entriesByKey = new Map<string, { term: string; count: number }>();
  for (const term of terms) {
    const key = term.toLowerCase();
    if (!serviceTypeIdsByTerm.has(key)) {
      entriesByKey.set(key, {
        term,
        count: (entriesByKey.get(key)?.count ?? 0) + 1,
      });
    }
  }
  return sortBy(
    [...entriesByKey.values()],
    [({ count }) => -count, 'term'],
  ).map(({ term }) => term);
}

async function appendCsvRows(
  { filePath, table }: Mapping,
  newRows: string[][],
): Promise<string> {
  if (!table) {
    return formatCsv([HEADINGS, ...newRows]);
  }
  // The table lacks the rows above its header.
  const sheets = parseCsv(
    filePath,
    await readInputFile(filePath, MAX_FILE_BYTES),
    isMappingHeader,
  );
  const oldRows = sheets.flatMap(({ rows }) => rows.map(({ cells }) => cells));
  return formatCsv([...oldRows, ...newRows]);
}

async function appendWorkbookRows(
  { filePath, table }: Mapping,
  newRows: string[][],
): Promise<Buffer> {
  const workbook = new Workbook();
  if (table) {
    await workbook.xlsx.readFile(filePath);
  } else {
    workbook.addWorksheet('Mapping').addRow(HEADINGS);
  }
  const worksheet = workbook.worksheets.find((sheet) =>
    isMappingHeader(
      Object.values(
        sheet.findRow(table?.header.rowNumber ?? 1)?.values ?? [],
      ).map(String),
    ),
  );
  if (!worksheet) {
    throw createFileError(
      filePath,
      'Type the headings "term" and "service_types" again as plain text.',
    );
  }
  worksheet.addRows(newRows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Adds `terms` below the editor's rows, which keep their order and their other columns. */
export async function appendTerms(
  mapping: Mapping,
  terms: string[],
): Promise<void> {
  const headings = mapping.table?.header.cells ?? HEADINGS;
  const termIndex = findColumnIndex(headings, 'term');
  const newRows = terms.map((term) =>
    headings.map((_, index) => (index === termIndex ? term : '')),
  );
  const appendRows =
    getExtension(mapping.filePath) === '.xlsx'
      ? appendWorkbookRows
      : appendCsvRows;
  await replaceFile(mapping.filePath, await appendRows(mapping, newRows));
}
