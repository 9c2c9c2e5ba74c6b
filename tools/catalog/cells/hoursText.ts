import type { Language } from '@/lib/i18n/languages';

export interface TimeOfDay {
  /** 0 to 24. */
  hour: number;
  minute: number;
}

export interface OpeningRule {
  /** Each range is one day, or its first and last day. Monday is 0. */
  dayRanges: number[][];
  timeRanges: { opens: TimeOfDay; closes: TimeOfDay }[];
}

interface HoursLocale {
  dayNames: string[];
  dayRangeSeparator: string;
  listSeparator: string;
  ruleSeparator: string;
  /** `hour` is 0 to 23. */
  getDayPeriod(hour: number): string;
  formatTimeRange(opens: string, closes: string): string;
}

const NOON_HOUR = 12;

function getArabicDayPeriod(hour: number): string {
  if (hour === 0) {
    return 'ليلًا';
  }
  if (hour === NOON_HOUR) {
    return 'ظهرًا';
  }
  return hour < NOON_HOUR ? 'صباحًا' : 'مساءً';
}

// Arabic joins ranges with words: a dash between Western digits can reverse them on screen.
const HOURS_LOCALES: Record<Language, HoursLocale> = {
  en: {
    dayNames: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    dayRangeSeparator: '–',
    listSeparator: ', ',
    ruleSeparator: '; ',
    getDayPeriod: (hour) => (hour < NOON_HOUR ? 'AM' : 'PM'),
    formatTimeRange: (opens, closes) => `${opens}–${closes}`,
  },
  es: {
    dayNames: [
      'lunes',
      'martes',
      'miércoles',
      'jueves',
      'viernes',
      'sábado',
      'domingo',
    ],
    dayRangeSeparator: ' a ',
    listSeparator: ', ',
    ruleSeparator: '; ',
    getDayPeriod: (hour) => (hour < NOON_HOUR ? 'a. m.' : 'p. m.'),
    formatTimeRange: (opens, closes) => `de ${opens} a ${closes}`,
  },
  ar: {
    dayNames: [
      'الاثنين',
      'الثلاثاء',
      'الأربعاء',
      'الخميس',
      'الجمعة',
      'السبت',
      'الأحد',
    ],
    dayRangeSeparator: ' إلى ',
    listSeparator: ' و',
    ruleSeparator: '؛ ',
    getDayPeriod: getArabicDayPeriod,
    formatTimeRange: (opens, closes) => `من ${opens} إلى ${closes}`,
  },
};

export const ALWAYS_OPEN_TEXT: Record<Language, string> = {
  en: '24 hours',
  es: 'Las 24 horas',
  ar: 'على مدار 24 ساعة',
};

function formatTime({ hour, minute }: TimeOfDay, locale: HoursLocale): string {
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minuteText} ${locale.getDayPeriod(hour % 24)}`;
}

function formatRule(rule: OpeningRule, locale: HoursLocale): string {
  const days = rule.dayRanges.map((dayRange) =>
    dayRange
      .map((dayIndex) => locale.dayNames[dayIndex])
      .join(locale.dayRangeSeparator),
  );
  const times = rule.timeRanges.map(({ opens, closes }) =>
    locale.formatTimeRange(
      formatTime(opens, locale),
      formatTime(closes, locale),
    ),
  );
  return `${days.join(locale.listSeparator)} ${times.join(locale.listSeparator)}`;
}

export function formatOpeningRules(
  rules: OpeningRule[],
  language: Language,
): string {
  const locale = HOURS_LOCALES[language];
  const text = rules
    .map((rule) => formatRule(rule, locale))
    .join(locale.ruleSeparator);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
