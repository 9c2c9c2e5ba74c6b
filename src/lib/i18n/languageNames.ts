import { type Language, LOCALES } from './languages';
import en from './locales/en/languageNames.json';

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

/** Returns `firstCode`, then the other `languageCodes` in the order of their names. */
export function sortLanguageCodes(
  languageCodes: string[],
  firstCode: string,
  language: Language,
): string[] {
  const collator = new Intl.Collator(language);
  const otherCodes = languageCodes
    .filter((code) => code !== firstCode)
    .sort((codeA, codeB) =>
      collator.compare(
        getLanguageName(codeA, language),
        getLanguageName(codeB, language),
      ),
    );
  return [firstCode, ...otherCodes];
}
