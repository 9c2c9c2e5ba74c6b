import { getTextDirection, type Language } from './languages';
import type { TaggedText } from './localizedText';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

const DIRECTION_MARK_PATTERN = /[\u200e\u200f]/g;

/** Digits with the signs between them: "10", "773-254-1400", "+1 (773) 254 1400". */
const NUMBER_PATTERN = /\(?\+?\p{Nd}+(?:[ ()./\p{Pd}]{1,3}\p{Nd}+)*/gu;

/** A number with one group of digits, which reads the same in both directions. */
const SINGLE_GROUP_PATTERN = /^\(?\p{Nd}+$/u;

const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669]/;

/** The start of a line in which a left-to-right mark precedes an Arabic first letter. */
const MARKED_ARABIC_LINE_PATTERN =
  /^(?=[^\p{L}\n]*\u200e)(?=[^\p{L}\n]*(?=\p{L})[\u0600-\u06ff])/gmu;

export function containsArabicScript(text: string): boolean {
  return ARABIC_SCRIPT_PATTERN.test(text);
}

/** An isolate ends at a line break, so each line needs its own. */
function isolateLines(text: string, isolateMark: string): string {
  return text.replace(/.+/g, `${isolateMark}$&${POP_DIRECTIONAL_ISOLATE}`);
}

/** Keeps a phone number, an address or English text left to right. Never use the result in a URL. */
export function isolateLeftToRight(
  text: string,
  surroundingLanguage: Language,
): string {
  return getTextDirection(surroundingLanguage) === 'rtl'
    ? isolateLines(text, LEFT_TO_RIGHT_ISOLATE)
    : text;
}

function canRunRightToLeft(
  text: string,
  surroundingLanguage: Language,
): boolean {
  return (
    getTextDirection(surroundingLanguage) === 'rtl' ||
    containsArabicScript(text)
  );
}

function markNumber(number: string): string {
  if (SINGLE_GROUP_PATTERN.test(number)) {
    return number;
  }

  // Unlike Western digits, these turn an adjacent sign right to left even after a mark.
  const markedNumber = ARABIC_INDIC_DIGIT_PATTERN.test(number)
    ? number.replace(
        /\P{Nd}+/gu,
        `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`,
      )
    : number;
  return LEFT_TO_RIGHT_MARK + markedNumber;
}

/**
 * Keeps the digit groups of each number in left-to-right order. Without marks,
 * "773-254-1400" after an Arabic word is drawn as "1400-254-773". No mark follows
 * a number, so typing and deleting at its end work as in plain text.
 */
export function markDigitGroups(
  text: string,
  surroundingLanguage: Language,
): string {
  return canRunRightToLeft(text, surroundingLanguage)
    ? text
        .replace(NUMBER_PATTERN, markNumber)
        .replace(MARKED_ARABIC_LINE_PATTERN, RIGHT_TO_LEFT_MARK)
    : text;
}

/** Undoes `markDigitGroups`. */
export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARK_PATTERN, '');
}

/** Lets text in an unknown language take the direction of its first letter, and keeps its numbers left to right. */
export function isolateUserText(
  text: string,
  surroundingLanguage: Language,
): string {
  return canRunRightToLeft(text, surroundingLanguage)
    ? isolateLines(
        markDigitGroups(text, surroundingLanguage),
        FIRST_STRONG_ISOLATE,
      )
    : text;
}

/** Keeps `text` in the direction of its own `language`. */
export function isolateTaggedText(
  { text, language }: TaggedText,
  surroundingLanguage: Language,
): string {
  return getTextDirection(language) === 'ltr'
    ? isolateLeftToRight(text, surroundingLanguage)
    : text;
}
