import { findTowns } from '@/lib/geo/townSearch';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { parseState } from '../../cells/geography';
import { parseIfValid } from '../partner/parseIfValid';

interface AddressParts {
  street: string;
  city: string;
  state: string;
  zip: string;
}

const COUNTRY_PATTERN =
  /[ ,]+(?:USA?|U\.S\.(?:A\.)?|United States(?: of America)?)$/i;

/** The number of a box or a suite is not a ZIP code. */
const ZIP_PATTERN =
  /(?<!\b(?:box|suite|ste|unit|room)\.?|#)[ ,]+(\d{5})(?:-\d{4})?$/i;

const HOUSE_NUMBER_PATTERN = /^\d+(?: [NSEW]\.?)?$/i;

/** "District of Columbia" and "Lake in the Hills". */
const MAX_NAME_WORD_COUNT = 4;

/** Splits off the longest run of final words that passes `isMatch`. The suffix is empty if none does. */
function splitSuffix(
  text: string,
  isMatch: (suffix: string) => boolean,
): [prefix: string, suffix: string] {
  const words = text.split(' ');
  for (
    let count = Math.min(MAX_NAME_WORD_COUNT, words.length);
    count > 0;
    count -= 1
  ) {
    const suffix = words.slice(-count).join(' ');
    if (!/[,\d]/.test(suffix) && isMatch(suffix)) {
      return [words.slice(0, -count).join(' ').replace(/,$/, ''), suffix];
    }
  }
  return [text, ''];
}

/** With a known `state`, the city is the last part after a comma, or else a town of that state. */
function splitCity(
  text: string,
  state: string | undefined,
): [street: string, city: string] {
  const [, street = '', lastPart = ''] = /^(.*), ([^,\d]+)$/.exec(text) ?? [];
  if (findTowns(lastPart).length > 0) {
    return [street, lastPart];
  }
  const townSplit = splitSuffix(text, (name) =>
    findTowns(name).some((town) => town.state === state),
  );
  return state && lastPart && !townSplit[1] ? [street, lastPart] : townSplit;
}

/** Splits an address that is written in one cell. A part that it lacks is empty. */
export function splitAddress(text: string): AddressParts {
  const address = text.replace(/ ?, ?/g, ', ').replace(COUNTRY_PATTERN, '');
  const zip = ZIP_PATTERN.exec(address)?.[1] ?? '';
  const zipState = bundledZipLookup.findByZip(zip)?.state;
  const beforeZip = address.replace(ZIP_PATTERN, '');

  const [beforeState, stateText] = splitSuffix(
    beforeZip,
    (name) =>
      !/^washington ./i.test(name) &&
      parseIfValid(name, parseState) !== undefined,
  );
  const state = parseIfValid(stateText, parseState);
  if (state) {
    const [street, city] = splitCity(beforeState, state);
    // The "state" may be the end of "12 Madison Ct", or the city of New York.
    const hasCity = city !== '' && !HOUSE_NUMBER_PATTERN.test(street);
    if (hasCity || (state === zipState && stateText === state)) {
      return { street, city, state, zip };
    }
  }
  const [street, city] = splitCity(beforeZip, zipState);
  return { street, city, state: '', zip };
}
