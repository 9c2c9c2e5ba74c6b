import path from 'node:path';

import { writeOutputFile } from '../files';
import { createFileError } from '../problems';
import type { Column } from '../rows/columns';
import { formatCsv } from '../spreadsheet/csv';
import { readTables } from '../spreadsheet/readTables';
import type { Table } from '../spreadsheet/types';
import { formatCount, formatCountLine } from '../text';
import { convertTable } from './convertTable';
import type { Importer } from './types';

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
