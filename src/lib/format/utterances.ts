import type { Resource } from '@/lib/catalog/types';
import { getStateName } from '@/lib/geo/states';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';
import { formatSpokenSchedule } from '@/lib/schedule/scheduleText';

import { joinParts } from './list';
import { type Phone, PHONE_IN_TEXT_PATTERN } from './phone';
import {
  formatServiceStates,
  getResourcePhone,
  listResourceFields,
  type ResourceField,
} from './resourceFields';
import {
  getHoursText,
  getStatusText,
  isResourceAlwaysOpen,
} from './resourceHours';
import { getDescription } from './resourceText';

/** Turns "(312) 555" into "3 1 2, 5 5 5", which a voice reads digit by digit. */
function separateDigits(text: string): string {
  const digitGroups = text.match(/\d+/g) ?? [];
  return digitGroups.map((group) => group.split('').join(' ')).join(', ');
}

/** Makes a voice read the phone numbers in `text` digit by digit. */
export function separatePhoneDigits(text: string): string {
  return text.replace(PHONE_IN_TEXT_PATTERN, separateDigits);
}

/** Drops the null `parts`, and separates the digits of the phone numbers in the rest. */
export function prepareUtterances(parts: (TaggedText | null)[]): TaggedText[] {
  return parts
    .filter((part) => part !== null)
    .map(({ text, language }) => ({
      text: separatePhoneDigits(text),
      language,
    }));
}

export function formatSpokenAddress(resource: Resource): string {
  const { street, city, state, zip } = resource;
  return joinParts(
    [street, city, state && getStateName(state), zip && separateDigits(zip)],
    ', ',
  );
}

export function formatSpokenPhone(phone: Phone, language: Language): string {
  const t = getTranslator(language);
  const { displayText, extension } = phone;
  return joinParts(
    [
      separateDigits(displayText),
      extension &&
        t('speech.extension', { extension: separateDigits(extension) }),
    ],
    ', ',
  );
}

function getSpokenValue(
  field: ResourceField,
  resource: Resource,
  language: Language,
): TaggedText | null {
  const phone = getResourcePhone(resource);
  if (field.name === 'address') {
    return { text: formatSpokenAddress(resource), language: 'en' };
  }
  if (field.name === 'serviceArea' && !resource.nationwide) {
    return { text: formatServiceStates(resource), language: 'en' };
  }
  if (field.name === 'phone' && phone) {
    return { text: formatSpokenPhone(phone, language), language };
  }
  if (field.name === 'textLine') {
    return { text: field.value.replace(/\d+/g, separateDigits), language };
  }
  if (field.name === 'hours') {
    return getHoursText(resource, language, formatSpokenSchedule);
  }
  if (field.name === 'cost' && resource.costNote) {
    return resolveText(resource.costNote, language);
  }
  return { text: field.value, language };
}

/** Returns what read aloud says for `resource`, each part tagged with the voice that it needs. */
export function createResourceUtterances(
  resource: Resource,
  language: Language,
  now: Date,
): TaggedText[] {
  const fieldUtterances = listResourceFields(resource, language)
    .filter((field) => field.name !== 'website')
    .filter(
      (field) => field.name !== 'hours' || !isResourceAlwaysOpen(resource),
    )
    .flatMap((field) => [
      { text: field.label, language },
      getSpokenValue(field, resource, language),
    ]);

  return prepareUtterances([
    resolveText(resource.name, language),
    getDescription(resource, language),
    getStatusText(resource, now, language),
    ...fieldUtterances,
  ]);
}
