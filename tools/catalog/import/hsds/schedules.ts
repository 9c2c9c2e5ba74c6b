import { addYears, format, isBefore, isValid, parseISO } from 'date-fns';
import { uniq } from 'es-toolkit';

import type { HsdsSchedule } from './schema';
import { parseDate } from '../../cells/date';
import {
  findIrregularPhrase,
  findMonthlyPhrase,
  formatTimeRange,
  qualifyHours,
} from '../partner/hoursText';
import { parseIfValid } from '../partner/parseIfValid';

/** Version 1 numbers the days from Monday as 1, with Sunday as 0 or 7. */
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const WEEK_NAMES: Record<number, string> = {
  1: '1st',
  2: '2nd',
  3: '3rd',
  4: '4th',
  5: '5th',
  [-1]: 'last',
};

/** An iCalendar day, such as "MO", "2TU" or "-1FR". */
const DAY_CODE_PATTERN = /^([+-]?\d+)?([a-z]{2})$/i;

export function removeTime(timestamp: string): string {
  return timestamp.replace(/T\d.*| \d+:.*/, '');
}

/** Returns the local midnight of a date or timestamp, or an invalid Date, for which every comparison is false. */
export function parseDay(text: string): Date {
  const dateText = removeTime(text);
  const timestamp = parseIfValid(dateText, () =>
    parseDate(dateText, 'monthFirst'),
  );
  return parseISO(timestamp?.slice(0, 10) ?? dateText);
}

function formatDate(text: string): string {
  const day = parseDay(text);
  return isValid(day) ? format(day, 'MMM d, yyyy') : text;
}

function formatDay(code: string): string {
  const [, week, letters = ''] = DAY_CODE_PATTERN.exec(code) ?? [];
  const day = DAY_NAMES.find(
    (name) => name.slice(0, 2).toUpperCase() === letters.toUpperCase(),
  );
  if (!day) {
    return DAY_NAMES[Number(code)] ?? code;
  }
  return week ? `${WEEK_NAMES[Number(week)] ?? 'one'} ${day}` : day;
}

function formatDays({
  byday,
  bymonthday,
  freq,
  dtstart,
}: HsdsSchedule): string {
  if (byday) {
    return byday.split(/ ?, ?/).filter(Boolean).map(formatDay).join(', ');
  }
  if (bymonthday) {
    return `Day ${bymonthday} of the month`;
  }
  if (/^weekly$/i.test(freq) && isValid(parseDay(dtstart))) {
    return format(parseDay(dtstart), 'EEE');
  }
  return /^daily$/i.test(freq) ? 'Daily' : '';
}

/** Returns what the app's weekly and monthly schedules cannot express. */
function listQualifiers(
  schedule: HsdsSchedule,
  today: Date,
): (string | false | undefined)[] {
  const { freq, interval, count, byday, byweekno, bymonthday, byyearday } =
    schedule;
  const remarks = [schedule.description, schedule.notes];
  const namesWeeks = /\d[a-z]/i.test(byday);
  const isWeekly = /^(?:weekly)?$/i.test(freq);
  const skipsDates =
    count ||
    byweekno ||
    byyearday ||
    (byday && bymonthday) ||
    /^yearly$/i.test(freq) ||
    (Number(interval) > 1 && !isWeekly);
  const firstDate = [schedule.valid_from, schedule.dtstart].find((text) =>
    isBefore(today, parseDay(text)),
  );
  // Publishers write a distant date for "no end".
  const lastDate = [schedule.valid_to, schedule.until].find(
    (text) => text && !isBefore(addYears(today, 1), parseDay(text)),
  );
  return [
    Number(interval) > 1 && isWeekly && `every ${interval} weeks`,
    /^monthly$/i.test(freq) && !namesWeeks && !bymonthday && 'once a month',
    skipsDates && 'some dates only',
    firstDate && `from ${formatDate(firstDate)}`,
    lastDate && `until ${formatDate(lastDate)}`,
    ...remarks.map(findIrregularPhrase),
    ...(namesWeeks ? [] : remarks.map(findMonthlyPhrase)),
  ];
}

function formatSchedule(schedule: HsdsSchedule, today: Date): string {
  const days = formatDays(schedule);
  const times = formatTimeRange(schedule.opens_at, schedule.closes_at);
  const hours = days && times ? `${days} ${times}` : schedule.description;
  const qualifiers = listQualifiers(schedule, today);
  return qualifyHours(
    hours,
    qualifiers.filter((text) => text && !hours.includes(text)),
  );
}

/** Returns the `hours` cell for those of `schedules` that have not ended before `today`. */
export function formatSchedules(
  schedules: HsdsSchedule[],
  today: Date,
): string {
  const texts = schedules
    .filter(
      ({ valid_to, until }) =>
        ![valid_to, until].some((text) => isBefore(parseDay(text), today)),
    )
    .map((schedule) => formatSchedule(schedule, today));
  return uniq(texts.filter(Boolean)).join('; ');
}
