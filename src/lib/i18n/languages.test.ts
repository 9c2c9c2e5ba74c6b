import { getDefaultLanguage, LANGUAGES, LOCALES } from './languages';

it.each([
  [['es', 'en'], 'es'],
  [['de', 'ar', 'en'], 'ar'],
  [['so'], 'en'],
  [[], 'en'],
])(
  'defaults a device with languages %j to "%s"',
  (deviceLanguageCodes, expected) => {
    expect(getDefaultLanguage(deviceLanguageCodes)).toBe(expected);
  },
);

describe.each(LANGUAGES)('"%s"', (language) => {
  const { tag, deviceLanguageCodes } = LOCALES[language];

  // app.config.ts derives the native locale lists from the directory names in this way.
  it('has the canonical tag of its code', () => {
    expect(Intl.getCanonicalLocales(language)).toEqual([tag]);
  });

  it.each(deviceLanguageCodes)('is the default on a device in "%s"', (code) => {
    expect(getDefaultLanguage([code])).toBe(language);
  });
});
