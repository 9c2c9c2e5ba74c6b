import type { QueryWord } from './queryWords';
import { removeArticle } from '../text/stemming';
import type { Keyword, Lexicon, LexiconWord } from '../vocabulary/lexicon';
import type { TopicId } from '../vocabulary/topics';

/** How many filler words may stand between two words of a keyword. */
const MAX_FILLER_GAP = 4;

export interface KeywordMatch {
  topicId: TopicId;
  /** The query words that the keyword covers. */
  words: QueryWord[];
  /** Higher when the query has the keyword's own word forms and filler words. */
  exactness: number;
}

function matchesWord(queryWord: QueryWord, word: LexiconWord): boolean {
  if (!queryWord.stems.includes(word.stem)) {
    return false;
  }
  // Stemming must not turn "aid" into "AIDS", or the filler "new" into "news".
  const needsExactForm =
    /^[A-Z]+S$/.test(word.spelling) ||
    (queryWord.isFiller && word.role === 'content');
  return !needsExactForm || queryWord.text === word.text;
}

function getExactness(queryWord: QueryWord, word: LexiconWord): number {
  if (removeArticle(queryWord.text) === removeArticle(word.text)) {
    return 2;
  }
  return queryWord.stems[0] === word.stem ? 1 : 0;
}

function matchKeyword(
  { topicId, words, requiredWords }: Keyword,
  queryWords: readonly QueryWord[],
): KeywordMatch | null {
  const hasContent = words.some((word) => word.role === 'content');
  const maxGap = hasContent ? MAX_FILLER_GAP : 0;
  const match: KeywordMatch = { topicId, words: [], exactness: 0 };
  let gap = 0;

  for (const queryWord of queryWords) {
    const word = requiredWords[match.words.length];
    if (word === undefined) {
      break;
    }
    if (matchesWord(queryWord, word)) {
      match.words.push(queryWord);
      match.exactness += getExactness(queryWord, word);
      gap = 0;
    } else if (queryWord.isFiller && match.words.length > 0 && gap < maxGap) {
      match.exactness += Number(
        words.some(({ text }) => text === queryWord.text),
      );
      gap += 1;
    } else {
      return null;
    }
  }
  return match.words.length === requiredWords.length ? match : null;
}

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
  const queryStems = new Set(queryWords.flatMap((word) => word.stems));
  const matches = queryWords.flatMap((firstWord, index) =>
    firstWord.stems
      .flatMap((stem) => lexicon.keywordsByStem.get(stem) ?? [])
      .filter(({ requiredWords }) =>
        requiredWords.every((word) => queryStems.has(word.stem)),
      )
      .flatMap(
        (keyword) => matchKeyword(keyword, queryWords.slice(index)) ?? [],
      ),
  );
  return matches.filter(
    (match) => !matches.some((other) => isSupersededBy(match, other)),
  );
}
