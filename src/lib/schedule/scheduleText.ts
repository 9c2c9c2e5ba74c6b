import type { Day } from 'date-fns';

import { formatTime, getMonthName } from '@/lib/format/date';
import { preventLineBreaks } from '@/lib/format/lineBreaks';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

import {
  getWeekday,
  listTimeRanges,
  type OpeningStatus,
} from './openingStatus';
import {
  collapseWeekdays,
  isAlwaysOpen,
  isWholeDay,
  LAST_WEEK,
  type OpeningRule,
  type Schedule,
  type TimeRange,
  WEEKDAYS,
  type WeekOfMonth,
} from './schedule';

export interface WeekRow {
  weekday: number;
  weeks: WeekOfMonth[];
  /** "Tuesday", or "2nd and 4th Tuesday of the month". */
  label: string;
  hours: string;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinTexts(
  texts: string[],
  joiner: 'and' | 'list' | 'rules' | 'dayRange',
  language: Language,
): string {
  const t = getTranslator(language);
  return texts.reduce((first, second) =>
    t(`schedule.join.${joiner}`, { first, second }),
  );
}

function getWeekdayName(weekday: number, language: Language): string {
  return getTranslator(language)(`dates.weekdays.${weekday as Day}`);
}

function addWeeks(
  day: string,
  weeks: WeekOfMonth[],
  language: Language,
): string {
  if (weeks.length === 0) {
    return day;
  }

  const t = getTranslator(language);
  const ordinals = weeks.map((week) =>
    t(`schedule.weeks.${week === LAST_WEEK ? 'last' : week}`),
  );
  return t('schedule.monthlyDay', {
    day,
    weeks: joinTexts(ordinals, 'and', language),
  });
}

/** Returns "9 AM–12 PM, 1 PM–5 PM", or "Closed" for no ranges. */
function formatTimeRanges(timeRanges: TimeRange[], language: Language): string {
  const t = getTranslator(language);
  if (timeRanges.length === 0) {
    return t('schedule.closed');
  }

  const rangeTexts = timeRanges.map((range) =>
    isWholeDay(range)
      ? t('schedule.allDay')
      : t('schedule.timeRange', {
          opens: formatTime(range.opensMinute, language),
          closes: formatTime(range.closesMinute, language),
        }),
  );
  return joinTexts(rangeTexts, 'list', language);
}

function getShortWeekdayName(weekday: number, language: Language): string {
  return getTranslator(language)(`schedule.days.${weekday as Day}`);
}

function formatRule(
  rule: OpeningRule,
  language: Language,
  getDayName: typeof getWeekdayName,
): string {
  const dayTexts = collapseWeekdays(rule.weekdays).map((range) =>
    joinTexts(
      range.map((weekday) => getDayName(weekday, language)),
      'dayRange',
      language,
    ),
  );
  const days = joinTexts(dayTexts, 'list', language);
  return `${addWeeks(days, rule.weeks, language)} ${formatTimeRanges(rule.timeRanges, language)}`;
}

function formatRules(
  schedule: Schedule,
  language: Language,
  getDayName: typeof getWeekdayName,
): string {
  const t = getTranslator(language);
  const ruleTexts = isAlwaysOpen(schedule)
    ? [t('schedule.allDay')]
    : schedule.map((rule) => formatRule(rule, language, getDayName));
  return capitalize(joinTexts(ruleTexts, 'rules', language));
}

/** Returns the whole of `schedule` on one line. */
export function formatSchedule(schedule: Schedule, language: Language): string {
  return formatRules(schedule, language, getShortWeekdayName);
}

/** Like `formatSchedule`, with words in place of the abbreviations and dashes that a voice misreads. */
export function formatSpokenSchedule(
  schedule: Schedule,
  language: Language,
): string {
  const text = formatRules(schedule, language, getWeekdayName);
  const t = getTranslator(language);
  return text
    .split('–')
    .reduce((first, second) => t('schedule.spokenRange', { first, second }));
}

/** Returns the hours of `schedule` on `date`. */
export function formatDayHours(
  schedule: Schedule,
  date: Date,
  language: Language,
): string {
  return capitalize(formatTimeRanges(listTimeRanges(schedule, date), language));
}

/** Returns a row for each weekday from Monday, and one more for each of its monthly rules. */
export function listWeekRows(
  schedule: Schedule,
  language: Language,
): WeekRow[] {
  return WEEKDAYS.flatMap((weekday) => {
    const rules = schedule.filter((rule) => rule.weekdays.includes(weekday));
    // A weekly rule replaces every earlier rule.
    const weeklyIndex = rules.findLastIndex((rule) => rule.weeks.length === 0);
    const effectiveRules =
      rules.length > 0
        ? rules.slice(Math.max(weeklyIndex, 0))
        : [{ weeks: [], timeRanges: [] }];
    const name = getWeekdayName(weekday, language);
    return effectiveRules.map(({ weeks, timeRanges }) => ({
      weekday,
      weeks,
      label: capitalize(addWeeks(name, weeks, language)),
      hours: capitalize(formatTimeRanges(timeRanges, language)),
    }));
  });
}

/** Returns "Open until 2 PM" or "Opens Tuesday, 4 PM". */
export function formatOpeningStatus(
  status: OpeningStatus,
  language: Language,
): string {
  const t = getTranslator(language);
  if (status.kind === 'open_all_day') {
    return t('schedule.openAllDay');
  }
  if (status.kind === 'open') {
    const time = preventLineBreaks(formatTime(status.closesMinute, language));
    return t('schedule.openUntil', { time });
  }

  const { dayOffset, opensDate, opensMinute } = status;
  const time = preventLineBreaks(formatTime(opensMinute, language));
  if (dayOffset === 0) {
    return t('schedule.opensToday', { time });
  }
  if (dayOffset < WEEKDAYS.length) {
    const day = getWeekdayName(getWeekday(opensDate), language);
    return t('schedule.opensOnWeekday', { day, time });
  }

  const month = getMonthName(opensDate, language);
  return t('schedule.opensOnDate', { month, day: opensDate.getDate(), time });
}
