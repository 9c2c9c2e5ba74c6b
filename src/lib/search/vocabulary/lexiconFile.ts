/** Ends a vocabulary word that stands for every form of a root; see `listRoots`. */
export const ROOT_MARK = '*';

/**
 * `negation` and `request` are kinds of stop word. An `ordinary` word means
 * nothing to search, and a `name` is that of a person or a large town.
 */
export type WordRole =
  'content' | 'stop' | 'negation' | 'request' | 'ordinary' | 'name';

export type PhraseKind = 'topic' | 'concept' | 'language';

export interface LexiconWord {
  /** The folded form. */
  text: string;
  soundKey: string;
  stem: string;
  /** The form that the vocabulary has, to show in a corrected query. */
  spelling: string;
  role: WordRole;
  /** The number of keywords that have the word. */
  useCount: number;
}

export interface Phrase {
  kind: PhraseKind;
  id: string;
  /** The stem of the last word. Most queries lack it, which rules the phrase out. */
  lastStem: string;
  texts: string[];
}

/**
 * A vocabulary as `npm run generate:lexicons` compiles it. A bucket of rows stays
 * one string, so that search builds no index and decodes only the rows it finds.
 * Each bucket also ends with ROW_START.
 */
export interface LexiconFile {
  /** A row is `;text|~soundKey|stem|spelling|role|useCount`, with an empty field for a copy of `text`. */
  wordsByLength: string[];
  /** A row is `;stem|`, then `kind id lastStem texts|` for each phrase that begins with it. */
  stems: Partial<Record<string, string>>;
}

export const ROW_START = ';';
export const FIELD_SEPARATOR = '|';
export const SOUND_MARK = '~';

export function getStemBucketKey(stem: string): string {
  return stem.slice(0, 2);
}

export function decodeWord(row: string): LexiconWord {
  const [text = '', sound = '', stem, spelling, role, useCount] =
    row.split(FIELD_SEPARATOR);
  return {
    text,
    soundKey: sound.slice(SOUND_MARK.length),
    stem: stem || text,
    spelling: spelling || text,
    role: role as WordRole,
    useCount: Number(useCount),
  };
}

export function decodePhrases(row: string): Phrase[] {
  return row
    .split(FIELD_SEPARATOR)
    .slice(1, -1)
    .map((field) => {
      const [kind, id = '', lastStem = '', ...texts] = field.split(' ');
      return { kind: kind as PhraseKind, id, lastStem, texts };
    });
}

export function isStopRole(role: WordRole | null): boolean {
  return role === 'stop' || role === 'negation' || role === 'request';
}

/** Returns the words of a phrase that a query must have. */
export function listRequiredWords(words: LexiconWord[]): LexiconWord[] {
  // Around a single content word the stop words carry the meaning: "want to die".
  return words.filter(({ role }) => !isStopRole(role)).length > 1
    ? words.filter(
        ({ role }, index) =>
          role === 'negation' ||
          !isStopRole(role) ||
          index === words.length - 1,
      )
    : words;
}
