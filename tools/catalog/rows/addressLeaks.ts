import { convertDigitsToAscii } from '@/lib/format/digits';

import type { Address } from './address';
import { type Column, TRANSLATION_COLUMNS } from './columns';
import type { RowReader } from './rowReader';
import {
  getBuildingWords,
  isStreetQualifier,
  splitAddressWords,
} from './streetWords';

/** The columns whose text reaches the feed of a confidential row. */
const PUBLISHED_TEXT_COLUMNS: Column[] = [
  'id',
  'name',
  'description',
  ...TRANSLATION_COLUMNS,
  'city',
  'website',
  'cost',
  'hours',
  'sources',
];

/** These reveal a location even if the address columns are empty. */
const LOCATION_PATTERNS = [
  // The lookahead excludes counts, as in "24 hour street outreach".
  /(?<![\w/])\d+ (?:(?!(?:hours?|days?|years?|and|for|in|of|on|or|the|to) )[\w.]+ ){1,3}(?:ave|avenue|blvd|boulevard|hwy|lane|ln|pkwy|rd|road|street)\b/i,
  // These suffixes have other meanings, so the street name must be capitalized.
  /(?<![\w/])\d+ (?:[A-Z\d][\w.]* ){1,3}(?:Ct|Dr|DR|Drive|DRIVE|Pl|St|ST)\b/,
  /\d\.\d{3,} ?, ?-?\d+\.\d{3,}/,
  /\bmaps\.(?:app|apple|google)\.|\b(?:bing\.com|goo\.gl|google\.com)\/maps|\b(?:openstreetmap\.org|waze\.com)/i,
];

/** Spans "100 de la calle Oak" from its house number. */
const ADDRESS_WINDOW_WORD_COUNT = 4;

/** Stands in for the street's name, which Arabic text transliterates. */
const ARABIC_STREET_WORD = 'شارع';

/** The number alone proves nothing: it also occurs in "1-800" and "100% free". */
function mentionsHouseNumber(
  textWords: string[],
  houseNumber: string,
  streetWords: string[],
): boolean {
  const nameWords = streetWords
    .filter((word) => !isStreetQualifier(word))
    .concat(ARABIC_STREET_WORD);
  return textWords.some(
    (word, index) =>
      word === houseNumber &&
      textWords
        .slice(
          Math.max(0, index - ADDRESS_WINDOW_WORD_COUNT),
          index + ADDRESS_WINDOW_WORD_COUNT + 1,
        )
        .some((nearbyWord) => nameWords.includes(nearbyWord)),
  );
}

/** Finds "Oak Street" for "N Oak St". A name of one word is too common to count. */
function mentionsStreetName(
  textWords: string[],
  streetWords: string[],
): boolean {
  return (
    streetWords.length > 1 &&
    ` ${textWords.join(' ')} `.includes(` ${streetWords.slice(-2).join(' ')} `)
  );
}

function mentionsStreet(text: string, street: string): boolean {
  const [houseNumber = '', ...streetWords] = getBuildingWords(street);
  // A street cell with no house number holds a remark, such as "Confidential".
  if (!/^\d/.test(houseNumber)) {
    return false;
  }
  const textWords = splitAddressWords(text);
  return (
    mentionsHouseNumber(textWords, houseNumber, streetWords) ||
    mentionsStreetName(textWords, streetWords)
  );
}

function revealsAddress(text: string, { street, zipRecord }: Address): boolean {
  return (
    LOCATION_PATTERNS.some((pattern) => pattern.test(text)) ||
    (zipRecord !== undefined && text.split(/\D+/).includes(zipRecord.zip)) ||
    (street !== undefined && mentionsStreet(text, street))
  );
}

/** Reports each published cell of a confidential row that gives its `address` away. */
export function checkAddressLeaks(row: RowReader, address: Address): void {
  for (const column of PUBLISHED_TEXT_COLUMNS) {
    const text = row.getText(column);
    const isReported = row.problems.some(
      (problem) => problem.column === column,
    );
    if (
      text &&
      !isReported &&
      revealsAddress(convertDigitsToAscii(text), address)
    ) {
      row.reportProblem(
        column,
        'This row is confidential, but the cell seems to reveal its location, and anyone can read the feed. Remove the street, house number, ZIP code or map link from the cell.',
      );
    }
  }
}
