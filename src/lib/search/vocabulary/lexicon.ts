import { type Language, LOCALES } from '@/lib/i18n/languages';

import {
  decodePhrases,
  decodeWord,
  FIELD_SEPARATOR,
  getStemBucketKey,
  type LexiconFile,
  type LexiconWord,
  type Phrase,
  ROW_START,
  SOUND_MARK,
} from './lexiconFile';
import type { Grammar } from '../text/grammar';

export interface Lexicon extends LexiconFile {
  grammar: Grammar;
}

export function getLexicon(language: Language): Lexicon {
  const { grammar, loadLexicon } = LOCALES[language];
  return { ...loadLexicon(), grammar };
}

/** Returns the rows of `bucket` that contain `text`. */
function findRows(bucket: string, text: string): string[] {
  const rows: string[] = [];
  let index = bucket.indexOf(text);
  while (index !== -1) {
    const endIndex = bucket.indexOf(ROW_START, index + 1);
    rows.push(bucket.slice(bucket.lastIndexOf(ROW_START, index) + 1, endIndex));
    index = bucket.indexOf(text, endIndex);
  }
  return rows;
}

export function findWord(
  { wordsByLength }: Lexicon,
  text: string,
): LexiconWord | null {
  const [row] = findRows(
    wordsByLength[text.length] ?? '',
    ROW_START + text + FIELD_SEPARATOR,
  );
  return row === undefined ? null : decodeWord(row);
}

export function listLongerWords(
  { wordsByLength }: Lexicon,
  prefix: string,
): LexiconWord[] {
  return wordsByLength
    .slice(prefix.length + 1)
    .flatMap((bucket) => findRows(bucket, ROW_START + prefix))
    .map(decodeWord);
}

/** Returns the words within two letters of the length of `text` that share its first sound or its last two letters. */
export function listComparableWords(
  { wordsByLength }: Lexicon,
  text: string,
  soundKey: string,
): LexiconWord[] {
  const rows = wordsByLength
    .slice(text.length - 2, text.length + 3)
    .flatMap((bucket) => [
      ...findRows(bucket, SOUND_MARK + soundKey.charAt(0)),
      ...findRows(bucket, text.slice(-2) + FIELD_SEPARATOR + SOUND_MARK),
    ]);
  return [...new Set(rows)].map(decodeWord);
}

/** Returns the phrases whose first required word has `stem`. */
export function findPhrases({ stems }: Lexicon, stem: string): Phrase[] {
  const [row = ''] = findRows(
    stems[getStemBucketKey(stem)] ?? '',
    ROW_START + stem + FIELD_SEPARATOR,
  );
  return decodePhrases(row);
}

export function hasStem({ stems }: Lexicon, stem: string): boolean {
  return (
    stems[getStemBucketKey(stem)]?.includes(
      ROW_START + stem + FIELD_SEPARATOR,
    ) ?? false
  );
}
