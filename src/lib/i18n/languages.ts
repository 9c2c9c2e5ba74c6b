import * as registry from './locales/registry';
import type { Locale, TextDirection } from './locales/types';

export type Language = keyof typeof registry;

export const LOCALES: Record<Language, Locale> = { ...registry };

export function isLanguage(languageCode: string): languageCode is Language {
  return Object.hasOwn(LOCALES, languageCode);
}

/** The app's languages, in the order that the pickers list them. */
export const LANGUAGES: readonly Language[] = Object.keys(LOCALES)
  .filter(isLanguage)
  .sort(
    (left, right) => LOCALES[left].pickerIndex - LOCALES[right].pickerIndex,
  );

/** The languages that always have a button on the first screen. */
export const PRIMARY_LANGUAGES = LANGUAGES.slice(0, 3);

/** The languages that English text is translated into. */
export const TRANSLATED_LANGUAGES = LANGUAGES.filter(
  (language) => language !== 'en',
);

/** Returns a table that holds the result of `getValue` for each language. */
export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, getValue(language)]),
  ) as Record<Language, Value>;
}

/** Returns the language that the earliest of `deviceLanguageCodes` selects, or English. */
export function getDefaultLanguage(deviceLanguageCodes: string[]): Language {
  const [defaultLanguage = 'en'] = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) =>
      LOCALES[language].deviceLanguageCodes.includes(code),
    ),
  );
  return defaultLanguage;
}

export function getTextDirection(language: Language): TextDirection {
  return LOCALES[language].direction;
}
