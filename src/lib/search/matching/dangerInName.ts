import type { LiteralMatches } from './literalMatches';
import {
  hasDanger,
  listDangerWords,
  type ParsedQuery,
} from '../parsing/parseQuery';

/**
 * Returns true if the words of danger in `query` belong to the name or city of
 * an ordinary resource, as in "Socorro Public Library" and "library socorro".
 */
export function isDangerInName(
  query: ParsedQuery,
  { textMatches, strongMatches }: LiteralMatches,
): boolean {
  if (!hasDanger(query)) {
    return false;
  }

  const dangerWords = listDangerWords(query);
  const otherWords = query.words.filter((word) => !dangerWords.includes(word));
  // The words of a sentence can be scattered over a record by chance.
  const entries = otherWords.some((word) => word.isFiller)
    ? strongMatches
    : textMatches;

  return (
    otherWords.some((word) => !word.isFiller) &&
    entries.some(({ foldedText }) =>
      dangerWords.every((word) => foldedText.includes(` ${word.text} `)),
    ) &&
    !entries.some(({ resource }) => resource.categoryIds.includes('emergency'))
  );
}
