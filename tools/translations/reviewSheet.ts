import { createHash } from 'node:crypto';

import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';

import { cleanCell } from '../catalog/spreadsheet/cleanCell';

/** One row of the spreadsheet that a reviewer edits. */
export type ReviewRow = Record<
  'englishText' | 'translation' | 'note' | 'key' | 'checksum',
  string
>;

/** The translation's heading is the language's English name, which tells the import whose texts these are. */
export function getHeadings(language: Language): ReviewRow {
  return {
    englishText: 'English',
    translation: getLanguageName(language, 'en'),
    note: 'Note',
    key: 'Key',
    checksum: 'Checksum',
  };
}

/**
 * Identifies the exported translation, so that a row that the reviewer left alone
 * never undoes a later change in the project. The prefix keeps Excel from reading a number.
 */
export function computeChecksum(translation: string): string {
  const hash = createHash('sha256').update(cleanCell(translation));
  return `x${hash.digest('hex').slice(0, 8)}`;
}
