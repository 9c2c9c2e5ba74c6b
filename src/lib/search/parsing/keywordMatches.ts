import { findPhraseMatches, type PhraseMatch } from './phraseMatches';
import type { QueryWord } from './queryWords';
import type { Lexicon } from '../vocabulary/lexicon';
import type { TopicId } from '../vocabulary/topics';

export type KeywordMatch = PhraseMatch<TopicId>;

export function listContentWords({ words }: KeywordMatch): QueryWord[] {
  return words.filter((word) => !word.isFiller);
}

function isSupersededBy(match: KeywordMatch, other: KeywordMatch): boolean {
  const contentWords = listContentWords(match);
  const isCovered = (
    contentWords.length > 0 ? contentWords : match.words
  ).every((word) => other.words.includes(word));
  return (
    isCovered &&
    (listContentWords(other).length - contentWords.length ||
      other.words.length - match.words.length ||
      other.exactness - match.exactness) > 0
  );
}

/** Returns the keywords in `queryWords`, in query order, except those inside a longer or more exact one. */
export function findKeywordMatches(
  lexicon: Lexicon,
  queryWords: readonly QueryWord[],
): KeywordMatch[] {
  const matches = findPhraseMatches(lexicon.keywordsByStem, queryWords);
  return matches.filter(
    (match) => !matches.some((other) => isSupersededBy(match, other)),
  );
}
