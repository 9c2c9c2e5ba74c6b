import { compact } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { deburr } from 'es-toolkit/string';

import { convertDigitsToAscii } from '@/lib/format/digits';
import { removeZeroWidthCharacters } from '@/lib/format/invisibleCharacters';

import { applyRules, type RewriteRule } from './grammar';

/** A character that folding may change: any but the base letters of English and Arabic, digits and the space. */
const UNFOLDED_PATTERN =
  /[^a-z 0-9\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/g;

/** A period between single letters, as in "E.S.L.". */
const ACRONYM_PERIOD_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;

const APOSTROPHE_PATTERN = /['`\u00b4\u02bb\u02bc\u2018\u2019]/;

/** Anything but digits and the letter blocks of the world's scripts. */
const SEPARATOR_PATTERN =
  /[^a-z0-9\u00df-\u02af\u0370-\u05ff\u0620-\u064a\u066e-\u06d3\u0700-\u1fff\u3040-\ud7ff]/g;

const FOLDING_RULES: RewriteRule[] = [
  [/[\u0300-\u036f\u0621\u0640]/g, ''], // Latin accents, hamza and tatweel
  [/[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g, ''], // Arabic vowel marks
  [/ٱ/g, 'ا'],
  [/[ةھہە]/g, 'ه'],
  [/[ېۍےىی]/g, 'ي'],
  [/[کگ]/g, 'ك'],
  [/چ/g, 'ج'],
  [/پ/g, 'ب'],
  [/ڤ/g, 'ف'],
  [/&/g, ' and '],
  [SEPARATOR_PATTERN, ' '],
];

/** `normalize` calls into Java on Android, so each character is folded only once. */
const foldCharacter = memoize((character: string): string => {
  const letters = convertDigitsToAscii(removeZeroWidthCharacters(character))
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase();
  return applyRules(FOLDING_RULES, deburr(letters));
});

/** Returns the words of `text` in lower case and base letters. */
export function splitFoldedWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .replace(ACRONYM_PERIOD_PATTERN, '$1')
    .replace(UNFOLDED_PATTERN, foldCharacter);
  return compact(foldedText.split(' '));
}

export function foldText(text: string): string {
  return splitFoldedWords(text).join(' ');
}
