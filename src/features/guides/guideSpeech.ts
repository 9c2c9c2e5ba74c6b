import type { SpeechItem } from '@/components/hooks/useSpeech';
import { separatePhoneDigits } from '@/lib/format/utterances';
import {
  formatStepParagraph,
  type ResolvedGuideText,
  resolveGuideText,
} from '@/lib/guides/guideText';
import { type Guide, GUIDE_GROUP_IDS } from '@/lib/guides/types';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

/** No guide id has an underscore. */
export const RIGHTS_CARD_ITEM_ID = 'rights_card';

function createSpeechItem(
  id: string,
  text: string,
  language: Language,
): SpeechItem {
  return { id, utterances: [{ text: separatePhoneDigits(text), language }] };
}

export function getStepItemId(stepIndex: number): string {
  return `step_${stepIndex}`;
}

/** Returns the rights card, then each guide's title under the guide's id. */
export function createGuideListSpeechItems(
  guides: Guide[],
  language: Language,
): SpeechItem[] {
  const t = getTranslator(language);
  const titleItems = GUIDE_GROUP_IDS.flatMap((groupId) =>
    guides.filter((guide) => guide.groupId === groupId),
  ).map((guide) => {
    const text = resolveGuideText(guide, language);
    return createSpeechItem(guide.id, text.title, text.language);
  });
  return [
    createSpeechItem(RIGHTS_CARD_ITEM_ID, t('rightsCard.title'), language),
    ...titleItems,
  ];
}

export function createGuideSpeechItems({
  title,
  steps,
  language,
}: ResolvedGuideText): SpeechItem[] {
  const t = getTranslator(language);
  const stepItems = steps.map((step, index) =>
    createSpeechItem(
      getStepItemId(index),
      `${t('guides.stepNumber', { number: index + 1 })}. ${formatStepParagraph(step)}`,
      language,
    ),
  );
  return [createSpeechItem('title', title, language), ...stepItems];
}
