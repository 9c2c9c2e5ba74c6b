import { convertDigitsToAscii } from '@/lib/format/digits';
import { STATE_NAME_BY_CODE } from '@/lib/geo/states';
import type { ZipRecord } from '@/lib/geo/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { createLookupKey, createVocabulary } from '../text';
import { CellError } from './cellError';
import { parseList } from './list';

const STATES = createVocabulary([
  ...[...STATE_NAME_BY_CODE].map(
    ([code, name]) => [code, [code, name]] as const,
  ),
  ['DC', ['Washington DC']],
]);

/** The comma of "Washington, DC", which does not separate two states. */
const CAPITAL_COMMA_PATTERN =
  /(?<=\bwashington) ?,(?= ?(?:d\.? ?c\b|district))/i;

const NATIONWIDE_KEYS = ['nationwide', 'national', 'us', 'usa', 'unitedstates'];

const ZIP_LENGTH = 5;

/** Excel strips up to two leading zeros, from a ZIP+4 too. */
const ZIP_PATTERN = /^'?(\d{3,5})(?:\s?[-–]?\s?\d{4})?$/;

const COORDINATE_PATTERN = /^([-−–+]?) ?(\d{1,3}(?:[.,]\d+)?) ?°? ?([NSEW]?)$/i;

/** About one meter. */
const COORDINATE_DECIMAL_COUNT = 5;

export function parseState(text: string): string {
  const state = STATES.findValue(text);
  if (!state) {
    throw new CellError(
      `"${text}" is not a US state or territory. Write a two-letter code, such as IL.`,
    );
  }
  return state;
}

export function parseServiceArea(text: string): 'nationwide' | string[] {
  if (NATIONWIDE_KEYS.includes(createLookupKey(text))) {
    return 'nationwide';
  }
  const listText = text.replace(CAPITAL_COMMA_PATTERN, ' ');
  if (listText !== text && listText.includes(',')) {
    throw new CellError(
      'In a list with commas, Washington, DC could be one area or two. Write DC for the capital and WA for the state.',
    );
  }
  return parseList(
    listText,
    STATES.findValue,
    (itemText) =>
      `"${itemText}" is not a state. Leave the cell empty for a resource that people visit, or write "nationwide" or a state code, such as IL.`,
  );
}

function findZipDigits(text: string): string | undefined {
  return ZIP_PATTERN.exec(convertDigitsToAscii(text))?.[1];
}

/** Returns true if `text` is a ZIP code only after leading zeros are added. */
export function isShortZip(text: string): boolean {
  return (findZipDigits(text)?.length ?? ZIP_LENGTH) < ZIP_LENGTH;
}

export function parseZipCell(text: string): ZipRecord {
  const zip = findZipDigits(text)?.padStart(ZIP_LENGTH, '0');
  if (!zip) {
    throw new CellError(
      `"${text}" is not a ZIP code. Write five digits, such as 60601.`,
    );
  }
  const zipRecord = bundledZipLookup.findByZip(zip);
  if (!zipRecord) {
    throw new CellError(
      `ZIP code "${text}" was not found. Check it. If it is new, leave the cell empty and fill in lat and lon.`,
    );
  }
  return zipRecord;
}

/** Parses decimal degrees, with a decimal point or comma and a sign or compass letter. */
export function parseCoordinate(text: string): number {
  const [, sign = '', digits = '', direction = ''] =
    COORDINATE_PATTERN.exec(convertDigitsToAscii(text)) ?? [];
  const degrees = Number.parseFloat(digits.replace(',', '.'));
  if (Number.isNaN(degrees) || degrees > 180) {
    throw new CellError(
      `"${text}" is not a coordinate. Write degrees with decimals, such as 41.8858 or -87.6181.`,
    );
  }
  const isNegative = /[-−–SW]/i.test(sign + direction);
  return (
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)) * (isNegative ? -1 : 1)
  );
}
