import { distance } from 'fastest-levenshtein';

/** Spellings of one sound that writers of English, Spanish and Arabic confuse. */
const PHONETIC_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/[ts]ion|sh[eiou]n/g, 'sion'],
  [/s?c(?=[eiy])|z/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/qu|c/g, 'k'],
  [/v/g, 'b'],
  [/n(?=[bmp])/g, 'm'],
  [/h/g, ''],
  [/aw/g, 'o'],
  [/ay$/, 'e'],
  [/ee|ea|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/ظ/g, 'ض'],
  [/ذ/g, 'ز'],
  [/[ثص]/g, 'س'],
  [/ط/g, 'ت'],
  [/[هي]$/, 'ا'],
  [/(.)\1+/g, '$1'],
];

/** The cost of a spelling that sounds right, or that swaps two adjacent letters. */
export const MINOR_TYPO_COST = 0.5;

/** The cost of a missing letter, a wrong vowel or the key beside the right one. */
const LIKELY_TYPO_COST = 0.75;

/** A phonetic spelling of a long word can be this many edits from it. */
const MAX_EDIT_DISTANCE = 3;

const MIN_ROOT_LENGTH = 5;

/** In folded letters. The bottom row differs between the two common Arabic layouts. */
const KEYBOARD_ROWS =
  'qwertyuiop asdfghjkl zxcvbnm ضصثقفغعهخحجد شسيبلاتنمكط ظطذدزروه ريهوزظ';

/** Holds at most the words of the vocabulary and the names of the cities. */
const phoneticKeyCache = new Map<string, string>();

function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}

/** `first` and `second` must differ in exactly one letter. */
function isLikelySubstitution(first: string, second: string): boolean {
  const index = Array.from(first).findIndex(
    (letter, letterIndex) => letter !== second[letterIndex],
  );
  const firstLetter = first.charAt(index);
  const secondLetter = second.charAt(index);
  return (
    /[aeiou]{2}/.test(firstLetter + secondLetter) ||
    KEYBOARD_ROWS.includes(firstLetter + secondLetter) ||
    KEYBOARD_ROWS.includes(secondLetter + firstLetter)
  );
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** Returns the words that are one minor typo from `word` but have another phonetic key. */
function listMinorVariants(word: string): string[] {
  return [
    ...listTranspositions(word),
    // Not a phonetic rule, because "ll" sounds like "y" only in Spanish.
    word.replace(/y(?=[aeiou])/, 'll'),
    word.replace(/ll(?=[aeiou])/, 'y'),
  ];
}

/** Returns a function that estimates how many errors turn a word into `typedWord`; null if unrelated. */
export function createTypoCostFunction(
  typedWord: string,
): (word: string) => number | null {
  const typedKey = getPhoneticKey(typedWord);
  const minorVariants = listMinorVariants(typedWord);
  const maxDistance = typedWord.length > 6 ? MAX_EDIT_DISTANCE : 2;
  const lastLetter = typedWord[typedWord.length - 1];

  // Another form of a long word: "desalojarme" for "desalojar".
  const hasSameRoot = (word: string): boolean =>
    word[0] === typedWord[0] &&
    word.length > MIN_ROOT_LENGTH &&
    typedWord.startsWith(word.slice(0, -1));

  return (word) => {
    const lengthDifference = word.length - typedWord.length;
    const isComparable =
      lengthDifference >= -2 &&
      lengthDifference <= 2 &&
      (word[0] === typedWord[0] || word[word.length - 1] === lastLetter);
    const editDistance = isComparable ? distance(typedWord, word) : Infinity;
    if (editDistance > maxDistance) {
      return hasSameRoot(word) ? 1 : null;
    }
    if (minorVariants.includes(word)) {
      return MINOR_TYPO_COST;
    }

    const key = phoneticKeyCache.get(word) ?? getPhoneticKey(word);
    phoneticKeyCache.set(word, key);
    const isLikelyTypo =
      editDistance === 1 &&
      (lengthDifference === 1 ||
        (lengthDifference === 0 && isLikelySubstitution(typedWord, word)));
    return Math.min(
      isLikelyTypo ? LIKELY_TYPO_COST : editDistance,
      distance(typedKey, key) + MINOR_TYPO_COST,
    );
  };
}
