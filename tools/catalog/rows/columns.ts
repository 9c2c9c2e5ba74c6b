import { distance } from 'fastest-levenshtein';

import { getLanguageName } from '@/lib/i18n/languageNames';
import { TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';

import type { Problem } from '../problems';
import type { Table } from '../spreadsheet/types';
import { createLookupKey, createVocabulary } from '../text';

const TRANSLATIONS = (['name', 'description'] as const).flatMap((field) =>
  TRANSLATED_LANGUAGES.map((language) => ({
    column: `${field}_${language}` as const,
    field,
    languageName: getLanguageName(language, 'en'),
  })),
);

/** `name_es`, `description_es` and their like, for each of the app's languages. */
export const TRANSLATION_COLUMNS = TRANSLATIONS.map(({ column }) => column);

export const COLUMNS = [
  'id',
  'alias_ids',
  'name',
  'description',
  ...TRANSLATION_COLUMNS,
  'service_types',
  'topics',
  'service_area',
  'street',
  'city',
  'state',
  'zip',
  'lat',
  'lon',
  'phone',
  'text_number',
  'text_keyword',
  'website',
  'languages',
  'cost',
  'hours',
  'sources',
  'source_date',
  'is_confidential',
  'status',
] as const;

export type Column = (typeof COLUMNS)[number];

export const REQUIRED_COLUMNS: Column[] = ['id', 'name', 'service_types'];

const ALIASES: Partial<Record<Column, string[]>> = {
  name: ['name en'],
  description: ['description en'],
  ...Object.fromEntries(
    TRANSLATIONS.map(({ column, field, languageName }) => [
      column,
      [`${field} ${languageName}`, `${languageName} ${field}`],
    ]),
  ),
  service_types: ['service type'],
  street: ['address', 'street address'],
  zip: ['zip code', 'postal code'],
  lat: ['latitude'],
  lon: ['longitude', 'long', 'lng'],
  phone: ['phone number', 'telephone'],
  website: ['url'],
  languages: ['language', 'languages spoken'],
  hours: ['hours of operation', 'opening hours'],
  sources: ['source'],
  is_confidential: [
    'confidential',
    'confidential address',
    'confidential yes no',
    'is confidential yes no',
  ],
};

const COLUMN_VOCABULARY = createVocabulary(
  COLUMNS.map((column) => [column, [column, ...(ALIASES[column] ?? [])]]),
);

/** Ignoring such a heading would publish the address of a marked row that is not a shelter. */
const SECRECY_KEY_PATTERN =
  /^(?:is)?confiden[ct]ial|^(?:private|privado|secret|hide|donotpublish)(?:address)?$/;

/** A heading is a misspelled column if at most this share of its letters differs. */
const MAX_MISSPELLING_RATIO = 0.25;

/** Shorter words differ by one letter by chance, as "Host" and "cost" do. */
const MIN_MISSPELLING_LENGTH = 5;

/** Returns true if `cells` name a required column and one more. A title can name one by chance. */
export function isEditorHeader(cells: string[]): boolean {
  const columns = cells.flatMap(
    (cell) => COLUMN_VOCABULARY.findValue(cell) ?? [],
  );
  return (
    columns.length >= 2 &&
    columns.some((column) => REQUIRED_COLUMNS.includes(column))
  );
}

/** Returns the column that an unknown `heading` was probably meant to be. */
function findIntendedColumn(heading: string): Column | undefined {
  const key = createLookupKey(heading);
  if (SECRECY_KEY_PATTERN.test(key)) {
    return 'is_confidential';
  }
  if (key.length < MIN_MISSPELLING_LENGTH) {
    return undefined;
  }
  const column = COLUMN_VOCABULARY.findClosestValue(heading);
  const maxEditCount = Math.ceil(key.length * MAX_MISSPELLING_RATIO);
  return column && distance(key, createLookupKey(column)) <= maxEditCount
    ? column
    : undefined;
}

export interface HeaderMapping {
  /** The column of each cell index; undefined where the column is ignored. */
  columns: (Column | undefined)[];
  ignoredHeadings: string[];
  problems: Problem[];
}

export function mapHeader(
  { file, header }: Table,
  requiredColumns: Column[],
): HeaderMapping {
  const columns = header.cells.map((cell) => COLUMN_VOCABULARY.findValue(cell));
  const missingColumns = new Set(
    requiredColumns.filter((column) => !columns.includes(column)),
  );
  const ignoredHeadings: string[] = [];
  const problems: Problem[] = [];

  function reportProblem(column: string, message: string): void {
    problems.push({ file, rowNumber: header.rowNumber, column, message });
  }

  header.cells.forEach((heading, index) => {
    const column = columns[index];
    if (column && columns.indexOf(column) < index) {
      reportProblem(
        heading,
        `Two columns mean "${column}". Merge them into one.`,
      );
    }
    if (column || heading === '') {
      return;
    }
    const intendedColumn = findIntendedColumn(heading);
    if (intendedColumn && !columns.includes(intendedColumn)) {
      missingColumns.delete(intendedColumn);
      reportProblem(
        heading,
        `This heading is not known. Did you mean "${intendedColumn}"? If the column is for your own use, start its heading with "Notes".`,
      );
    } else {
      ignoredHeadings.push(heading);
    }
  });
  for (const column of missingColumns) {
    reportProblem(
      column,
      `This column is missing. Add a column headed "${column}".`,
    );
  }
  return { columns, ignoredHeadings, problems };
}
