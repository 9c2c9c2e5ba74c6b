import languageNames from '@/lib/i18n/locales/en/languageNames.json';

import { createVocabulary } from '../text';
import { parseList } from './list';

const LANGUAGES = createVocabulary([
  // "Persian (Farsi)" is also found by either of its names.
  ...Object.entries(languageNames).map(
    ([code, name]) => [code, [code, name, ...name.split('(')]] as const,
  ),
  ['bn', ['Bangla']],
  ['zh', ['Mandarin']],
]);

const ISO_LANGUAGE_NAMES = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});

/** Shortens a three-letter code that has a two-letter form, such as "spa". */
function findIsoCode(text: string): string | undefined {
  return /^[a-z]{2,3}$/i.test(text) && ISO_LANGUAGE_NAMES.of(text)
    ? new Intl.Locale(text).language
    : undefined;
}

/** Parses language codes or English names into ISO 639 codes. */
export function parseLanguages(text: string): string[] {
  return parseList(
    text.replace(/ (?:and|&) /gi, ';'),
    (itemText) => LANGUAGES.findValue(itemText) ?? findIsoCode(itemText),
    (itemText) =>
      `"${itemText}" is not a known language. Check its spelling, or write its ISO 639 code, such as "sv" for Swedish.`,
  );
}
