import type { ParsedQuery } from '../parsing/parseQuery';
import type { SearchIndex } from '../searchIndex';
import {
  completeHarmlessWord,
  completeStem,
  completeWord,
} from './completeWord';
import { correctWord } from './correctWord';

/** Bounds the work that a long sentence causes on each keystroke. */
const MAX_CORRECTED_WORD_COUNT = 4;

interface RepairedQuery {
  query: ParsedQuery;
  /** True if a typo was corrected. Completing the last word is not a correction. */
  isCorrected: boolean;
}

/** Completes an unfinished last word and corrects the words that match nothing. */
export function repairQuery(
  index: SearchIndex,
  typedQuery: ParsedQuery,
): RepairedQuery {
  let query =
    completeHarmlessWord(index, typedQuery) ??
    completeStem(index, typedQuery) ??
    typedQuery;
  let isCorrected = false;

  for (const word of typedQuery.otherWords.slice(-MAX_CORRECTED_WORD_COUNT)) {
    if (!query.otherWords.includes(word) || /\d/.test(word.text)) {
      continue;
    }

    const corrections = correctWord(index, query, word);
    const replacements = [...completeWord(index, query, word), ...corrections];
    const replacement =
      replacements.find(({ role }) => role === 'phrase') ?? replacements[0];
    if (replacement !== undefined) {
      query = replacement.query;
      isCorrected ||= corrections.includes(replacement);
    }
  }
  return { query, isCorrected };
}
