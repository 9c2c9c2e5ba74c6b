import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';

import { type Language, TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';

import type { TextFile } from './types';
import { formatCsv } from '../catalog/spreadsheet/csv';

const TRANSLATED_FIELDS = ['name', 'description'];

type CatalogRow = Record<string, string>;

/** A nationwide line's description is always translated, and another cell only if some language has it. A brand name has no translation. */
function needsTranslation(row: CatalogRow, field: string): boolean {
  return (
    Boolean(row[field]) &&
    ((field === 'description' && row.service_area === 'nationwide') ||
      TRANSLATED_LANGUAGES.some((language) => row[`${field}_${language}`]))
  );
}

/** Returns `columns` with those of `language`, each after the other translations of its field. */
function addLanguageColumns(columns: string[], language: Language): string[] {
  const allColumns = [...columns];
  for (const field of TRANSLATED_FIELDS) {
    const column = `${field}_${language}`;
    if (!allColumns.includes(column)) {
      const lastIndex = allColumns.findLastIndex((name) =>
        name.startsWith(field),
      );
      allColumns.splice(lastIndex + 1, 0, column);
    }
  }
  return allColumns;
}

/** Reads the names and descriptions in the project's CSV file of nationwide and statewide lines. */
export function readCatalogFile(
  filePath: string,
  language: Language,
): TextFile {
  const { data: rows, meta } = parse<CatalogRow>(
    readFileSync(filePath, 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  const entries = rows.flatMap((row) =>
    TRANSLATED_FIELDS.filter((field) => needsTranslation(row, field)).map(
      (field) => ({
        row,
        column: `${field}_${language}`,
        key: `catalog/${row.id}.${field}`,
        englishText: row[field] ?? '',
        translation: row[`${field}_${language}`] ?? '',
      }),
    ),
  );

  return {
    filePath,
    entries,
    formatContent(getText) {
      const columns = addLanguageColumns(meta.fields ?? [], language);
      for (const entry of entries) {
        entry.row[entry.column] = getText(entry);
      }
      return formatCsv([
        columns,
        ...rows.map((row) => columns.map((column) => row[column] ?? '')),
      ]).replaceAll('\r\n', meta.linebreak);
    },
  };
}
