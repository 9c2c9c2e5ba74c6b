import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { localization } from './localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('skips a locale with no language code', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ar' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);

  expect(localization.getLanguageCodes()).toEqual(['ar', 'en']);
});

it.each([
  ['rtl', true],
  ['ltr', false],
])('sets both layout flags for %s to %s', (direction, expected) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  localization.setLayoutDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(expected);
  expect(forceRtl).toHaveBeenLastCalledWith(expected);
});
