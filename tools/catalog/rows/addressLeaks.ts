import { convertDigitsToAscii } from '@/lib/format/digits';

import type { Address } from './address';
import type { Column } from './columns';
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
  'name_es',
  'name_ar',
  'description',
  'description_es',
  'description_ar',
  'city',
  'website',
  'cost',
  'hours',
  'sources',
];

/** These reveal a location even if the address columns are empty. */
const LOCATION_PATTERNS = [
  /\b\d+ (?:[A-Z\d][\w.]* ){1,3}(?:Ave|Avenue|Blvd|Boulevard|Ct|Dr|Drive|Lane|Ln|Pkwy|Pl|Rd|Road|St|Street)\b/,
  /\d\.\d{3,} ?, ?-?\d+\.\d{3,}/,
  /\bmaps\.(?:app|apple|google)\.|\b(?:bing\.com|goo\.gl|google\.com)\/maps|\b(?:openstreetmap\.org|waze\.com)/i,
];

/** Returns a key that finds "12 N Oak St" inside "at 12 Oak Street". */
function createPhraseKey(words: string[]): string {
  return ` ${words.filter((word) => !isStreetQualifier(word)).join(' ')} `;
}

function mentionsStreet(text: string, street: string): boolean {
  const textWords = splitAddressWords(text);
  const buildingWords = getBuildingWords(street);
  const [houseNumber = '', ...streetNameWords] = buildingWords;
  // A street cell with no house number holds a remark, such as "Confidential".
  if (!/^\d/.test(houseNumber)) {
    return false;
  }
  return (
    // A translation keeps the house number. One or two digits also occur in hours.
    (houseNumber.length > 2 && textWords.includes(houseNumber)) ||
    createPhraseKey(textWords).includes(createPhraseKey(buildingWords)) ||
    (streetNameWords.length > 1 &&
      ` ${textWords.join(' ')} `.includes(
        ` ${streetNameWords.slice(-2).join(' ')} `,
      ))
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
