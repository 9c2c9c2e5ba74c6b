import { hasDanger, type ParsedQuery, parseQuery } from '../parsing/parseQuery';
import { type QueryWord, splitQueryWords } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';

/** A query with one word replaced, and the part that the new word plays in it. */
export interface Replacement {
  query: ParsedQuery;
  role: 'phrase' | 'keyword' | 'location' | 'filler' | 'none';
  addsDanger: boolean;
}

function getRole(
  query: ParsedQuery,
  newWords: readonly QueryWord[],
): Replacement['role'] {
  const isNewWord = (word: QueryWord): boolean => newWords.includes(word);
  const keywordWords = query.keywordMatches
    .filter(({ words }) => words.some(isNewWord))
    .flatMap(({ words }) => words);

  if (keywordWords.length > 0) {
    const hasOtherWord = keywordWords.some(
      (word) => !isNewWord(word) && !word.isFiller,
    );
    return hasOtherWord ? 'phrase' : 'keyword';
  }
  if (query.location?.words.some(isNewWord)) {
    return 'location';
  }
  return query.otherWords.some(isNewWord) ? 'none' : 'filler';
}

export function replaceWord(
  index: SearchIndex,
  oldQuery: ParsedQuery,
  oldWord: QueryWord,
  spelling: string,
): Replacement {
  const newWords = splitQueryWords(index.lexicon, `${spelling} `);
  const query = parseQuery(
    index,
    oldQuery.words.flatMap((word) => (word === oldWord ? newWords : [word])),
  );
  return {
    query,
    role: getRole(query, newWords),
    addsDanger: hasDanger(query) && !hasDanger(oldQuery),
  };
}
