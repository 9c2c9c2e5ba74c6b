// Hermes has no Intl.PluralRules, and i18next needs it for Arabic's six forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import { type Language, LOCALES } from './languages';
import type { LocaleTexts } from './locales/types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocaleTexts['messages'] };
  }
}

const i18nByLanguage = new Map<Language, I18n>();

function createI18n(language: Language): I18n {
  const { intlTag, loadTexts } = LOCALES[language];
  const i18n = createInstance();
  void i18n.init({
    lng: intlTag,
    resources: { [intlTag]: { translation: loadTexts().messages } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // Spanish writes a language's name in lower case inside a sentence.
  i18n.services.formatter?.add('lowercase', (value: string) =>
    value.toLowerCase(),
  );
  // Digits are Western in every language, but Intl writes Persian ones for Dari.
  i18n.services.formatter?.addCached(
    'number',
    () => new Intl.NumberFormat('en-US').format,
  );
  return i18n;
}

/** Returns the instance fixed to `language`, so that one screen can mix languages. */
export function getI18n(language: Language): I18n {
  const i18n = i18nByLanguage.get(language) ?? createI18n(language);
  i18nByLanguage.set(language, i18n);
  return i18n;
}

export function getTranslator(language: Language): TFunction {
  return getI18n(language).t;
}
