import { type Language, LOCALES } from './languages';
import en from './locales/en/languageNames.json';
import endonyms from './locales/endonyms.json';

type NamedLanguageCode = keyof typeof en;

export const NAMED_LANGUAGE_CODES: string[] = Object.keys(en);

function isNamedLanguageCode(code: string): code is NamedLanguageCode {
  return Object.hasOwn(en, code);
}

/** Returns the name of `languageCode` in `language`, or the upper-case code if it has none. */
export function getLanguageName(
  languageCode: string,
  language: Language,
): string {
  // Hermes has no Intl.DisplayNames.
  return isNamedLanguageCode(languageCode)
    ? LOCALES[language].loadTexts().languageNames[languageCode]
    : languageCode.toUpperCase();
}

/** Returns the language's name in its own script, or the upper-case code if it has none. */
export function getEndonym(languageCode: string): string {
  return isNamedLanguageCode(languageCode)
    ? endonyms[languageCode]
    : languageCode.toUpperCase();
}
