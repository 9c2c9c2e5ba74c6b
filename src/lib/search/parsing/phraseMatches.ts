import type { QueryWord } from './queryWords';
import { removeArticle } from '../text/stemming';
import type {
  LexiconWord,
  Phrase,
  PhraseTable,
} from '../vocabulary/phraseTable';

/** How many filler words may stand between two words of a phrase. */
const MAX_FILLER_GAP = 4;

export interface PhraseMatch<Id> {
  id: Id;
  /** The query words that the phrase covers. */
  words: QueryWord[];
  /** Higher when the query has the phrase's own word forms and filler words. */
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

function matchPhrase<Id>(
  { id, words, requiredWords }: Phrase<Id>,
  queryWords: readonly QueryWord[],
): PhraseMatch<Id> | null {
  const hasContent = words.some((word) => word.role === 'content');
  const maxGap = hasContent ? MAX_FILLER_GAP : 0;
  const match: PhraseMatch<Id> = { id, words: [], exactness: 0 };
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

/** Returns every phrase of `table` that is in `queryWords`, in query order. */
export function findPhraseMatches<Id>(
  table: PhraseTable<Id>,
  queryWords: readonly QueryWord[],
): PhraseMatch<Id>[] {
  const queryStems = new Set(queryWords.flatMap((word) => word.stems));
  return queryWords.flatMap((firstWord, index) =>
    firstWord.stems
      .flatMap((stem) => table.get(stem) ?? [])
      .filter(({ requiredWords }) =>
        requiredWords.every((word) => queryStems.has(word.stem)),
      )
      .flatMap((phrase) => matchPhrase(phrase, queryWords.slice(index)) ?? []),
  );
}
