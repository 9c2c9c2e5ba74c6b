import { getServiceTypeText } from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import { isolateLeftToRight, isolateTaggedText } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import {
  type LocalizedText,
  resolveText,
  type TaggedText,
} from '@/lib/i18n/localizedText';

import { formatCalendarMonth } from './date';
import { formatList } from './list';

/** Formats a name or label for a row, where an English fallback is not marked. */
export function formatName(name: LocalizedText, language: Language): string {
  return isolateTaggedText(resolveText(name, language), language);
}

/** Appends "(English)" to `taggedText` unless it is in `language`. */
export function markEnglishFallback(
  taggedText: TaggedText,
  language: Language,
): string {
  if (taggedText.language === language) {
    return taggedText.text;
  }

  const marker = getTranslator(language)('common.englishFallback');
  return isolateLeftToRight(`${taggedText.text} ${marker}`, language);
}

/** Returns the description, or else the sentence of the main service type. */
export function getDescription(
  resource: Resource,
  language: Language,
): TaggedText | null {
  if (resource.description) {
    return resolveText(resource.description, language);
  }

  const serviceTypeId = resource.serviceTypeIds?.[0];
  return serviceTypeId
    ? { text: getServiceTypeText(serviceTypeId, language).sentence, language }
    : null;
}

/** Returns "Source: Feeding America, October 2026", or null if neither part is known. */
export function formatSource(
  { sourceName, updatedAt }: Resource,
  language: Language,
): string | null {
  const t = getTranslator(language);
  const month = updatedAt ? formatCalendarMonth(updatedAt, language) : null;
  if (sourceName) {
    const parts = [isolateLeftToRight(sourceName, language), month];
    return t('resource.source', { source: formatList(parts, language) });
  }
  return month === null ? null : t('resource.updated', { month });
}
