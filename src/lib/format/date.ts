import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { Language } from '@/lib/i18n/languages';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, es, ar };

/** A feed gives a calendar date as midnight UTC, which is the day before in every US state. */
function getCalendarDate(timestamp: string): Date {
  const date = new Date(timestamp);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function formatCalendarMonth(
  timestamp: string,
  language: Language,
): string {
  return format(getCalendarDate(timestamp), 'LLLL y', {
    locale: DATE_LOCALES[language],
  });
}

export function formatCalendarDate(
  timestamp: string,
  language: Language,
): string {
  return format(getCalendarDate(timestamp), 'PP', {
    locale: DATE_LOCALES[language],
  });
}

/** Formats `timestamp` in the device's time zone. */
export function formatDateTime(timestamp: string, language: Language): string {
  return format(new Date(timestamp), 'PPp', { locale: DATE_LOCALES[language] });
}
