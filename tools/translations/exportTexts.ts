import { Workbook } from 'exceljs';
import { existsSync } from 'node:fs';

import { getTextDirection, type Language } from '@/lib/i18n/languages';

import { computeChecksum, getHeadings, type ReviewRow } from './reviewSheet';
import { readTextFiles } from './textFiles';
import { getExtension, replaceFile } from '../catalog/files';
import { createFileError } from '../catalog/problems';
import { formatCsv } from '../catalog/spreadsheet/csv';
import { formatCount, formatNumber } from '../catalog/text';

const COLUMNS: { key: keyof ReviewRow; width: number }[] = [
  { key: 'englishText', width: 60 },
  { key: 'translation', width: 60 },
  { key: 'note', width: 32 },
  { key: 'key', width: 48 },
  { key: 'checksum', width: 12 },
];

/** Keeps Excel from turning what the reviewer types into a date, number or formula. */
const TEXT_NUMBER_FORMAT = '@';

async function formatWorkbook(
  rows: string[][],
  language: Language,
): Promise<Buffer> {
  const workbook = new Workbook();
  const sheet = workbook.addWorksheet('Texts', {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  sheet.columns = COLUMNS.map(({ key, width }) => ({
    width,
    style: {
      numFmt: TEXT_NUMBER_FORMAT,
      alignment: {
        vertical: 'top',
        wrapText: true,
        readingOrder:
          key === 'translation' ? getTextDirection(language) : 'ltr',
      },
    },
  }));
  sheet.addRows(rows);
  sheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Writes every text of `language` beside its English to `outputPath`, and returns the command's output. */
export async function exportTexts(
  projectDirectory: string,
  language: Language,
  outputPath: string,
): Promise<string[]> {
  const extension = getExtension(outputPath);
  if (!['.xlsx', '.csv'].includes(extension)) {
    throw createFileError(
      outputPath,
      'Give --output a file name that ends in .xlsx or .csv.',
    );
  }
  if (existsSync(outputPath)) {
    throw createFileError(
      outputPath,
      "This file exists, and may hold a reviewer's work. Delete it, or give --output another name.",
    );
  }

  const files = await readTextFiles(projectDirectory, language);
  const entries = files.flatMap((file) => file.entries);
  const reviewRows = entries.map((entry): ReviewRow => ({
    ...entry,
    note: entry.note ?? '',
    checksum: computeChecksum(entry.translation),
  }));
  const rows = [getHeadings(language), ...reviewRows].map((row) =>
    COLUMNS.map(({ key }) => row[key]),
  );
  await replaceFile(
    outputPath,
    extension === '.csv'
      ? formatCsv(rows)
      : await formatWorkbook(rows, language),
  );

  const missingEntries = entries.filter((entry) => entry.translation === '');
  return [
    `Wrote ${outputPath}: ${formatCount(entries.length, 'text')}, ${formatNumber(missingEntries.length)} with no translation.`,
  ];
}
