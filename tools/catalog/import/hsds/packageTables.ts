import path from 'node:path';

import type { PackageFile } from './types';
import { createFileError, type SourcePosition } from '../../problems';
import { parseCsv } from '../../spreadsheet/csv';

/** The file names that versions 1 to 3 and their publishers give each table. */
const FILE_NAME_PATTERNS = {
  services: /^services?$/,
  organizations: /^organi[sz]ations?$/,
  locations: /^locations?$/,
  serviceAtLocations: /^services?_at_locations?$/,
  addresses: /^(?:physical_)?address(?:es)?$/,
  phones: /^phones?$/,
  schedules: /^(?:regular_)?schedules?$/,
  languages: /^languages?$/,
  serviceAreas: /^service_areas?$/,
  costOptions: /^cost_options?$/,
  attributes: /^(?:(?:services?_)?attributes?|services?_taxonom(?:y|ies))$/,
  terms: /^taxonomy_terms?$/,
  // Terms in version 1, and whole vocabularies in version 3.
  taxonomies: /^taxonom(?:y|ies)$/,
};

type TableName = keyof typeof FILE_NAME_PATTERNS;

/** The version 3 name of each column that an earlier version names otherwise. */
const RENAMED_COLUMNS: Partial<Record<TableName, Record<string, string>>> = {
  locations: { website: 'url' },
  services: { website: 'url' },
  addresses: { state: 'state_province' },
  phones: { number_type: 'type' },
  schedules: { weekday: 'byday' },
  languages: { language: 'name' },
  serviceAreas: { service_area: 'name' },
  attributes: { service_id: 'link_id', taxonomy_id: 'taxonomy_term_id' },
  terms: { term: 'name' },
  taxonomies: { taxonomy_id: 'id' },
};

export type Fields = Record<string, string | undefined>;

interface PackageRow {
  position: SourcePosition;
  fields: Fields;
}

export function isTableFile(
  { filePath }: PackageFile,
  tableName: TableName,
): boolean {
  const { name, ext } = path.parse(filePath.toLowerCase());
  return (
    ext === '.csv' &&
    FILE_NAME_PATTERNS[tableName].test(name.replace(/[ -]/g, '_'))
  );
}

function isHeader(cells: string[]): boolean {
  return (
    cells.length > 1 && cells.some((cell) => /(?:^|_)id$/i.test(cell.trim()))
  );
}

async function readRows(
  { filePath, readBytes }: PackageFile,
  tableName: TableName,
): Promise<PackageRow[]> {
  const [sheet] = parseCsv(filePath, await readBytes(), isHeader);
  const header = sheet?.rows.find(({ cells }) => isHeader(cells));
  if (!sheet || !header) {
    throw createFileError(
      filePath,
      'This table has no "id" heading. Export it again, or remove the file.',
    );
  }

  const headings = header.cells.map((cell) => cell.toLowerCase());
  const keys = headings.map((heading) => {
    const newName = RENAMED_COLUMNS[tableName]?.[heading];
    return newName && !headings.includes(newName) ? newName : heading;
  });
  return sheet.rows
    .filter(({ rowNumber }) => rowNumber > header.rowNumber)
    .map(({ rowNumber, cells }) => ({
      position: { file: filePath, rowNumber },
      fields: Object.fromEntries(
        keys.map((key, index) => [key, cells[index]?.replace(/^null$/i, '')]),
      ),
    }));
}

/** Returns the rows of a table under the column names of version 3, or none if `files` lack it. */
export async function readTable(
  files: PackageFile[],
  tableName: TableName,
): Promise<PackageRow[]> {
  const tableFiles = files.filter((file) => isTableFile(file, tableName));
  return (
    await Promise.all(tableFiles.map((file) => readRows(file, tableName)))
  ).flat();
}

/** Returns a function that finds the rows of a table for which `getKey` gives a key. */
export async function indexTable(
  files: PackageFile[],
  tableName: TableName,
  getKey: (fields: Fields) => string | undefined,
): Promise<(key: string | undefined) => Fields[]> {
  const rowsByKey = new Map<string | undefined, Fields[]>();
  for (const { fields } of await readTable(files, tableName)) {
    const rows = rowsByKey.get(getKey(fields)) ?? [];
    rows.push(fields);
    rowsByKey.set(getKey(fields), rows);
  }
  return (key) => (key && rowsByKey.get(key)) || [];
}
