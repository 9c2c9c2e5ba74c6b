import { isInArea, type SearchEntry } from '../indexing/searchEntry';
import type { ParsedQuery } from '../parsing/parseQuery';
import type { QueryWord } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';
import {
  filterByExactName,
  filterByNamePhrase,
  filterByNameWords,
  findTextMatches,
} from './textMatches';

/** A phrase in more names than this describes a kind of resource, not one organization. */
const MAX_PARTIAL_NAME_COUNT = 2;

/** The entries that match the words of a query, whatever those words mean. */
export interface LiteralMatches {
  /** The name, city and description have every word but the fillers. */
  textMatches: readonly SearchEntry[];
  /** Too close to the query to be accidents, so they are results in any category. */
  strongMatches: readonly SearchEntry[];
  /** The query is their name, or a part that few other names have. */
  namedEntries: readonly SearchEntry[];
  /** True if many names have the query's words in sequence, and those are not one keyword. */
  isCommonNamePart: boolean;
}

function findNamedEntries(
  phraseMatches: readonly SearchEntry[],
  { words, otherWords, location }: ParsedQuery,
): readonly SearchEntry[] {
  const exactMatches = filterByExactName(phraseMatches, words);
  const isSpecific =
    words.length > 2 ||
    (words.length === 2 && (otherWords.length > 0 || location !== null));
  if (exactMatches.length > 0 || !isSpecific) {
    return exactMatches;
  }
  return phraseMatches.length <= MAX_PARTIAL_NAME_COUNT ? phraseMatches : [];
}

/** For a query that is one keyword, whose meaning outranks its words. */
function findKeywordInText(
  index: SearchIndex,
  { words, topics }: ParsedQuery,
  textWords: readonly QueryWord[],
): LiteralMatches {
  const wholeWords = textWords.map((word) => ({ ...word, isPrefix: false }));
  const textMatches = findTextMatches(index, wholeWords);
  const isProperNoun = topics.some((topic) => topic.isProperNoun);
  const strongMatches = isProperNoun
    ? filterByNameWords(textMatches, wholeWords)
    : [];
  // Only nearby names lead: some clinic in another state is named "Dental Clinic".
  const namedEntries = isProperNoun
    ? strongMatches.filter(isInArea).slice(0, MAX_PARTIAL_NAME_COUNT)
    : filterByExactName(textMatches.filter(isInArea), words);
  return { textMatches, strongMatches, namedEntries, isCommonNamePart: false };
}

export function findLiteralMatches(
  index: SearchIndex,
  query: ParsedQuery,
): LiteralMatches {
  const { words, keywordMatches, topics } = query;
  const contentWords = words.filter((word) => !word.isFiller);
  const textWords = contentWords.length > 0 ? contentWords : words;

  if (keywordMatches.some((match) => match.words.length === words.length)) {
    return findKeywordInText(index, query, textWords);
  }

  const textMatches = findTextMatches(index, textWords);
  const phraseMatches =
    words.length > 1 ? filterByNamePhrase(textMatches, words) : textMatches;
  return {
    textMatches,
    strongMatches: topics.length === 0 ? textMatches : phraseMatches,
    namedEntries: findNamedEntries(phraseMatches, query),
    isCommonNamePart:
      words.length > 1 && phraseMatches.length > MAX_PARTIAL_NAME_COUNT,
  };
}
