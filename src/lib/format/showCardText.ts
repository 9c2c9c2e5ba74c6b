import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';

import { joinParts } from './list';
import { getResourcePhone } from './resourceFields';
import { formatSpokenAddress, formatSpokenPhone } from './utterances';

/** Returns the card's first sentence. An English speaker asks for help, not an interpreter. */
export function formatCardRequest(
  spokenLanguageCode: string,
  language: Language,
): string {
  const t = getTranslator(language);
  return spokenLanguageCode === 'en'
    ? t('showCard.helpRequest')
    : t('showCard.interpreterRequest', {
        language: getLanguageName(spokenLanguageCode, language),
      });
}

/** The user travels to a local resource and contacts any other. */
function getCardPurpose(resource: Resource): 'visit' | 'contact' {
  return isLocalResource(resource) ? 'visit' : 'contact';
}

/** Returns the English words that precede the name of `resource` on the card. */
export function formatCardPurpose(resource: Resource): string {
  return getTranslator('en')(`showCard.${getCardPurpose(resource)}.prefix`);
}

/** Returns what the card says, in the user's `language`. */
export function formatCardMeaning(
  spokenLanguageCode: string,
  resource: Resource | undefined,
  language: Language,
): string {
  const t = getTranslator(language);
  return joinParts(
    [
      formatCardRequest(spokenLanguageCode, language),
      resource && t(`showCard.${getCardPurpose(resource)}.meaning`),
    ],
    ' ',
  );
}

export function createCardUtterance(
  spokenLanguageCode: string,
  resource: Resource | undefined,
): TaggedText {
  const request = formatCardRequest(spokenLanguageCode, 'en');
  if (!resource) {
    return { text: request, language: 'en' };
  }

  const phone = getResourcePhone(resource);
  const phoneLabel = getTranslator('en')('resource.phone');
  const sentences = [
    `${request} ${formatCardPurpose(resource)} ${resource.name.en}`,
    isLocalResource(resource) && formatSpokenAddress(resource),
    phone && `${phoneLabel}: ${formatSpokenPhone(phone, 'en')}`,
  ];
  return { text: joinParts(sentences, '. '), language: 'en' };
}
