// A feed's `schedule` is this subset of OpenStreetMap's opening_hours notation:
// "24/7", or rules such as "Mo-We,Fr 09:00-12:00,13:00-17:00; Sa[1,-1] 10:00-14:00".
import {
  collapseWeekdays,
  expandWeekdayRange,
  isAlwaysOpen,
  MINUTES_PER_DAY,
  type OpeningRule,
  type Schedule,
  type TimeRange,
  WEEKDAYS,
  type WeekOfMonth,
  WHOLE_DAY,
} from './schedule';

const ALWAYS_OPEN_NOTATION = '24/7';
const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const WEEK = '(?:[1-5]|-1)';
const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME_RANGE = `${TIME}-(?:${TIME}|24:00)`;
const RULE_PATTERN = new RegExp(
  `^(?:${DAY_RANGE}(?:,${DAY_RANGE})*|${DAY}\\[${WEEK}(?:,${WEEK})*\\]) ${TIME_RANGE}(?:,${TIME_RANGE})*$`,
);

function parseMinute(text: string): number {
  const [hour = 0, minute = 0] = text.split(':').map(Number);
  return hour * 60 + minute;
}

function parseTimeRange(text: string): TimeRange {
  const [opensMinute = 0, closesMinute = 0] = text.split('-').map(parseMinute);
  return closesMinute > opensMinute
    ? { opensMinute, closesMinute }
    : { opensMinute, closesMinute: closesMinute + MINUTES_PER_DAY };
}

function parseWeekdays(text: string): number[] {
  const listedWeekdays = text.split(',').flatMap((range) => {
    const [first = 0, last = first] = range
      .split('-')
      .map((code) => DAY_CODES.indexOf(code));
    return expandWeekdayRange(first, last);
  });
  return WEEKDAYS.filter((weekday) => listedWeekdays.includes(weekday));
}

function parseRule(text: string): OpeningRule {
  const [selector = '', times = ''] = text.split(' ');
  const [days = '', weeks] = selector.split(/[[\]]/);
  return {
    weekdays: parseWeekdays(days),
    weeks: (weeks?.split(',').map(Number) ?? []) as WeekOfMonth[],
    timeRanges: times.split(',').map(parseTimeRange),
  };
}

/** Returns null if any part of `notation` is outside the supported subset. */
export function parseSchedule(notation: string): Schedule | null {
  if (notation === ALWAYS_OPEN_NOTATION) {
    return [{ weekdays: WEEKDAYS, weeks: [], timeRanges: [WHOLE_DAY] }];
  }

  const ruleTexts = notation.split(';').map((text) => text.trim());
  return ruleTexts.every((text) => RULE_PATTERN.test(text))
    ? ruleTexts.map(parseRule)
    : null;
}

function serializeMinute(minute: number): string {
  const minuteOfDay =
    minute > MINUTES_PER_DAY ? minute - MINUTES_PER_DAY : minute;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

export function serializeTimeRanges(timeRanges: TimeRange[]): string {
  return timeRanges
    .map(({ opensMinute, closesMinute }) =>
      [opensMinute, closesMinute].map(serializeMinute).join('-'),
    )
    .join(',');
}

function serializeRule({ weekdays, weeks, timeRanges }: OpeningRule): string {
  const days = collapseWeekdays(weekdays)
    .map((range) => range.map((weekday) => DAY_CODES[weekday]).join('-'))
    .join(',');
  const selector = weeks.length > 0 ? `${days}[${weeks.join(',')}]` : days;
  return `${selector} ${serializeTimeRanges(timeRanges)}`;
}

export function serializeSchedule(schedule: Schedule): string {
  return isAlwaysOpen(schedule)
    ? ALWAYS_OPEN_NOTATION
    : schedule.map(serializeRule).join('; ');
}
