import { difference, union } from 'es-toolkit/array';
import { negate } from 'es-toolkit/function';

import type { TextWord } from '@/lib/catalog/queryTypes';

import type { LocationMatch } from './findLocation';
import { listWords } from './matchPhrases';
import { isSentence, type Terms } from './queryTerms';
import type { Word } from '../normalizeQuery';
import type { TextPlan } from '../searchPlan';
import { getStemTerm } from '../text/grammar';
import { findWord, isStopWord } from '../vocabulary/lexicon';

/** Returns the `contentWords` that no keyword explains, and the context words beside them: "Catholic charities". */
function listNameWords(terms: Terms, contentWords: Word[]): Word[] {
  const { words, keywords } = terms;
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
    ? keywords.every((match) => match.kind === 'context' || match.isGuess)
    : !word.role && keywords.length === 0;
}

export function planText(
  terms: Terms,
  location: LocationMatch,
  filterWords: Word[],
): TextPlan {
  const { words, readings, keywords } = terms;
  const usedWords = [...location.words, ...filterWords];
  const typedWords = difference(words, usedWords).filter(negate(isStopWord));
  // In a list of terms, a word that no record has is noise. In a sentence, it shows that the rest is no name.
  const listedWords = typedWords.filter((word) => word.catalogText !== null);
  const contentWords =
    isSentence(words) || listedWords.length === 0 ? typedWords : listedWords;
  const onlyWord = contentWords.length === 1 ? contentWords[0] : undefined;
  const isOneTerm =
    (location.isCertain && location.words.length === words.length) ||
    keywords.some(
      (term) => !term.isGuess && term.words.length === words.length,
    );

  function createTextWord(word: Word): TextWord {
    const text = word.catalogText ?? word.text;
    const stems = readings.flatMap(({ isPrimary, grammar }) =>
      isPrimary ? getStemTerm(grammar, text) : [],
    );
    return { text, stems, isPrefix: word.isPrefix && !word.role };
  }

  // After two words of a name, even a known word may be unfinished: "Blix Head St".
  const allWords = words.map((word) =>
    createTextWord(word.index >= 2 ? { ...word, role: undefined } : word),
  );
  return {
    allWords,
    contentWords: contentWords.map(createTextWord),
    nameWords: listNameWords(terms, contentWords).map(createTextWord),
    acronym: onlyWord && isAcronym(terms, onlyWord) ? onlyWord.text : null,
    isOneTerm,
  };
}
