import { getDefaultLanguage } from './languages';

it.each([
  [['es', 'en'], 'es'],
  [['fr', 'ar', 'en'], 'ar'],
  [['so'], 'en'],
  [[], 'en'],
])(
  'defaults a device with languages %j to "%s"',
  (deviceLanguageCodes, expected) => {
    expect(getDefaultLanguage(deviceLanguageCodes)).toBe(expected);
  },
);
