/** The app's languages, in the order that the pickers list them. */
export const LANGUAGES = ['en', 'ar', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type TextDirection = 'ltr' | 'rtl';

/** Each language's name in its own script. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  es: 'Español',
};

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of `deviceLanguageCodes` that the app supports, or English. */
export function getDefaultLanguage(deviceLanguageCodes: string[]): Language {
  return deviceLanguageCodes.find(isLanguage) ?? 'en';
}

export function getTextDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}
