import { difference, union } from 'es-toolkit/array';

import type { TextWord } from '@/lib/catalog/queryTypes';

import { isGuess, type Keyword, listWords } from './matchPhrases';
import { isSentence, type Terms } from './queryTerms';
import type { TextPlan } from '../searchPlan';
import type { Word } from '../spelling/correctSpelling';
import { listStemTerms } from '../text/grammar';
import { findWord, isStopWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

/** Returns the `contentWords` that no keyword explains, and the context words beside them: "Catholic charities". */
function listNameWords(
  { words, keywords }: Terms,
  contentWords: Word[],
): Word[] {
  const unexplainedWords = difference(contentWords, listWords(keywords));
  const contexts = keywords.filter(({ kind }) => kind === 'context');
  const adjacentWords = listWords(contexts).filter(({ index }) =>
    unexplainedWords.some((word) => Math.abs(word.index - index) === 1),
  );
  const nameWords = union(unexplainedWords, adjacentWords);
  // One other word of a sentence is in some name by chance: "food for the whole month".
  return nameWords.length === 1 && isSentence(words) ? [] : nameWords;
}

/** "IRC" and "icirr" may be acronyms. "WIC" is a need, and "casa" a word. */
function isAcronym({ readings, keywords }: Terms, word: Word): boolean {
  const entries = readings.map(({ lexicon }) => findWord(lexicon, word.text));
  return [word, ...entries].some(
    (entry) => entry?.spelling === word.text.toUpperCase(),
  )
    ? keywords.every((match) => match.kind === 'context' || isGuess(match))
    : word.role === null && keywords.length === 0;
}

/** `usedWords` are those of the location and the filters. */
export function planText(terms: Terms, usedWords: Word[]): TextPlan {
  const { words, readings, keywords } = terms;
  const typedWords = difference(words, [
    ...usedWords,
    ...words.filter(isStopWord),
  ]);
  // In a list of terms, a word that no record has is noise. In a sentence, it shows that the rest is no name.
  const listedWords = typedWords.filter(({ catalogText }) => catalogText);
  const contentWords =
    isSentence(words) || listedWords.length === 0 ? typedWords : listedWords;
  const onlyWord = contentWords.length === 1 ? contentWords[0] : undefined;
  const isWholeQuery = (match: Keyword): boolean =>
    match.words.length === words.length &&
    !isGuess(match) &&
    !TOPICS[match.id].isProperNoun;

  function createTextWord(word: Word): TextWord {
    const text = word.catalogText ?? word.text;
    const stems = readings.flatMap(({ isPrimary, grammar }) =>
      isPrimary ? listStemTerms(grammar, [text]) : [],
    );
    const isPrefix = word.isPrefix && word.role === null;
    return { text, stems, isPrefix };
  }

  return {
    allWords: words.map(createTextWord),
    contentWords: contentWords.map(createTextWord),
    nameWords: listNameWords(terms, contentWords).map(createTextWord),
    acronym: onlyWord && isAcronym(terms, onlyWord) ? onlyWord.text : null,
    isKeyword: keywords.some(isWholeQuery),
  };
}
