import { difference } from 'es-toolkit';

import { convertDigitsToAscii } from '@/lib/format/digits';
import { type Language, LOCALES } from '@/lib/i18n/languages';

import type { TextEntry } from './types';
import { CellError } from '../catalog/cells/cellError';
import {
  assertUndamagedText,
  parseTranslation,
} from '../catalog/cells/damagedText';

const PLACEHOLDER_PATTERN = /{{ ?(\w+)(?:, ?(lowercase|number))? ?}}/g;

/** A full phone number, or a short one such as 911, 211 or 988. */
const PHONE_NUMBER_PATTERN = /(?<!\d)(?:\d{3}-\d{3}-\d{4}|[2-9]11|988)(?!\d)/g;

function listPlaceholderNames(text: string): string[] {
  return Array.from(
    text.matchAll(PLACEHOLDER_PATTERN),
    ([, name = '']) => name,
  );
}

function assertPlaceholders(text: string, entry: TextEntry): void {
  if (/[{}]/.test(text.replace(PLACEHOLDER_PATTERN, ''))) {
    throw new CellError(
      'A placeholder is mistyped. Copy it from the English, with two braces on each side.',
    );
  }
  const names = listPlaceholderNames(text);
  const englishNames = listPlaceholderNames(entry.englishText);
  const [unknownName] = difference(names, englishNames);
  if (unknownName) {
    throw new CellError(
      `The English has no {{${unknownName}}}. Copy each placeholder without translating it.`,
    );
  }
  const missingName = difference(englishNames, names).find(
    (name) => name !== 'count' || !entry.isCountOptional,
  );
  if (missingName) {
    throw new CellError(
      `{{${missingName}}} is missing. Put it where the app should write its value.`,
    );
  }
}

function assertPhoneNumbers(text: string, { englishText }: TextEntry): void {
  const [missingNumber] = difference(
    englishText.match(PHONE_NUMBER_PATTERN) ?? [],
    text.match(PHONE_NUMBER_PATTERN) ?? [],
  );
  if (missingNumber) {
    throw new CellError(
      `The phone number ${missingNumber} is missing. Copy it from the English.`,
    );
  }
}

/** Returns a reviewer's `cellText` with Western digits and evenly spaced placeholders. Throws a CellError if the app cannot use it for `entry`. */
export function parseCorrection(
  cellText: string,
  entry: TextEntry,
  language: Language,
): string {
  if (cellText === '') {
    throw new CellError(
      'The cell is empty. Write the translation, or delete the row to keep the current one.',
    );
  }
  assertUndamagedText(cellText);
  const text = convertDigitsToAscii(
    parseTranslation(cellText, LOCALES[language].script),
  ).replace(PLACEHOLDER_PATTERN, (_match, name: string, format?: string) =>
    format ? `{{${name}, ${format}}}` : `{{${name}}}`,
  );
  assertPlaceholders(text, entry);
  assertPhoneNumbers(text, entry);
  entry.validateText?.(text);
  return text;
}
