import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

type DayPeriod = 'night' | 'morning' | 'noon' | 'afternoon' | 'evening';

/** A feed gives a calendar date as midnight UTC, which is the day before in every US state. */
function getCalendarDate(timestamp: string): Date {
  const date = new Date(timestamp);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

function getMonthNumber(date: Date): MonthNumber {
  return (date.getMonth() + 1) as MonthNumber;
}

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 12) {
    return hour === 0 ? 'night' : 'morning';
  }
  if (hour === 12) {
    return 'noon';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function formatDate(date: Date, language: Language): string {
  const t = getTranslator(language);
  return t('dates.date', {
    day: date.getDate(),
    month: t(`dates.shortMonths.${getMonthNumber(date)}`),
    year: date.getFullYear(),
  });
}

export function getMonthName(date: Date, language: Language): string {
  return getTranslator(language)(`dates.months.${getMonthNumber(date)}`);
}

export function formatTime(minuteOfDay: number, language: Language): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  const t = getTranslator(language);
  return t(`schedule.times.${getDayPeriod(hour)}`, {
    time: `${hour % 12 || 12}${minuteText}`,
  });
}

export function formatCalendarMonth(
  timestamp: string,
  language: Language,
): string {
  const date = getCalendarDate(timestamp);
  return getTranslator(language)('dates.monthOfYear', {
    month: getMonthName(date, language),
    year: date.getFullYear(),
  });
}

export function formatCalendarDate(
  timestamp: string,
  language: Language,
): string {
  return formatDate(getCalendarDate(timestamp), language);
}

/** Formats `timestamp` in the device's time zone. */
export function formatDateTime(timestamp: string, language: Language): string {
  const date = new Date(timestamp);
  return getTranslator(language)('dates.dateTime', {
    date: formatDate(date, language),
    time: formatTime(date.getHours() * 60 + date.getMinutes(), language),
  });
}
