import { titleCase } from 'title-case';

import { STATE_NAME_BY_CODE } from '@/lib/geo/states';

import { splitWords } from '../rows/nameWords';

const SMALL_WORDS = new Set(
  'and at by de del en for in of on the to y'.split(' '),
);

/** Acronyms that look like words. A word with no vowel is taken for an acronym anyway. */
const ACRONYM_PATTERN =
  /^(?:[a-z]{1,4}hc|afb|aids|dba|hiv|x?v?i{1,3}|x?i[vx]|ne|ob|gyn|obgyn|po|se|us|usa|wic|y[mw]ca)$/i;

const VOWELLESS_ABBREVIATIONS = new Set(
  `bldg blv blvd br brch cnty cntr ct ctr ctrs dr fl flr ft hgts hlth hts jct jnt jr lk ln ltd mc mr mrs
  mt mtn pk pl plz pt rd rds rm rt sgt spgs sq sr st sts svc svcs svs trl twnshp twp twsp wm`.split(
    /\s+/,
  ),
);

/** Two or more long words in capitals. One alone may be an acronym. */
const CAPITALIZED_PHRASE_PATTERN =
  /\b[A-Z]{5,} (?:[A-Z&,'-]+ )*[A-Z][A-Z']{3,}\b/g;

function isAcronym(word: string): boolean {
  return (
    ACRONYM_PATTERN.test(word) ||
    (/^[b-df-hj-np-tv-xz]+$/i.test(word) &&
      !VOWELLESS_ABBREVIATIONS.has(word.toLowerCase()))
  );
}

/** Returns true if the letters of `word` are, in order, among the initials of `name`. */
export function isInitialism(word: string, name: string): boolean {
  const initials = splitWords(name).map(([letter]) => letter);
  const letters = word.toLowerCase().match(/\p{L}/gu) ?? [];
  let searchIndex = 0;
  return (
    letters.length > 1 &&
    letters.every((letter) => {
      searchIndex = initials.indexOf(letter, searchIndex) + 1;
      return searchIndex > 0;
    })
  );
}

function convertToTitleCase(text: string): string {
  return (
    titleCase(text.toLowerCase().replaceAll('`', "'"), {
      smallWords: SMALL_WORDS,
      // A period follows an initial or an abbreviation; it does not start a new title.
      titleTerminators: new Set([':']),
    })
      // titleCase skips words that punctuation joins, as in "ST.JOHN" and "A&B".
      .replace(
        /(?<=[.,&(@#:+/])\p{Ll}|(?<=^|[ /-])\p{Ll}(?=\S*[.#]\S)/gu,
        (letter) => letter.toUpperCase(),
      )
      .replace(/(?<![\p{L}\d'’])\p{L}+/gu, (word) =>
        isAcronym(word) ? word.toUpperCase() : word,
      )
      .replace(/(?<=, )[A-Z][a-z](?=$| Branch| Office)/g, (word) =>
        STATE_NAME_BY_CODE.has(word.toUpperCase()) ? word.toUpperCase() : word,
      )
      .replace(/\.(?:Com|Org)\b/g, (domain) => domain.toLowerCase())
      .replace(/(?<=\()\p{L}+(?=\))/gu, (word) =>
        isInitialism(word, text) ? word.toUpperCase() : word,
      )
      // McAllen, O'Fallon and Suite 2B, but not 2nd.
      .replace(/(?<=\bMc|\b[DLO]')[a-z](?=[a-z])|(?<=\d)[a-z]\b/g, (letter) =>
        letter.toUpperCase(),
      )
  );
}

/** Converts text or phrases that are all in capitals to title case, and keeps the rest as written. */
export function fixCapitalization(text: string): string {
  return text === text.toUpperCase()
    ? convertToTitleCase(text)
    : text.replace(CAPITALIZED_PHRASE_PATTERN, convertToTitleCase);
}
