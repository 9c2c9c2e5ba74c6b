import { splitWords } from './nameWords';

const DIRECTION_ABBREVIATIONS = {
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
};

const SUFFIX_ABBREVIATIONS = {
  avenue: 'ave',
  boulevard: 'blvd',
  circle: 'cir',
  court: 'ct',
  drive: 'dr',
  expressway: 'expy',
  freeway: 'fwy',
  highway: 'hwy',
  lane: 'ln',
  parkway: 'pkwy',
  place: 'pl',
  plaza: 'plz',
  road: 'rd',
  square: 'sq',
  street: 'st',
  terrace: 'ter',
  trail: 'trl',
  turnpike: 'tpke',
};

const ORDINAL_ABBREVIATIONS = {
  first: '1st',
  second: '2nd',
  third: '3rd',
  fourth: '4th',
  fifth: '5th',
  sixth: '6th',
  seventh: '7th',
  eighth: '8th',
  ninth: '9th',
  tenth: '10th',
};

const ABBREVIATION_BY_WORD = new Map(
  Object.entries({
    ...DIRECTION_ABBREVIATIONS,
    ...SUFFIX_ABBREVIATIONS,
    ...ORDINAL_ABBREVIATIONS,
    fort: 'ft',
    mount: 'mt',
    saint: 'st',
  }),
);

const DIRECTIONS = Object.values(DIRECTION_ABBREVIATIONS);

const QUALIFIERS = new Set([
  ...DIRECTIONS,
  ...Object.values(SUFFIX_ABBREVIATIONS),
]);

const UNIT_PATTERN =
  /(?:[,#(]|\b(?:apt|bldg|building|fl|floor|rm|room|ste|suites?|unit)\b).*$/i;

const SUITE_PATTERN =
  /(?:#|\b(?:rm|room|ste|suite|unit)\b)[ .#]*(\w+(?:-\w+)?)/i;

/** Returns the words of `text`, with postal abbreviations in place of the full words. */
export function splitAddressWords(text: string): string[] {
  return splitWords(text.replace(/\b([NS])\. ?([EW])\b/gi, '$1$2')).map(
    (word) => ABBREVIATION_BY_WORD.get(word) ?? word,
  );
}

/** Returns the words that identify a building: "Annex, 12 North Oak Street #4" gives 12, n, oak, st. */
export function getBuildingWords(street: string): string[] {
  const houseNumberIndex = street.search(/(?<=^|, ?)\d+\S* \w/);
  return splitAddressWords(
    street.slice(Math.max(0, houseNumberIndex)).replace(UNIT_PATTERN, ''),
  );
}

/** Returns true for an abbreviated direction or street suffix, which people often omit. */
export function isStreetQualifier(word: string): boolean {
  return QUALIFIERS.has(word);
}

/**
 * Returns the house number and the street's name without its direction or
 * suffix: "12 North Oak Street #4" and "12 Oak" both give "12oak".
 * Imported ids are built from it, so its result must never change.
 */
export function createBuildingKey(street: string): string {
  return getBuildingWords(street)
    .filter((word) => !isStreetQualifier(word))
    .join('');
}

/** Returns the abbreviated compass direction in `street`, or undefined if it gives none. */
export function getStreetDirection(street: string): string | undefined {
  return getBuildingWords(street).find((word) => DIRECTIONS.includes(word));
}

/** Returns the number of the suite, room or unit in `street`, or undefined if it gives none. */
export function getSuiteNumber(street: string): string | undefined {
  return SUITE_PATTERN.exec(street)?.[1]?.replace('-', '').toLowerCase();
}
