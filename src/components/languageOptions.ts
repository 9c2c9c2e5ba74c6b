import { getLanguageName, sortLanguageCodes } from '@/lib/i18n/languageNames';
import { type Language, LANGUAGES, LOCALES } from '@/lib/i18n/languages';

import type { Option } from './ui/SegmentedControl';

/** The app's languages, each named in its own script. */
export const APP_LANGUAGE_OPTIONS: Option<Language>[] = LANGUAGES.map(
  (language) => ({
    value: language,
    label: LOCALES[language].endonym,
    language,
  }),
);

/** Returns `firstCode`, then the other `languageCodes` by name, all named in `language`. */
export function listSpokenLanguageOptions(
  languageCodes: string[],
  firstCode: string,
  language: Language,
): Option<string>[] {
  return sortLanguageCodes(languageCodes, firstCode, language).map((code) => ({
    value: code,
    label: getLanguageName(code, language),
  }));
}
