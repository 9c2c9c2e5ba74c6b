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

/** A phonetic spelling can be this many edits from the word. */
const MAX_EDIT_DISTANCE = 3;

function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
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

/** Returns a function that estimates how many errors turn a word into `typedWord`; Infinity if unrelated. */
export function createTypoCostFunction(
  typedWord: string,
): (word: string) => number {
  const typedKey = getPhoneticKey(typedWord);
  const transpositions = listTranspositions(typedWord);
  const maxDistance = typedWord.length > 6 ? MAX_EDIT_DISTANCE : 2;

  return (word) => {
    if (Math.abs(word.length - typedWord.length) > 2) {
      return Infinity;
    }
    const editDistance = distance(typedWord, word);
    if (editDistance > maxDistance) {
      return Infinity;
    }
    if (transpositions.includes(word)) {
      return MINOR_TYPO_COST;
    }
    return Math.min(
      editDistance,
      distance(typedKey, getPhoneticKey(word)) + MINOR_TYPO_COST,
    );
  };
}
