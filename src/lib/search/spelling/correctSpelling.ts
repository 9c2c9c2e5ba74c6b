import { distance } from 'fastest-levenshtein';

import { containsArabicScript } from '@/lib/i18n/bidi';
import { type Language, LANGUAGES, LOCALES } from '@/lib/i18n/languages';

import {
  type Candidate,
  listCompletions,
  listCorrections,
  listTranspositions,
} from './candidates';
import { readWord, type WordReading } from './readWord';
import type { QueryWord } from '../normalizeQuery';
import { getLexicon, type Lexicon } from '../vocabulary/lexicon';
import { isStopRole, type WordRole } from '../vocabulary/lexiconFile';

/** Bounds the work that a long sentence causes on each keystroke. */
const MAX_CORRECTED_WORD_COUNT = 4;
const MIN_COMPLETED_LENGTH = 2;
const MIN_MISSPELLED_NAME_LENGTH = 6;

export interface SpelledWord extends QueryWord {
  /** The role in the first language that knows the word; null if none does. */
  role: WordRole | null;
  /** True if the word is a conjunction, or begins with an attached one. */
  hasConjunction: boolean;
  /** The word to look for in records: `text` or its correction. Null if neither a vocabulary nor a record has it. */
  catalogText: string | null;
}

export interface Token extends WordReading {
  word: SpelledWord;
  /** What else the user may have meant, the likeliest first. */
  candidates: Candidate[];
}

/** A query as one language reads it. */
export interface QueryReading {
  lexicon: Lexicon;
  /** True for the app's language and for English. */
  isPrimary: boolean;
  tokens: Token[];
}

export interface SpelledQuery {
  words: SpelledWord[];
  /** The language that knows the most words comes first; of equals, a primary one. */
  readings: QueryReading[];
}

/** Returns the words of the catalog's records that begin with `text` or may be one edit from it, the most frequent first. */
export type SimilarWordLookup = (text: string) => Promise<string[]>;

function listLanguages(words: QueryWord[], appLanguage: Language): Language[] {
  const scripts = words.map(({ text }) =>
    containsArabicScript(text) ? 'arabic' : 'latin',
  );
  return [...new Set<Language>([appLanguage, 'en', ...LANGUAGES])].filter(
    (language) => scripts.includes(LOCALES[language].script),
  );
}

function countKnownWords({ tokens }: QueryReading): number {
  return tokens.filter(
    ({ role, word }) => role !== null && role !== 'name' && !word.isPrefix,
  ).length;
}

function readQuery(
  queryWords: QueryWord[],
  appLanguage: Language,
): SpelledQuery {
  const languages = listLanguages(queryWords, appLanguage);
  const words = queryWords.map((word): SpelledWord => ({
    ...word,
    role: null,
    hasConjunction: languages.some((language) =>
      LOCALES[language].grammar.conjunctionPattern.test(word.text),
    ),
    catalogText: word.text,
  }));
  const readings = languages.map((language): QueryReading => {
    const lexicon = getLexicon(language);
    return {
      lexicon,
      isPrimary: language === appLanguage || language === 'en',
      tokens: words.map((word) => ({
        ...readWord(lexicon, word.text),
        word,
        candidates: [],
      })),
    };
  });

  readings.sort(
    (left, right) => countKnownWords(right) - countKnownWords(left),
  );
  for (const { word, role } of readings.flatMap(({ tokens }) => tokens)) {
    word.role ??= role;
  }
  return { words, readings };
}

function findCatalogText(
  word: QueryWord,
  similarWords: string[],
): string | null {
  const isInCatalog = similarWords.some((text) =>
    word.isPrefix ? text.startsWith(word.text) : text === word.text,
  );
  if (isInCatalog) {
    return word.text;
  }
  const transpositions = listTranspositions(word.text);
  const correction = similarWords.find(
    (text) => distance(text, word.text) === 1 || transpositions.includes(text),
  );
  return correction !== undefined &&
    word.text.length >= MIN_MISSPELLED_NAME_LENGTH
    ? correction
    : null;
}

function listCandidates(
  lexicon: Lexicon,
  { word, role }: Token,
  isUnknown: boolean,
): Candidate[] {
  const isCompletable =
    word.isPrefix &&
    word.text.length >= MIN_COMPLETED_LENGTH &&
    !isStopRole(role);
  // A word that a record has is a name, unless it sounds like a vocabulary word.
  const isName = word.catalogText === word.text;
  const corrections = isUnknown ? listCorrections(lexicon, word.text) : [];
  return [
    ...(isCompletable ? listCompletions(lexicon, word.text) : []),
    ...corrections.filter(({ kind }) => !isName || kind === 'minorTypo'),
  ];
}

/**
 * Reads `queryWords` in each language of their script, and gives an unfinished
 * or unknown word its candidates. `interpretQuery` chooses among them.
 */
export async function correctSpelling(
  queryWords: QueryWord[],
  appLanguage: Language,
  listSimilarWords: SimilarWordLookup,
): Promise<SpelledQuery> {
  const { words, readings } = readQuery(queryWords, appLanguage);
  const unknownWords = words
    .filter(({ role, text }) => role === null && !/\d/.test(text))
    .slice(-MAX_CORRECTED_WORD_COUNT);

  for (const word of unknownWords) {
    word.catalogText = findCatalogText(word, await listSimilarWords(word.text));
  }
  // A word of an English sentence is not corrected to a Spanish one.
  const maxCount = Math.max(...readings.map(countKnownWords));
  const likeliestReadings = readings.filter(
    (reading) => countKnownWords(reading) === maxCount,
  );
  for (const { lexicon, tokens } of likeliestReadings) {
    for (const token of tokens) {
      const isUnknown = unknownWords.includes(token.word);
      token.candidates = listCandidates(lexicon, token, isUnknown);
    }
  }
  return { words, readings };
}
