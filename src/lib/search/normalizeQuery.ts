import type { TextWord } from '@/lib/catalog/queryTypes';

import { splitFoldedWords } from './text/foldText';

export interface QueryWord {
  /** The folded form. */
  text: string;
  /** The form that the user typed, with its punctuation. */
  spelling: string;
  /** True if the user may still be typing this word. */
  isPrefix: boolean;
}

/** Of a longer paste, the start and the end are read. */
const MAX_QUERY_LENGTH = 1000;

/** A trailing space, end mark or hamza, or a final acronym. */
const FINISHED_QUERY_PATTERN = /(?:[\s?!.؟ء]|\b[A-Z]{2,5})$/;

/** Returns false for one or two letters of a word, which can end a phrase but name nothing. */
export function isSearchable({ text, isPrefix }: TextWord): boolean {
  return !isPrefix || text.length > 2;
}

function truncateQuery(text: string): string {
  const halfLength = MAX_QUERY_LENGTH / 2;
  return text.length > MAX_QUERY_LENGTH
    ? `${text.slice(0, halfLength)} ${text.slice(-halfLength)}`
    : text;
}

export function normalizeQuery(text: string): QueryWord[] {
  const query = truncateQuery(text);
  const words = query.split(/\s+/).flatMap((typedText) =>
    splitFoldedWords(typedText).map((text, _, texts) => ({
      text,
      spelling: texts.length === 1 ? typedText : text,
    })),
  );
  const lastWord = FINISHED_QUERY_PATTERN.test(query) ? null : words.at(-1);
  return words.map((word) => ({
    ...word,
    isPrefix: word === lastWord && !/\d/.test(word.text),
  }));
}
