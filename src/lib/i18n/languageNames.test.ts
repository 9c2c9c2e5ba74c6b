import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { getLanguageName, NAMED_LANGUAGE_CODES } from './languageNames';
import { LANGUAGES } from './languages';

it('names every language code of the bundled catalog', () => {
  const codes = new Set(
    loadBundledFeed().resources.flatMap((resource) => resource.languagesSpoken),
  );

  expect(NAMED_LANGUAGE_CODES).toEqual(expect.arrayContaining([...codes]));
});

it.each(LANGUAGES)('gives each code a distinct name in "%s"', (language) => {
  const names = NAMED_LANGUAGE_CODES.map((code) =>
    getLanguageName(code, language),
  );

  expect([...new Set(names)]).toEqual(names);
});

it('shows an unknown code in upper case', () => {
  expect(getLanguageName('zzz', 'es')).toBe('ZZZ');
});
