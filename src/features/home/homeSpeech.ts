import type { SpeechItem } from '@/components/hooks/useSpeech';
import { type CategoriesById, CATEGORY_IDS } from '@/lib/catalog/categories';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';

import type { CountFormatter } from './hooks/useCountFormatter';

export const EMERGENCY_BANNER_ITEM_ID = 'emergency_banner';
export const RIGHTS_BANNER_ITEM_ID = 'rights_banner';

/** Returns the two banners, then each tile under its category's id. */
export function createHomeSpeechItems(
  categories: CategoriesById,
  formatCount: CountFormatter,
  language: Language,
): SpeechItem[] {
  const t = getTranslator(language);

  function tagTexts(...texts: (string | null)[]): TaggedText[] {
    return texts
      .filter((text) => text !== null)
      .map((text) => ({ text, language }));
  }

  return [
    {
      id: EMERGENCY_BANNER_ITEM_ID,
      utterances: tagTexts(t('emergency.title'), t('emergency.bannerSubtitle')),
    },
    { id: RIGHTS_BANNER_ITEM_ID, utterances: tagTexts(t('guides.homeLink')) },
    ...CATEGORY_IDS.map((id) => ({
      id,
      utterances: [
        resolveText(categories[id].label, language),
        ...tagTexts(formatCount(id)),
      ],
    })),
  ];
}
