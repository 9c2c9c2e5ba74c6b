import { convertDigitsToAscii } from '@/lib/format/digits';

const NON_ASCII_PATTERN = /[^ -~]/;

/** Latin accents, Arabic vowel marks, hamza, tatweel and invisible format characters. */
const IGNORED_CHARACTER_PATTERN =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u00ad\u061c\u0621\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const BASE_LETTER_BY_VARIANT: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  گ: 'ك',
  چ: 'ج',
  پ: 'ب',
  ڤ: 'ف',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};

const LETTER_VARIANT_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTER_BY_VARIANT).join('')}]`,
  'g',
);

const APOSTROPHE_PATTERN = /['`\u02bb\u02bc\u2018\u2019]/g;

/** Anything but digits and the letter blocks of the world's scripts. */
const SEPARATOR_PATTERN =
  /[^a-z0-9\u00df-\u02af\u0370-\u05ff\u0620-\u0669\u066e-\u06d3\u0700-\u1fff\u3040-\ud7ff]+/g;

/** Returns the words of `text` in lower case and base letters, separated by single spaces. */
export function foldText(text: string): string {
  const baseText = NON_ASCII_PATTERN.test(text)
    ? convertDigitsToAscii(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTER_PATTERN, '')
        .replace(
          LETTER_VARIANT_PATTERN,
          (letter) => BASE_LETTER_BY_VARIANT[letter] ?? letter,
        )
    : text.toLowerCase();

  return baseText
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
