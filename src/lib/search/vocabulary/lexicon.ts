import { findRows } from '@/lib/collections/packedRows';

/**
 * A vocabulary as `npm run generate:lexicons` compiles it. A bucket of rows stays
 * one string, so that search builds no index and decodes only the rows it finds.
 */
export interface Lexicon {
  /** A row is `;text|~soundKey~|stem|spelling|role|useCount;`. An empty field repeats `text`. The most used words come first. */
  wordsByLength: string[];
  /** By the first two letters. A row is `;stem|`, then `kind id lastStem texts|` for each phrase that it begins. */
  stems: Partial<Record<string, string>>;
}

/** `negation` and `request` are kinds of stop word. A `name` is that of a person or a large town. */
export type WordRole = 'content' | 'stop' | 'negation' | 'request' | 'name';

export interface LexiconWord {
  text: string;
  soundKey: string;
  stem: string;
  /** The unfolded form, to show in a corrected query. */
  spelling: string;
  role: WordRole;
  /** The number of keywords that have the word. */
  useCount: number;
}

export interface Phrase {
  kind: 'need' | 'danger' | 'context' | 'concept' | 'language';
  id: string;
  /** Most queries lack the stem of the last word, which rules the phrase out. */
  lastStem: string;
  /** The words that a query must have, in this order. */
  texts: string[];
}

export const MAX_CANDIDATE_COUNT = 16;

export function isStopWord({ role }: { role?: WordRole }): boolean {
  return role === 'stop' || role === 'negation' || role === 'request';
}

function decodeWord(row: string): LexiconWord {
  const [text = '', sound = '', stem, spelling, role, count] = row.split('|');
  return {
    text,
    soundKey: sound.slice(1, -1),
    stem: stem || text,
    spelling: spelling || text,
    role: role as WordRole,
    useCount: Number(count),
  };
}

export function findWord(lexicon: Lexicon, text: string): LexiconWord | null {
  const [row] = findRows(`;${text}|`, lexicon.wordsByLength[text.length], 1);
  return row === undefined ? null : decodeWord(row);
}

/** Returns the most used words of each length that begin with `text`. */
export function listLongerWords(lexicon: Lexicon, text: string): LexiconWord[] {
  return lexicon.wordsByLength
    .slice(text.length + 1)
    .flatMap((bucket) => findRows(`;${text}`, bucket, MAX_CANDIDATE_COUNT))
    .map(decodeWord);
}

/** Returns about the two halves of `text`. One edit or swap leaves one of them intact. */
export function splitAtMiddle(text: string): [start: string, end: string] {
  const startLength = Math.max(1, Math.floor((text.length - 1) / 2));
  const endLength = Math.max(2, Math.floor(text.length / 2));
  return [text.slice(0, startLength), text.slice(-endLength)];
}

/** Returns the words of about `length` letters that have `soundKey`, or one half of it. */
export function listComparableWords(
  { wordsByLength }: Lexicon,
  length: number,
  soundKey: string,
): LexiconWord[] {
  const findWords = (part: string, maxGap: number): LexiconWord[] =>
    wordsByLength
      .slice(length - maxGap, length + maxGap + 1)
      .flatMap((bucket) => findRows(part, bucket).map(decodeWord));
  const [start, end] = splitAtMiddle(soundKey);
  const halfMatches = [findWords(`~${start}`, 1), findWords(`${end}~`, 1)];
  return findWords(`~${soundKey}~`, 2).concat(...halfMatches);
}

export function hasStem(lexicon: Lexicon, stem: string): boolean {
  return lexicon.stems[stem.slice(0, 2)]?.includes(`;${stem}|`) ?? false;
}

export function findPhrases(lexicon: Lexicon, firstStem: string): Phrase[] {
  const bucket = lexicon.stems[firstStem.slice(0, 2)];
  const fields = findRows(`;${firstStem}|`, bucket, 1)[0]?.split('|') ?? [];
  return fields.slice(1, -1).map((field) => {
    const [kind, id = '', lastStem = '', ...texts] = field.split(' ');
    return { kind: kind as Phrase['kind'], id, lastStem, texts };
  });
}
