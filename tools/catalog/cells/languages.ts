import languageNames from '@/lib/i18n/locales/en/languageNames.json';

import { createVocabulary } from '../text';
import { CellError } from './cellError';
import { parseList } from './list';

// "Persian (Farsi)" is also found by either of its names.
const LANGUAGES = createVocabulary(
  Object.entries(languageNames).map(([code, name]) => [
    code,
    [code, name, ...name.split('(')],
  ]),
);

const ISO_LANGUAGE_NAMES = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});

function parseLanguage(text: string): string {
  const knownCode = LANGUAGES.findValue(text);
  if (knownCode) {
    return knownCode;
  }
  if (/^[a-z]{2,3}$/i.test(text) && ISO_LANGUAGE_NAMES.of(text)) {
    // Shortens a three-letter code that has a two-letter form, such as "spa".
    return new Intl.Locale(text).language;
  }
  throw new CellError(
    `"${text}" is not a known language. Write its ISO 639 code or English name, such as "es" or "Spanish". Separate several with ";".`,
  );
}

/** Parses language codes or English names into ISO 639 codes. */
export function parseLanguages(text: string): string[] {
  return parseList(text, parseLanguage);
}
