import { runSteps } from '@/lib/async/steps';

import { splitFoldedWords } from '../text/foldText';
import {
  getStem,
  isArabicWord,
  listBaseForms,
  listRoots,
} from '../text/stemming';
import type { Lexicon } from '../vocabulary/lexicon';
import { ROOT_MARK } from '../vocabulary/phraseTable';

export interface QueryWord {
  /** The folded form. */
  text: string;
  /** The form to show in a corrected query. */
  spelling: string;
  /** The word's own stem, then the stems of its possible base forms, then its roots in the vocabulary. */
  stems: string[];
  isFiller: boolean;
  /** True for a filler such as "need". */
  isRequest: boolean;
  /** True if the user may still be typing this word. */
  isPrefix: boolean;
}

/** Bounds the work for a paste, as matches are compared pairwise. */
const MAX_WORD_COUNT = 60;

/** A trailing space, end mark or hamza, or a final acronym. */
const FINISHED_QUERY_PATTERN = /(?:[\s?!؟ء]|\b[A-Z]{2,4})$/;

/** Compiles the vocabulary of the word's script first, if no query has used it yet. */
function createQueryWord(
  lexicon: Lexicon,
  { text, spelling }: Pick<QueryWord, 'text' | 'spelling'>,
): QueryWord {
  runSteps(lexicon.compileSteps[isArabicWord(text) ? 'arabic' : 'latin']);

  const forms = listBaseForms(text);
  const lexiconWord = forms
    .map((form) => lexicon.wordsByText.get(form))
    .find((word) => word !== undefined);
  const roots = listRoots(text)
    .map((root) => root + ROOT_MARK)
    .filter((root) => lexicon.wordsByText.has(root));
  return {
    text,
    spelling,
    stems: [...forms.map(getStem), ...roots],
    isFiller: lexiconWord !== undefined && lexiconWord.role !== 'content',
    isRequest: lexiconWord?.role === 'request',
    isPrefix: false,
  };
}

export function splitQueryWords(lexicon: Lexicon, query: string): QueryWord[] {
  const words = query
    .split(/\s+/)
    .flatMap((token) => {
      const texts = splitFoldedWords(token);
      return texts.map((text) =>
        createQueryWord(lexicon, {
          text,
          spelling: texts.length === 1 ? token : text,
        }),
      );
    })
    .slice(0, MAX_WORD_COUNT);

  const lastWord = words[words.length - 1];
  if (lastWord !== undefined) {
    lastWord.isPrefix =
      !FINISHED_QUERY_PATTERN.test(query) && !/\d/.test(lastWord.text);
  }
  return words;
}

/** Returns true for "i need" or "a f": filler words, and at most the start of another. */
export function isUnfinished(words: readonly QueryWord[]): boolean {
  return (
    words.length > 0 &&
    words.every(
      ({ isFiller, isPrefix, text }) =>
        isFiller || (isPrefix && text.length <= 2),
    )
  );
}

/** A sentence has incidental words, whereas every word of a list of terms is deliberate. */
export function isSentence(words: readonly QueryWord[]): boolean {
  return words.filter((word) => word.isFiller).length >= 2;
}
