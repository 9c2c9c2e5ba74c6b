import path from 'node:path';

import { createDateParser } from '../cells/date';
import { writeOutputFile } from '../files';
import { createFileError } from '../problems';
import type { Column } from '../rows/columns';
import type { RowCells } from '../rows/rowReader';
import { getBuildingWords } from '../rows/streetWords';
import { formatCsv } from '../spreadsheet/csv';
import { readTables } from '../spreadsheet/readTables';
import type { Table } from '../spreadsheet/types';
import { createLookupKey, formatCount, formatCountLine } from '../text';
import { cleanRow } from './cleanRow';
import type { Importer, SkipReason } from './types';

const OUTPUT_COLUMNS: Column[] = [
  'id',
  'name',
  'service_types',
  'street',
  'city',
  'state',
  'zip',
  'lat',
  'lon',
  'phone',
  'website',
  'cost',
  'sources',
  'source_date',
];

interface Conversion {
  rows: RowCells[];
  skipCounts: Map<SkipReason, number>;
}

async function readSourceTable(
  importer: Importer,
  filePath: string,
): Promise<Table> {
  const {
    tables: [table],
  } = await readTables(filePath, (cells) =>
    importer.requiredHeadings.some((heading) => cells.includes(heading)),
  );
  const missingHeading = importer.requiredHeadings.find(
    (heading) => !table?.header.cells.includes(heading),
  );
  if (!table || missingHeading) {
    throw createFileError(
      filePath,
      `The column "${missingHeading}" is missing. Use ${importer.fileDescription}, as downloaded.`,
    );
  }
  return table;
}

function createSiteKey({ name, street = '', city, state }: RowCells): string {
  return createLookupKey(
    [name, ...getBuildingWords(street), city, state].join(' '),
  );
}

function convertTable(importer: Importer, table: Table): Conversion {
  const parseSourceDate = createDateParser('monthFirst');
  const skipCounts = new Map<SkipReason, number>();
  function countSkip(reason: SkipReason): void {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
  }

  const usableRows: RowCells[] = [];
  for (const { cells } of table.rows) {
    const getCell = (heading: string): string =>
      cells[table.header.cells.indexOf(heading)] ?? '';
    const result =
      importer.findSkipReason(getCell) ??
      cleanRow(importer.convertRow(getCell), parseSourceDate);
    if (typeof result === 'string') {
      countSkip(result);
    } else {
      usableRows.push(result);
    }
  }

  // The lowest id of a repeated site wins, whatever order the publisher's next file has.
  usableRows.sort(({ id: leftId = '' }, { id: rightId = '' }) =>
    leftId < rightId ? -1 : 1,
  );
  const rowsBySiteKey = new Map<string, RowCells>();
  for (const row of usableRows) {
    const siteKey = createSiteKey(row);
    if (rowsBySiteKey.has(siteKey)) {
      countSkip('repeats a name and address');
    } else {
      rowsBySiteKey.set(siteKey, row);
    }
  }
  return { rows: [...rowsBySiteKey.values()], skipCounts };
}

/** Writes a publisher's file as an editor's spreadsheet, and returns the lines of its report. */
export async function runImport(
  importer: Importer,
  filePath: string,
  outputPath: string,
): Promise<string[]> {
  if (path.resolve(filePath) === path.resolve(outputPath)) {
    throw createFileError(
      outputPath,
      'This is the file being imported. Give --output another name.',
    );
  }
  const table = await readSourceTable(importer, filePath);
  const { rows, skipCounts } = convertTable(importer, table);
  if (rows.length === 0) {
    throw createFileError(
      filePath,
      'This file has no site that can be listed. Download it again.',
    );
  }

  const cellRows = rows.map((row) =>
    OUTPUT_COLUMNS.map((column) => row[column] ?? ''),
  );
  await writeOutputFile(
    outputPath,
    '.csv',
    formatCsv([OUTPUT_COLUMNS, ...cellRows]),
  );
  return [
    `Read ${formatCount(table.rows.length, 'row')} from ${filePath}`,
    `Skipped ${formatCount(table.rows.length - rows.length, 'row')}`,
    ...[...skipCounts]
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .map(([reason, count]) => formatCountLine(count, reason)),
    `Wrote ${outputPath}: ${formatCount(rows.length, 'row')}`,
  ];
}
