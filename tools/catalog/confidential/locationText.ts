import { convertDigitsToAscii } from '@/lib/format/digits';

import type { Address } from '../rows/address';
import {
  getBuildingWords,
  isStreetQualifier,
  splitAddressWords,
} from '../rows/streetWords';

/** Numbers whose form shows that they are not house numbers. */
const OTHER_NUMBER_PATTERNS = [
  // A phone number, in digits or with a word.
  /(?:\+?1[ .-]?)?\(?\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b(?: ?(?:x|ext\.?) ?\d+)?/g,
  /\b1-8\d\d-[\dA-Z-]{7,}(?: \(\d{4}\))?/g,
  // An SMS short code, as in "START to 88788".
  /\b[A-Z]{3,}\W? \p{L}{1,3} \d{5}\b|\b\d{6}\b/gu,
  // An immigration form.
  /\b[GIN]-\d{1,3}[A-Z]?\b/g,
  // A price or a percentage.
  /\$ ?\d[\d,.]*|\d+ ?%/g,
  // A time, a range of hours or ages, or "24/7".
  /\b\d{1,2}(?:(?:[:/-]| to )\d{1,2})+\b/g,
  /\b\d{1,2}[ -]?(?:[ap]\.?m|hours?|days?)\b/gi,
];

const SERVICE_CODE_PATTERN = /\b(?:[2-9]11|988)\b/g;

const YEAR_OR_ROUND_COUNT_PATTERN = /\b(?:(?:19|20)\d\d|\d00|\d+,000)\b/g;

const NUMBER_BEFORE_STREET_WORD_PATTERN =
  /\b\d+[a-z]?,? (?:(?!(?:and|for|in|of|on|or|the|to) )\S+ ){0,3}(?:ave|avenida|avenue|blvd|boulevard|calle|court|ct|dr|drive|highway|hwy|lane|ln|pkwy|pl|rd|road|st|street|way|شارع)(?!\p{L})/iu;

const NUMBER_BEFORE_NAME_PATTERN = /\b\d+[A-Z]? \p{Lu}/u;

/** Locations with no plain leading house number. */
const OTHER_ADDRESS_PATTERNS = [
  // "37-10 Main St", whose number looks like a range.
  /\b\d+-\d+ (?:[\p{Lu}\d]\S* ){1,3}(?:Ave|Avenue|Blvd|Boulevard|Court|Ct|Dr|Drive|Lane|Pl|Place|Rd|Road|St|Street)\b/u,
  // "Maple Court 14".
  /\p{Lu}\S* (?:Ave|Avenue|Blvd|Court|Drive|Lane|Rd|Road|St|Street)\.? #?\d{1,2}(?![\d:/-]| ?[ap]\.?m)/u,
  // "Calle Luna #12".
  /\b(?:Avenida|Calle) (?:\S+ ){1,3}#?\d/,
  // An intersection.
  /\b(?:[Cc]orner of|[Ee]squina de) [\p{Lu}\d]\S*(?: \S+)? (?:and|y|&) [\p{Lu}\d]|\b(?:Ave|Avenue|Blvd|Rd|Road|St|Street)\.? (?:and|at|&) (?:\S+ ){1,2}(?:Ave|Avenue|Blvd|Rd|Road|St|Street)\b/u,
];

const MAP_REFERENCE_PATTERN =
  /\d\.\d{3,} ?, ?-?\d+\.\d{3,}|\bmaps\.(?:app|apple|google)\.|\b(?:bing\.com|goo\.gl|google\.com)\/maps|\b(?:openstreetmap\.org|waze\.com)/i;

/** Any number counts as a house number unless its form shows otherwise. */
function hasStreetNumber(text: string): boolean {
  const remainder = OTHER_NUMBER_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '#'),
    text,
  );
  const withoutCodes = remainder.replace(SERVICE_CODE_PATTERN, '#');
  return (
    NUMBER_BEFORE_STREET_WORD_PATTERN.test(remainder) ||
    NUMBER_BEFORE_NAME_PATTERN.test(withoutCodes) ||
    /\d{3}/.test(withoutCodes.replace(YEAR_OR_ROUND_COUNT_PATTERN, '#'))
  );
}

/** Finds "100 Oak" and "Oak Street" for the `street` "100 N Oak St". */
function mentionsStreet(text: string, street: string): boolean {
  const [houseNumber = '', ...streetWords] = getBuildingWords(street);
  // A street cell with no house number holds a remark, such as "Confidential".
  if (!/^\d/.test(houseNumber)) {
    return false;
  }
  const words = splitAddressWords(text);
  const hasStreetName = streetWords.some(
    (word) => !isStreetQualifier(word) && words.includes(word),
  );
  const hasNameAndSuffix =
    streetWords.length > 1 &&
    ` ${words.join(' ')} `.includes(` ${streetWords.slice(-2).join(' ')} `);
  return (hasStreetName && words.includes(houseNumber)) || hasNameAndSuffix;
}

function mentionsAddress(
  text: string,
  { street, zipRecord }: Address,
): boolean {
  return (
    MAP_REFERENCE_PATTERN.test(text) ||
    OTHER_ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) ||
    (zipRecord !== undefined && text.split(/\D+/).includes(zipRecord.zip)) ||
    (street !== undefined && mentionsStreet(text, street))
  );
}

/** Returns true if `text` holds anything like a street number, or a part of `address`. */
export function revealsLocation(text: string, address: Address = {}): boolean {
  const asciiText = convertDigitsToAscii(text);
  return hasStreetNumber(asciiText) || mentionsAddress(asciiText, address);
}

/** Like `revealsLocation` for an id or a URL, in which a number alone means nothing. */
export function identifierRevealsLocation(
  identifier: string,
  address: Address = {},
): boolean {
  return (
    NUMBER_BEFORE_STREET_WORD_PATTERN.test(
      identifier.replace(/[-_+]|%20/g, ' '),
    ) || mentionsAddress(identifier, address)
  );
}
