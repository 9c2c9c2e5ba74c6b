import { filterLanguageCodes, sortLanguageCodes } from './languageList';
import { getEndonym, NAMED_LANGUAGE_CODES } from './languageNames';

describe('sortLanguageCodes', () => {
  it('puts likely codes before common ones, and those before the rest', () => {
    expect(sortLanguageCodes(['de', 'ps', 'wo'], ['wo'], 'en')).toEqual([
      'wo',
      'ps',
      'de',
    ]);
  });

  it('adds no likely code that the list lacks', () => {
    expect(sortLanguageCodes(['de'], ['wo'], 'en')).toEqual(['de']);
  });

  it.each([
    ['en', ['bn', 'de']],
    ['es', ['de', 'bn']],
  ])('orders the rest by their name in "%s"', (language, expected) => {
    expect(sortLanguageCodes(['de', 'bn'], [], language)).toEqual(expected);
  });
});

describe('filterLanguageCodes', () => {
  it.each([
    ['own name', 'پښتو', 'ps'],
    ['own name without accents', 'tieng viet', 'vi'],
    ['own name without apostrophes', 'kiche', 'quc'],
    ['English name', ' PASHTO ', 'ps'],
    ['name in the app language', 'suajili', 'sw'],
  ])('finds a language by its %s', (_name, query, expectedCode) => {
    expect(filterLanguageCodes(NAMED_LANGUAGE_CODES, query, 'es')).toEqual([
      expectedCode,
    ]);
  });

  it.each(NAMED_LANGUAGE_CODES)(
    'tells "%s" from an unknown code by its own name',
    (code) => {
      expect(
        filterLanguageCodes([code, 'zzz'], getEndonym(code), 'en'),
      ).toEqual([code]);
    },
  );
});
