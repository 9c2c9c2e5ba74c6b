import type { BadgeProps } from '@/components/ui/Badge';
import { getResourceScope } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { markEnglishFallback } from '@/lib/format/resourceText';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import { type Language, LANGUAGES, LOCALES } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';

/** Marks the user's language. English speakers, who are often helpers, see the app's other languages. */
function listLanguageBadges(
  { languagesSpoken }: Resource,
  spokenLanguageCode: string,
  language: Language,
): BadgeProps[] {
  if (spokenLanguageCode === 'en') {
    return LANGUAGES.filter(
      (code) => code !== 'en' && languagesSpoken.includes(code),
    ).map((code) => ({ label: LOCALES[code].endonym, language: code }));
  }
  if (!languagesSpoken.includes(spokenLanguageCode)) {
    return [];
  }

  const label = getLanguageName(spokenLanguageCode, language);
  return [{ label, icon: 'account-voice', tone: 'primary' }];
}

export function listResourceBadges(
  resource: Resource,
  spokenLanguageCode: string,
  language: Language,
): BadgeProps[] {
  const t = getTranslator(language);
  const { costType, hours } = resource;
  const badges: BadgeProps[] = [];

  if (costType) {
    badges.push({
      label: t(`resource.costTypes.${costType}`),
      tone: costType === 'free' ? 'success' : 'neutral',
    });
  }
  if (hours && getResourceScope(resource) !== 'local') {
    badges.push({
      label: markEnglishFallback(resolveText(hours, language), language),
    });
  }
  return [
    ...badges,
    ...listLanguageBadges(resource, spokenLanguageCode, language),
  ];
}
