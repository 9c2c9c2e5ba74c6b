import { getTextDirection, type Language } from './languages';
import type { TaggedText } from './localizedText';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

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

/** Lets text in an unknown language take the direction of its first letter. */
export function isolateUserText(
  text: string,
  surroundingLanguage: Language,
): string {
  return getTextDirection(surroundingLanguage) === 'rtl' ||
    containsArabicScript(text)
    ? isolateLines(text, FIRST_STRONG_ISOLATE)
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
