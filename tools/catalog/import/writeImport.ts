import { existsSync, statSync } from 'node:fs';

import { revealsLocation } from '../confidential/locationText';
import { writeOutputFile } from '../files';
import { collectProblems, createFileError } from '../problems';
import { type Column, isEditorHeader } from '../rows/columns';
import { formatCsv } from '../spreadsheet/csv';
import { readTables } from '../spreadsheet/readTables';
import type { Table } from '../spreadsheet/types';
import { formatCount, formatCountLine } from '../text';
import type {
  ImportOrigin,
  ImportResult,
  SkippedRow,
  SkipReason,
} from './types';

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

/** Each is written only if a row has a value in it. */
const EXTRA_OUTPUT_COLUMNS: Column[] = [
  'description',
  'service_area',
  'text_number',
  'text_keyword',
  'languages',
  'hours',
  'is_confidential',
  'alias_ids',
];

function hasOrigin(
  { header, rows }: Table,
  { idPrefix, source }: ImportOrigin,
): boolean {
  const idIndex = header.cells.indexOf('id');
  const sourceIndex = header.cells.indexOf('sources');
  // A confidential row omits a source that looks like a street.
  const allowedSources = revealsLocation(source) ? [source, ''] : [source];
  return (
    rows.length > 0 &&
    rows.every(
      ({ cells }) =>
        cells[idIndex]?.startsWith(`${idPrefix}-`) &&
        allowedSources.some((text) => text === cells[sourceIndex]),
    )
  );
}

/** Returns the one of `origins` that every row of the file at `filePath` has, if there is one. */
export async function findImportOrigin<Origin extends ImportOrigin>(
  filePath: string,
  origins: Origin[],
): Promise<Origin | undefined> {
  const { tables = [] } =
    (await collectProblems(readTables(filePath, isEditorHeader), [])) ?? {};
  return origins.find(
    (origin) =>
      tables.length > 0 && tables.every((table) => hasOrigin(table, origin)),
  );
}

/** Throws an InputError unless `outputPath` is new, empty or an earlier import of `origin`. */
async function assertReplaceable(
  outputPath: string,
  origin: ImportOrigin,
): Promise<void> {
  const hasContent = existsSync(outputPath) && statSync(outputPath).size > 0;
  if (hasContent && !(await findImportOrigin(outputPath, [origin]))) {
    throw createFileError(
      outputPath,
      'This file holds something other than an earlier import of this list, and would be overwritten. Give --output another name.',
    );
  }
}

/** Returns the number of rows for each reason, the largest first. */
export function countSkipReasons(
  skippedRows: SkippedRow[],
): [SkipReason, number][] {
  const countsByReason = new Map<SkipReason, number>();
  for (const { reason } of skippedRows) {
    countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
  }
  return [...countsByReason].sort(
    ([, leftCount], [, rightCount]) => rightCount - leftCount,
  );
}

/** Writes the rows of an import as an editor's spreadsheet, and returns the lines of its report. */
export async function writeImport(
  outputPath: string,
  origin: ImportOrigin,
  { rows, skippedRows }: ImportResult,
): Promise<string[]> {
  await assertReplaceable(outputPath, origin);
  const columns = OUTPUT_COLUMNS.concat(
    EXTRA_OUTPUT_COLUMNS.filter((column) =>
      rows.some(({ cells }) => cells[column]),
    ),
  );
  const cellRows = rows.map(({ cells }) =>
    columns.map((column) => cells[column] ?? ''),
  );
  await writeOutputFile(outputPath, '.csv', formatCsv([columns, ...cellRows]));
  return [
    `Read ${formatCount(rows.length + skippedRows.length, 'row')}`,
    `Skipped ${formatCount(skippedRows.length, 'row')}`,
    ...countSkipReasons(skippedRows).map(([reason, count]) =>
      formatCountLine(count, reason),
    ),
    `Wrote ${outputPath}: ${formatCount(rows.length, 'row')}`,
  ];
}
