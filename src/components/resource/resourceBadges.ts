import type { BadgeProps } from '@/components/ui/Badge';
import type { Fact } from '@/components/ui/FactLine';
import type { Resource } from '@/lib/catalog/types';
import type { StatusText } from '@/lib/format/resourceHours';
import { markEnglishFallback } from '@/lib/format/resourceText';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';

export function listStatusFacts(
  status: StatusText | null,
  language: Language,
): Fact[] {
  if (status === null) {
    return [];
  }

  const label = markEnglishFallback(status, language);
  return [{ label, color: status.isOpen ? 'success' : 'textSecondary' }];
}

export function listCostBadges(
  { costType }: Resource,
  language: Language,
): BadgeProps[] {
  if (costType === undefined) {
    return [];
  }

  const label = getTranslator(language)(`resource.costTypes.${costType}`);
  return [{ label, tone: costType === 'free' ? 'success' : 'neutral' }];
}

/** Marks a resource that lists `spokenLanguageCode`, unless that is English. */
export function listLanguageBadges(
  { languagesSpoken }: Resource,
  spokenLanguageCode: string,
  language: Language,
): BadgeProps[] {
  if (
    spokenLanguageCode === 'en' ||
    !languagesSpoken.includes(spokenLanguageCode)
  ) {
    return [];
  }

  const label = getLanguageName(spokenLanguageCode, language);
  return [{ label, icon: 'account-voice', tone: 'primary' }];
}
