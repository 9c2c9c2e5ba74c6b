import { closest } from 'fastest-levenshtein';

import { splitFoldedWords } from '@/lib/search/text/foldText';

const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** Returns a key that ignores case, accents, spacing and punctuation. */
export function createLookupKey(text: string): string {
  return splitFoldedWords(text).join('');
}

/** Maps the spellings of a closed set of values to those values. */
interface Vocabulary<Value> {
  findValue(text: string): Value | undefined;
  findClosestValue(text: string): Value | undefined;
}

export function createVocabulary<Value>(
  entries: (readonly [value: Value, spellings: readonly string[]])[],
): Vocabulary<Value> {
  const valuesByKey = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [createLookupKey(spelling), value] as const),
    ),
  );
  const keys = [...valuesByKey.keys()];
  return {
    findValue: (text) => valuesByKey.get(createLookupKey(text)),
    findClosestValue: (text) =>
      valuesByKey.get(closest(createLookupKey(text), keys)),
  };
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: 1 });
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns one line of a table of right-aligned counts. */
export function formatCountLine(count: number, label: string): string {
  return `${formatNumber(count).padStart(8)}  ${label}`;
}

export function formatSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatNumber(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${formatNumber(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
