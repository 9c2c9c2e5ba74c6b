import { listPrefixes } from './grammar';

const ACRONYM_PATTERN = /^[^a-z]{3,7}$/;

/** Returns the capitalized words of `name`, which leaves out "of", "for" and "the". */
export function listCapitalizedWords(name: string): string[] {
  return name.match(/\b(?!The\b)[A-Z][\w']*/g) ?? [];
}

/**
 * Returns, in lower case, the words that `name` writes in capitals and the
 * initials of its first three or more words. A branch's town often follows those.
 */
export function listAcronyms(name: string): string[] {
  const words = listCapitalizedWords(name);
  const initials = words.map((word) => word.charAt(0)).join('');
  return [...words, ...listPrefixes(initials)]
    .filter((word) => ACRONYM_PATTERN.test(word))
    .map((acronym) => acronym.toLowerCase());
}
