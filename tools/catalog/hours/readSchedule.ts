import {
  expandWeekdayRange,
  LAST_WEEK,
  type OpeningRule,
  type Schedule,
  type TimeRange,
  type WeekOfMonth,
} from '@/lib/schedule/schedule';

import { combineRules } from './combineRules';
import { normalizeHours } from './normalizeHours';
import { readTimeRange } from './readTimeRange';

// The grammar of the output of normalizeHours, with a space after each symbol.
const WEEKLY_DAYS = 'D\\d(?:-D\\d)? ';
const MONTHLY_DAY = '(?:W[1-5L] )+D\\d ';
// No weekly day follows a monthly one: in "2nd Tue, Thu", "2nd" may apply to both.
const DAYS = `(?=[DW])(?:${WEEKLY_DAYS})*(?:${MONTHLY_DAY})*`;
const TIME = '\\d\\d?(?::\\d\\d)?(?:[AP]M)?';
const TIMES = `(?:${TIME}-${TIME} )+`;

const DAYS_FIRST_PATTERN = new RegExp(
  `(?<days>${DAYS})(?<times>${TIMES})`,
  'g',
);
const TIMES_FIRST_PATTERN = new RegExp(
  `(?<times>${TIMES})(?<days>${DAYS})`,
  'g',
);
const SELECTOR_PATTERN = new RegExp(`${MONTHLY_DAY}|${WEEKLY_DAYS}`, 'g');
const CLOSED_DAYS_PATTERN = new RegExp(
  `X (?:${WEEKLY_DAYS})+$|(?<!W. )(?:${WEEKLY_DAYS})+X (?!\\d|(?:${WEEKLY_DAYS})+$)`,
  'g',
);

/** "24 hours" with no day. */
const ALL_DAY_SYMBOLS = '0:00-24:00';

function readSelectors(days: string): Omit<OpeningRule, 'timeRanges'>[] {
  return Array.from(days.matchAll(SELECTOR_PATTERN), ([selector]) => {
    const [first = 0, last = first] = (selector.match(/(?<=D)\d/g) ?? []).map(
      Number,
    );
    const weeks = (selector.match(/(?<=W)./g) ?? []).map((week) =>
      week === 'L' ? LAST_WEEK : (Number(week) as WeekOfMonth),
    );
    return { weekdays: expandWeekdayRange(first, last), weeks };
  });
}

function readTimeRanges(times: string): TimeRange[] | null {
  const timeRanges: TimeRange[] = [];
  for (const text of times.trim().split(' ')) {
    const range = readTimeRange(text, timeRanges.at(-1)?.closesMinute ?? 0);
    if (!range) {
      return null;
    }
    timeRanges.push(range);
  }
  return timeRanges;
}

function readRules(symbols: string): OpeningRule[] | null {
  const pattern = /^\d/.test(symbols)
    ? TIMES_FIRST_PATTERN
    : DAYS_FIRST_PATTERN;
  if (symbols === '' || symbols.replace(pattern, '') !== '') {
    return null;
  }

  const rules: OpeningRule[] = [];
  for (const { groups } of symbols.matchAll(pattern)) {
    const timeRanges = readTimeRanges(groups?.times ?? '');
    if (!timeRanges) {
      return null;
    }
    for (const selector of readSelectors(groups?.days ?? '')) {
      rules.push({ ...selector, timeRanges });
    }
  }
  return rules;
}

/** Reads opening hours as people write them. Returns null unless every word is understood in one way only. */
export function readSchedule(text: string): Schedule | null {
  const normalizedText = normalizeHours(text);
  const symbols =
    normalizedText === ALL_DAY_SYMBOLS
      ? `D0-D6 ${ALL_DAY_SYMBOLS} `
      : `${normalizedText} `;
  const closedWeekdays = readSelectors(
    symbols.match(CLOSED_DAYS_PATTERN)?.join('') ?? '',
  ).flatMap(({ weekdays }) => weekdays);
  const rules = readRules(symbols.replace(CLOSED_DAYS_PATTERN, ''));

  const opensOnClosedDay = rules?.some(({ weekdays }) =>
    weekdays.some((weekday) => closedWeekdays.includes(weekday)),
  );
  return rules && !opensOnClosedDay ? combineRules(rules) : null;
}
