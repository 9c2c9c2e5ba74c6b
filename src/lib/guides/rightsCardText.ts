import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';

/** Returns the statements of the rights card. The last names `spokenLanguageCode`, unless that is null. */
export function listRightsStatements(
  spokenLanguageCode: string | null,
  language: Language,
): string[] {
  const t = getTranslator(language);
  const statements = [
    t('rightsCard.silence'),
    t('rightsCard.noConsent'),
    t('rightsCard.lawyer'),
  ];
  if (spokenLanguageCode === null) {
    return statements;
  }

  const languageName = getLanguageName(spokenLanguageCode, language);
  return [...statements, t('rightsCard.language', { language: languageName })];
}
