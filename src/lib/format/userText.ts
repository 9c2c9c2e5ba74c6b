import { removeZeroWidthCharacters } from './invisibleCharacters';

/** Removes whitespace, controls and zero-width characters. */
export function removeInvisibleCharacters(text: string): string {
  return removeZeroWidthCharacters(text).replace(/[\s\p{Cc}]/gu, '');
}

/** Returns `text` in NFC and trimmed, or '' if nothing in it is visible. */
export function normalizeUserText(text: string): string {
  return removeInvisibleCharacters(text) === ''
    ? ''
    : text.normalize('NFC').trim();
}

/** Returns the number of code points in `text` after `normalizeUserText`. */
export function countCharacters(text: string): number {
  return Array.from(normalizeUserText(text)).length;
}
