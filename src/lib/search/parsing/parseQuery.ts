import { findDangerMatch } from './dangerMatch';
import { findKeywordMatches, type KeywordMatch } from './keywordMatches';
import { findLocationMatch, type LocationMatch } from './locationMatch';
import type { QueryWord } from './queryWords';
import type { SearchIndex } from '../searchIndex';
import { getTopic, selectTopics } from './selectTopics';
import type { Topic } from '../vocabulary/types';

export interface ParsedQuery {
  words: readonly QueryWord[];
  keywordMatches: KeywordMatch[];
  topics: Topic[];
  location: LocationMatch | null;
  /** The words that are not a filler, a keyword or the location: a name, a typo or noise. */
  otherWords: QueryWord[];
  /** `otherWords`, and the words of the keywords that yielded to `topics`. */
  unusedWords: QueryWord[];
}

function interpretMatches(
  { gazetteer }: SearchIndex,
  words: readonly QueryWord[],
  allMatches: readonly KeywordMatch[],
): ParsedQuery {
  const location = findLocationMatch(gazetteer, words, allMatches);
  const locationWords = location?.words ?? [];
  // "College Park" and "Falls Church" ask for neither a college nor a church.
  const keywordMatches = allMatches.filter(
    (match) => !match.words.every((word) => locationWords.includes(word)),
  );
  const topics = selectTopics(keywordMatches, words);

  const listWordsOutside = (matches: KeywordMatch[]): QueryWord[] =>
    words.filter(
      (word) =>
        !word.isFiller &&
        !locationWords.includes(word) &&
        !matches.some((match) => match.words.includes(word)),
    );

  return {
    words,
    keywordMatches,
    topics,
    location,
    otherWords: listWordsOutside(keywordMatches),
    unusedWords: listWordsOutside(
      keywordMatches.filter((match) => topics.includes(getTopic(match))),
    ),
  };
}

export function parseQuery(
  index: SearchIndex,
  words: readonly QueryWord[],
): ParsedQuery {
  const matches = findKeywordMatches(index.lexicon, words);
  const dangerMatch = findDangerMatch(index.lexicon, words, matches);
  return interpretMatches(
    index,
    words,
    dangerMatch === null ? matches : [...matches, dangerMatch],
  );
}

/** Returns `query` with its words of danger read as plain text. */
export function removeDanger(
  index: SearchIndex,
  { words, keywordMatches }: ParsedQuery,
): ParsedQuery {
  return interpretMatches(
    index,
    words,
    keywordMatches.filter((match) => !getTopic(match).isDanger),
  );
}

export function hasNeed({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => !topic.isContext);
}

/** Returns true if the hotlines of the topics come before local results. */
export function isHotlineFirst({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => topic.isDanger || topic.isAnsweredRemotely);
}

export function hasDanger({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => topic.isDanger);
}

export function listDangerWords({ keywordMatches }: ParsedQuery): QueryWord[] {
  return keywordMatches
    .filter((match) => getTopic(match).isDanger)
    .flatMap((match) => match.words);
}
