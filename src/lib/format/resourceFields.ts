import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { getStateName } from '@/lib/geo/states';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';
import { type LocalizedText, resolveText } from '@/lib/i18n/localizedText';

import { formatAddress } from './address';
import { formatList, joinParts } from './list';
import { parsePhone, parseTextNumber, type Phone } from './phone';
import { getHoursText } from './resourceHours';
import { markEnglishFallback } from './resourceText';

/** In display order. Each is also the key of its label under `resource`. */
const FIELD_NAMES = [
  'address',
  'serviceArea',
  'phone',
  'textLine',
  'website',
  'hours',
  'languages',
  'cost',
] as const;

export type ResourceFieldName = (typeof FIELD_NAMES)[number];

export interface ResourceField {
  name: ResourceFieldName;
  label: string;
  value: string;
}

export function getResourcePhone(resource: Resource): Phone | null {
  return resource.phone ? parsePhone(resource.phone) : null;
}

export function getResourceTextNumber(resource: Resource): Phone | null {
  return resource.textNumber ? parseTextNumber(resource.textNumber) : null;
}

/** Returns "(312) 555-0199 ext. 212". */
export function formatPhone(phone: Phone, language: Language): string {
  const t = getTranslator(language);
  const { displayText, extension } = phone;
  return joinParts(
    [
      isolateLeftToRight(displayText, language),
      extension && t('resource.extension', { extension }),
    ],
    ' ',
  );
}

/** Returns "Send START to 88788", the number alone, or an empty string. */
export function formatTextLine(resource: Resource, language: Language): string {
  const number = isolateLeftToRight(
    getResourceTextNumber(resource)?.displayText ?? '',
    language,
  );
  const keyword = isolateLeftToRight(resource.textKeyword ?? '', language);
  return number && keyword
    ? getTranslator(language)('links.sendKeyword', { keyword, number })
    : number;
}

/** Returns the names of the states that `resource` serves, or an empty string. */
export function formatServiceStates(resource: Resource): string {
  return (resource.serviceStates ?? [])
    .map((state) => getStateName(state) ?? state)
    .join(', ');
}

/** Shortens "https://www.example.org/" to "example.org". */
function formatWebsite(url = ''): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

function formatOptionalText(
  text: LocalizedText | undefined,
  language: Language,
): string {
  return text ? markEnglishFallback(resolveText(text, language), language) : '';
}

/** Returns the display text of each field. An unknown value is an empty string. */
function formatFieldValues(
  resource: Resource,
  language: Language,
): Record<ResourceFieldName, string> {
  const t = getTranslator(language);
  const phone = getResourcePhone(resource);
  const hours = getHoursText(resource, language);
  const languageNames = resource.languagesSpoken.map((code) =>
    getLanguageName(code, language),
  );

  return {
    address: isLocalResource(resource)
      ? isolateLeftToRight(formatAddress(resource), language)
      : '',
    serviceArea: resource.nationwide
      ? t('sections.nationwide')
      : isolateLeftToRight(formatServiceStates(resource), language),
    phone: phone ? formatPhone(phone, language) : '',
    textLine: formatTextLine(resource, language),
    website: isolateLeftToRight(formatWebsite(resource.website), language),
    hours: hours ? markEnglishFallback(hours, language) : '',
    languages: formatList(languageNames, language),
    cost:
      resource.costType && !resource.costNote
        ? t(`resource.costTypes.${resource.costType}`)
        : formatOptionalText(resource.costNote, language),
  };
}

/** Lists the known public facts of `resource`, for Resource detail, sharing and read aloud. */
export function listResourceFields(
  resource: Resource,
  language: Language,
): ResourceField[] {
  const t = getTranslator(language);
  const values = formatFieldValues(resource, language);
  return FIELD_NAMES.filter((name) => values[name] !== '').map((name) => ({
    name,
    label: t(`resource.${name}`),
    value: values[name],
  }));
}
