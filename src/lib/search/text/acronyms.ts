const MIN_ACRONYM_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 7;

/** Returns the capitalized words of `name`, which leaves out "of", "for" and "the". */
export function listCapitalizedWords(name: string): string[] {
  return name.match(/\b(?!The\b)[A-Z][\w']*/g) ?? [];
}

/**
 * Returns, in lower case, the words that `name` writes in capitals and the
 * initials of its first three or more words. A branch's town often follows those.
 */
export function listAcronyms(name: string): string[] {
  const acronyms: string[] = [];
  let initials = '';
  for (const word of listCapitalizedWords(name)) {
    initials += word.charAt(0);
    acronyms.push(initials, word === word.toUpperCase() ? word : '');
  }
  return acronyms
    .filter(
      ({ length }) =>
        length >= MIN_ACRONYM_LENGTH && length <= MAX_ACRONYM_LENGTH,
    )
    .map((acronym) => acronym.toLowerCase());
}
