import type { Language } from '@/lib/i18n/languages';

import type { Settings } from './types';

type SpokenLanguageSettings = Pick<
  Settings,
  'spokenLanguageCode' | 'previousSpokenLanguageCodes'
>;

export const NO_SPOKEN_LANGUAGES: SpokenLanguageSettings = {
  spokenLanguageCode: null,
  previousSpokenLanguageCodes: {},
};

export function hasSpokenLanguage(settings: SpokenLanguageSettings): boolean {
  return (
    settings.spokenLanguageCode !== null ||
    Object.keys(settings.previousSpokenLanguageCodes).length > 0
  );
}

/**
 * Returns the changes for a switch to `nextLanguage`. Another app language can mean
 * another person, so each one has its own spoken language.
 */
export function switchSpokenLanguage(
  { language, spokenLanguageCode, previousSpokenLanguageCodes }: Settings,
  nextLanguage: Language,
): SpokenLanguageSettings {
  const codes: Record<string, string> =
    spokenLanguageCode === null
      ? previousSpokenLanguageCodes
      : { ...previousSpokenLanguageCodes, [language]: spokenLanguageCode };
  return {
    spokenLanguageCode: codes[nextLanguage] ?? null,
    previousSpokenLanguageCodes: codes,
  };
}
