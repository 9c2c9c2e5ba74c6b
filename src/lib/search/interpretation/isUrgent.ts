import {
  hasConcept,
  type KeywordMatch,
  type QueryTerms,
  sharesWord,
} from './queryTerms';
import type { SpelledWord } from '../spelling/correctSpelling';

const CLAUSE_END_PATTERN = /[,.;!?،؟]$/;

function splitIntoClauses(words: SpelledWord[]): SpelledWord[][] {
  const clauses: SpelledWord[][] = [[]];
  for (const [index, word] of words.entries()) {
    if (
      word.hasConjunction ||
      CLAUSE_END_PATTERN.test(words[index - 1]?.spelling ?? '')
    ) {
      clauses.push([]);
    }
    clauses.at(-1)?.push(word);
  }
  return clauses;
}

/**
 * Returns false if the query says that `danger` is not happening: its clause has
 * a past time ("years ago"), or a purpose stands beside it ("firefighter training").
 */
export function isUrgent(
  danger: KeywordMatch,
  { words, concepts }: QueryTerms,
): boolean {
  const terms = concepts.filter(({ candidates }) => candidates.size === 0);
  // A wish to die is urgent whenever its cause happened.
  if (danger.id === 'self_harm' || hasConcept(terms, ['present'])) {
    return true;
  }

  const isDangerWord = (word?: SpelledWord): boolean =>
    word !== undefined && danger.words.includes(word);
  const clauseWords = splitIntoClauses(words)
    .filter((clause) => clause.some(isDangerWord))
    .flat();
  const adjacentWords = clauseWords
    .filter(({ role }) => role !== 'stop')
    .filter(
      (_, index, others) =>
        isDangerWord(others[index - 1]) || isDangerWord(others[index + 1]),
    );

  return !terms.some(
    (term) =>
      (term.id === 'past' && sharesWord(term, clauseWords)) ||
      (term.id === 'purpose' &&
        sharesWord(term, adjacentWords) &&
        !sharesWord(term, danger.words)),
  );
}
