import { findKeywordMatches, type KeywordMatch } from './keywordMatches';
import { findLocationMatch, type LocationMatch } from './locationMatch';
import type { QueryWord } from './queryWords';
import type { SearchIndex } from './searchIndex';
import { selectTopics } from './selectTopics';
import type { Topic } from './vocabulary/types';

export interface ParsedQuery {
  words: readonly QueryWord[];
  keywordMatches: KeywordMatch[];
  topics: Topic[];
  location: LocationMatch | null;
  /** The words that are not a filler, a keyword or the location: a name, a typo or noise. */
  otherWords: QueryWord[];
}

export function parseQuery(
  { lexicon, gazetteer }: SearchIndex,
  words: readonly QueryWord[],
): ParsedQuery {
  const allMatches = findKeywordMatches(lexicon, words);
  const location = findLocationMatch(gazetteer, words, allMatches);
  const locationWords = location?.words ?? [];
  // "College Park" and "Falls Church" ask for neither a college nor a church.
  const keywordMatches = allMatches.filter(
    (match) => !match.words.every((word) => locationWords.includes(word)),
  );
  const keywordWords = keywordMatches.flatMap((match) => match.words);

  return {
    words,
    keywordMatches,
    topics: selectTopics(keywordMatches, words),
    location,
    otherWords: words.filter(
      (word) =>
        !word.isFiller &&
        !keywordWords.includes(word) &&
        !locationWords.includes(word),
    ),
  };
}

export function hasNeed({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => !topic.isContext);
}

export function hasDanger({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => topic.isDanger);
}
