import type { TextWord } from '@/lib/catalog/queryTypes';

import { splitFoldedWords } from './text/foldText';
import type { WordRole } from './vocabulary/lexicon';

export interface Word {
  index: number;
  /** The folded form. */
  text: string;
  /** The form that the user typed, with its punctuation. */
  spelling: string;
  /** True if the user may still be typing this word. */
  isPrefix: boolean;
  /** Set by `correctSpelling` if a language knows the word. */
  role?: WordRole;
  /** Set by `correctSpelling` for an unknown word: its spelling in the records, or null if none has it. */
  catalogText?: string | null;
}

/** Of a long paste, this many characters are read at each end. */
const END_LENGTH = 500;

/** A trailing space, end mark or hamza, or a final acronym. */
const FINISHED_QUERY_PATTERN = /(?:[\s?!.؟ء]|\b[A-Z]{2,5})$/;

/** Returns false for one or two letters of a word, which can end a phrase but name nothing. */
export function isSearchable({ text, isPrefix }: TextWord): boolean {
  return !isPrefix || text.length > 2;
}

export function normalizeQuery(text: string): Word[] {
  const query =
    text.length > 2 * END_LENGTH
      ? `${text.slice(0, END_LENGTH)} ${text.slice(-END_LENGTH)}`
      : text;
  const words = query.split(/\s+/).flatMap((typedText) =>
    splitFoldedWords(typedText).map((text, _, texts) => ({
      text,
      spelling: texts.length === 1 ? typedText : text,
    })),
  );
  const lastWord = FINISHED_QUERY_PATTERN.test(query) ? null : words.at(-1);
  return words.map((word, index) => ({
    ...word,
    index,
    isPrefix: word === lastWord && !/\d/.test(word.text),
  }));
}
