import { convertDigitsToAscii } from '@/lib/format/digits';
import { removeZeroWidthCharacters } from '@/lib/format/invisibleCharacters';

/** A character that folding may change: any but the base letters of English and Arabic, digits and the space. */
const UNFOLDED_PATTERN =
  /[^a-z 0-9\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/;
const ALL_UNFOLDED_PATTERN = new RegExp(UNFOLDED_PATTERN, 'g');

/** Latin accents, Arabic vowel marks, hamza and tatweel. */
const MARK_PATTERN =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0621\u0640]/g;

/** Anything but digits and the letter blocks of the world's scripts. */
const SEPARATOR_PATTERN =
  /[^a-z0-9\u00df-\u02af\u0370-\u05ff\u0620-\u064a\u066e-\u06d3\u0700-\u1fff\u3040-\ud7ff]/g;

/** A period between single letters, as in "E.S.L.". */
const ACRONYM_PERIOD_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;

const APOSTROPHES = "'`\u00b4\u02bb\u02bc\u2018\u2019";

const BASE_LETTER_BY_VARIANT: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ە: 'ه',
  ې: 'ي',
  ۍ: 'ي',
  ے: 'ي',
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
  œ: 'oe',
  æ: 'ae',
};

/** `normalize` calls into Java on Android, so each character is folded only once. */
const foldedCharacterCache = new Map(
  Array.from(APOSTROPHES, (apostrophe) => [apostrophe, '']),
).set('&', ' and ');

function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacterCache.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = convertDigitsToAscii(removeZeroWidthCharacters(character))
      .normalize('NFKD')
      .toLowerCase()
      .replace(MARK_PATTERN, '')
      .replace(/./g, (letter) => BASE_LETTER_BY_VARIANT[letter] ?? letter)
      .replace(SEPARATOR_PATTERN, ' ');
    foldedCharacterCache.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Returns the words of `text` in lower case and base letters, separated by single spaces. */
export function foldText(text: string): string {
  // On Hermes, replacing by pattern costs far more than these tests, so most names avoid it.
  let foldedText = text.toLowerCase();
  if (UNFOLDED_PATTERN.test(foldedText)) {
    foldedText = foldedText
      .replace(ACRONYM_PERIOD_PATTERN, '$1')
      .replace(ALL_UNFOLDED_PATTERN, foldCharacter);
  }
  while (foldedText.includes('  ')) {
    foldedText = foldedText.replaceAll('  ', ' ');
  }
  return foldedText.trim();
}

/** Returns the words of `foldText(text)`. */
export function splitFoldedWords(text: string): string[] {
  const foldedText = foldText(text);
  return foldedText === '' ? [] : foldedText.split(' ');
}
