import { Command, InvalidArgumentError } from 'commander';

import { convertTable } from './convertTable';
import {
  type Field,
  FIELDS,
  isListHeader,
  isSameHeading,
  type NamedColumn,
} from './headings';
import { createLayout, type ListLayout } from './listRecords';
import { parseServiceTypes } from '../../cells/serviceTypes';
import { createFileError } from '../../problems';
import { runCommand } from '../../runCommand';
import { cleanCell } from '../../spreadsheet/cleanCell';
import { readTables } from '../../spreadsheet/readTables';
import type { Table } from '../../spreadsheet/types';
import { importPartnerRows } from '../partner/importPartnerRows';
import {
  addPartnerOptions,
  createOptionParser,
} from '../partner/partnerOptions';
import type { PartnerOptions } from '../partner/types';

interface ListOptions extends PartnerOptions {
  serviceTypes: string[];
  column?: NamedColumn[];
}

const LOCATION_FIELDS: Field[] = [
  'street',
  'city',
  'city_state_zip',
  'zip',
  'lat',
  'coordinates',
];

function assertHeadings(
  filePath: string,
  tables: Table[],
  namedColumns: NamedColumn[],
): void {
  if (tables.length === 0) {
    throw createFileError(
      filePath,
      'No row has headings for a name and for an address, a phone or a website. Say which columns hold them, as in --column "name=Who" --column "street=Where".',
    );
  }
  const headings = tables.flatMap(({ header }) => header.cells);
  for (const { heading } of namedColumns) {
    if (!headings.some((text) => isSameHeading(text, heading))) {
      throw createFileError(
        filePath,
        `No column is headed "${heading}". Check --column.`,
      );
    }
  }
}

function describeUnusedColumns(
  { file, header }: Table,
  { unusedIndexes }: ListLayout,
): string[] {
  const headings = unusedIndexes.flatMap((index) => header.cells[index] || []);
  return headings.length > 0
    ? [
        `${file}: These columns were not imported: "${headings.join('", "')}". Name any that you need with --column.`,
      ]
    : [];
}

/** Writes a partner's spreadsheet in the editor's columns, and returns the lines of its report. */
export async function runListImport(
  filePath: string,
  options: ListOptions,
): Promise<string[]> {
  const { serviceTypes, column: namedColumns = [] } = options;
  const { tables, ignoredSheets } = await readTables(filePath, (cells) =>
    isListHeader(cells.map(cleanCell), namedColumns),
  );
  assertHeadings(filePath, tables, namedColumns);

  const sheets = tables.map((table) => ({
    table,
    layout: createLayout(table, namedColumns),
  }));
  const hasLocationColumn = sheets.some(({ layout }) =>
    layout.fieldColumns.some(({ field }) => LOCATION_FIELDS.includes(field)),
  );
  const report = await importPartnerRows(
    {
      format: 'list',
      inputPath: filePath,
      rows: sheets.flatMap(({ table, layout }) =>
        convertTable(table, layout, serviceTypes),
      ),
      allowsRemoteServices: !hasLocationColumn,
    },
    options,
  );
  return [
    ...ignoredSheets.map(
      (sheet) =>
        `${sheet}: This sheet has no known headings, so it was not read.`,
    ),
    ...sheets.flatMap(({ table, layout }) =>
      describeUnusedColumns(table, layout),
    ),
    ...report,
  ];
}

function addNamedColumn(
  text: string,
  namedColumns: NamedColumn[] = [],
): NamedColumn[] {
  const [, fieldName, heading] = /^(\w+) ?= ?(.+)$/.exec(cleanCell(text)) ?? [];
  const field = FIELDS.find((name) => name === fieldName);
  if (!field || !heading) {
    throw new InvalidArgumentError(
      `Write a field, "=" and a heading, such as "name=Who". The fields are ${FIELDS.join(', ')}.`,
    );
  }
  return [...namedColumns, { field, heading }];
}

export function createListCommand(): Command {
  const command = new Command('list')
    .description("a partner's spreadsheet, in its own columns")
    .argument('<file>', 'a .csv, .tsv or .xlsx file')
    .requiredOption(
      '--service-types <ids>',
      'what every row offers, such as food_pantry,hot_meals',
      createOptionParser(parseServiceTypes),
    );
  return addPartnerOptions(command)
    .option(
      '--column <field=heading>',
      'the column that holds a field, if its heading is unusual; repeat for each',
      addNamedColumn,
    )
    .action((filePath: string, options: ListOptions) =>
      runCommand(() => runListImport(filePath, options)),
    );
}
