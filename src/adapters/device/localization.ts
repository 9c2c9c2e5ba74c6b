import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Localization } from '@/adapters/localization';

export const localization: Localization = {
  getLanguageCodes: () =>
    getLocales().flatMap((locale) => locale.languageCode ?? []),
  setLayoutDirection(direction) {
    // A phone set to Arabic stays right to left after forceRTL(false) alone.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
