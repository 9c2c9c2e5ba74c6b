import { getLanguageName } from '@/lib/i18n/languageNames';

import { parseCorrection } from './parseCorrection';
import { readReviewFile, type ReviewFile } from './readReviewFile';
import { computeChecksum, type ReviewRow } from './reviewSheet';
import { readTextFiles } from './textFiles';
import type { TextEntry } from './types';
import { CellError } from '../catalog/cells/cellError';
import { assertUndamagedText } from '../catalog/cells/damagedText';
import { replaceFile } from '../catalog/files';
import { InputError, type Problem } from '../catalog/problems';
import { cleanCell } from '../catalog/spreadsheet/cleanCell';
import { formatCount } from '../catalog/text';

/** Throws a CellError unless the project still has the text that `row` translates. */
function findEntry(
  row: ReviewRow,
  entryByKey: Map<string, TextEntry>,
): TextEntry {
  const entry = entryByKey.get(row.key);
  if (entry === undefined) {
    throw new CellError(
      `The app has no text with the key "${row.key}". Restore the key, or delete the row.`,
    );
  }
  assertUndamagedText(row.englishText);
  if (row.englishText !== cleanCell(entry.englishText)) {
    throw new CellError(
      `The app's English is "${entry.englishText}". Check the translation against it, then copy it into the English column.`,
    );
  }
  return entry;
}

/** Returns the new text of each entry that the reviewer changed. Throws one InputError with the problems of all rows. */
function readCorrections(
  { language, rows }: ReviewFile,
  entries: TextEntry[],
): Map<TextEntry, string> {
  const entryByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const editedRows = rows.filter(
    (row) => computeChecksum(row.translation) !== row.checksum,
  );
  const corrections = new Map<TextEntry, string>();
  const problems: Problem[] = [];

  for (const row of editedRows) {
    try {
      const entry = findEntry(row, entryByKey);
      const text = parseCorrection(row.translation, entry, language);
      if ((corrections.get(entry) ?? text) !== text) {
        throw new CellError(
          `An earlier row corrects "${row.key}" differently. Delete one of the two.`,
        );
      }
      corrections.set(entry, text);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      problems.push({ ...row.position, message: error.message });
    }
  }

  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return new Map(
    [...corrections].filter(
      ([entry, text]) => text !== cleanCell(entry.translation),
    ),
  );
}

/** Writes the corrections in `inputPath` to the project, or none if any has a problem. Returns the command's output. */
export async function importTexts(
  projectDirectory: string,
  inputPath: string,
): Promise<string[]> {
  const reviewFile = await readReviewFile(inputPath);
  const files = await readTextFiles(projectDirectory, reviewFile.language);
  const corrections = readCorrections(
    reviewFile,
    files.flatMap((file) => file.entries),
  );
  const languageName = getLanguageName(reviewFile.language, 'en');
  if (corrections.size === 0) {
    return [`No new corrections were found in the column ${languageName}.`];
  }

  const changedFiles = files
    .filter(({ entries }) => entries.some((entry) => corrections.has(entry)))
    .map(({ filePath, formatContent }) => ({
      filePath,
      content: formatContent(
        (entry) => corrections.get(entry) ?? entry.translation,
      ),
    }));
  for (const { filePath, content } of changedFiles) {
    await replaceFile(filePath, content);
  }
  return [
    `Changed ${formatCount(corrections.size, `${languageName} text`)} in:`,
    ...changedFiles.map(({ filePath }) => `  ${filePath}`),
    'Now run: npm run generate:languages',
  ];
}
