import { convertDigitsToAscii } from '@/lib/format/digits';

const UNFOLDED_CHARACTER_PATTERN =
  /[^a-z 0-9\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/;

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

const APOSTROPHE_PATTERN = /['`\u00b4\u02bb\u02bc\u2018\u2019]/g;

/** A period between single letters, as in "E.S.L.". */
const ACRONYM_PERIOD_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;

/** A run of digits and of the letter blocks of the world's scripts. */
const WORD_PATTERN =
  /[a-z0-9\u00df-\u02af\u0370-\u05ff\u0620-\u064a\u066e-\u06d3\u0700-\u1fff\u3040-\ud7ff]+/g;

function convertToBaseLetters(text: string): string {
  return convertDigitsToAscii(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(
      LETTER_VARIANT_PATTERN,
      (letter) => BASE_LETTER_BY_VARIANT[letter] ?? letter,
    );
}

/** Returns the words of `text` in lower case and base letters, separated by single spaces. */
export function foldText(text: string): string {
  let foldedText = text.toLowerCase();
  // Regular expressions dominate search preparation on Hermes, so each runs only if needed.
  if (!UNFOLDED_CHARACTER_PATTERN.test(foldedText) && !text.includes('  ')) {
    return foldedText.trim();
  }

  foldedText = foldedText.replace(APOSTROPHE_PATTERN, '');
  if (NON_ASCII_PATTERN.test(foldedText)) {
    foldedText = convertToBaseLetters(foldedText);
  }
  if (foldedText.includes('.')) {
    foldedText = foldedText.replace(ACRONYM_PERIOD_PATTERN, '$1');
  }
  return foldedText.match(WORD_PATTERN)?.join(' ') ?? '';
}

/** Returns the words of `foldText(text)`. */
export function splitFoldedWords(text: string): string[] {
  const foldedText = foldText(text);
  return foldedText === '' ? [] : foldedText.split(' ');
}
