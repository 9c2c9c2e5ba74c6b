import { uniq } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import { containsArabicScript } from '@/lib/i18n/bidi';
import { type Language, LANGUAGES, LOCALES } from '@/lib/i18n/languages';

import { addCandidates, type Candidate, findCatalogText } from './candidates';
import type { Word } from '../normalizeQuery';
import {
  getStem,
  type Grammar,
  listBaseForms,
  listRoots,
} from '../text/grammar';
import { findWord, hasStem, type Lexicon } from '../vocabulary/lexicon';

/** Bounds the work that a long sentence causes on each keystroke. */
const MAX_CORRECTED_WORD_COUNT = 4;
const CORRECTABLE_WORD_PATTERN = /^\D{3,}$/;

/** A word as one language reads it. */
export interface Token {
  word: Word;
  role: Word['role'];
  /** The word's own stem, then the stems of its possible base forms, then its roots. */
  stems: string[];
  /** What else the user may have meant, the likeliest first. */
  candidates: Candidate[];
}

/** A query as one language reads it. */
export interface Reading {
  lexicon: Lexicon;
  grammar: Grammar;
  /** True for the app's language and for English. */
  isPrimary: boolean;
  knownWordCount: number;
  tokens: Token[];
}

export interface SpelledQuery {
  words: Word[];
  /** The language that knows the most words comes first; of equals, a primary one. */
  readings: Reading[];
}

function isKnown({ role }: Token): boolean {
  return role !== undefined && role !== 'name';
}

function readWords(words: Word[], code: Language, isPrimary: boolean): Reading {
  const { grammar, loadLexicon } = LOCALES[code];
  const lexicon = loadLexicon();
  const tokens = words.map((word): Token => {
    const forms = listBaseForms(grammar, word.text);
    const stems = uniq([
      ...forms.map((form) => getStem(grammar, form)),
      ...listRoots(grammar, word.text),
    ]);
    const [entry] = forms.flatMap((form) => findWord(lexicon, form) ?? []);
    const hasKnownStem = stems.some((stem) => hasStem(lexicon, stem));
    const role = entry?.role ?? (hasKnownStem ? 'content' : undefined);
    return { word, role, stems, candidates: [] };
  });
  const knownWordCount = tokens.filter(
    (token) => isKnown(token) && !token.word.isPrefix,
  ).length;
  return { lexicon, grammar, isPrimary, knownWordCount, tokens };
}

/**
 * Reads `words` in the languages that may apply, and gives an unfinished
 * or unknown word its candidates. `interpretQuery` chooses among them.
 */
export async function correctSpelling(
  words: Word[],
  appLanguage: Language,
  listSimilarWords: CatalogRepository['listSimilarWords'],
): Promise<SpelledQuery> {
  const scripts = words.map(({ text }) =>
    containsArabicScript(text) ? 'arabic' : 'latin',
  );
  const readings: Reading[] = [];
  for (const language of uniq<Language>([appLanguage, 'en', ...LANGUAGES])) {
    const isPrimary = language === appLanguage || language === 'en';
    // If a primary language knows every word, no other lexicon has to load.
    const isNeeded =
      isPrimary ||
      !readings.some((other) => other.isPrimary && other.tokens.every(isKnown));
    if (isNeeded && scripts.includes(LOCALES[language].script)) {
      readings.push(readWords(words, language, isPrimary));
    }
  }
  readings.sort((left, right) => right.knownWordCount - left.knownWordCount);
  for (const { word, role } of readings.flatMap(({ tokens }) => tokens)) {
    word.role ??= role;
  }

  const unknownWords = words
    .filter(({ role, text }) => !role && CORRECTABLE_WORD_PATTERN.test(text))
    .slice(-MAX_CORRECTED_WORD_COUNT);
  for (const word of unknownWords) {
    word.catalogText = await findCatalogText(word, listSimilarWords);
  }
  // A word of an English sentence is not corrected to a Spanish one.
  readings
    .filter((reading) => reading.knownWordCount === readings[0]?.knownWordCount)
    .forEach((reading) => addCandidates(reading, unknownWords));
  return { words, readings };
}
