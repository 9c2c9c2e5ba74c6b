import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

import { parseSchedule } from './notation';
import {
  isAlwaysOpen,
  LAST_WEEK,
  MINUTES_PER_DAY,
  type OpeningRule,
  type Schedule,
  type TimeRange,
  type WeekOfMonth,
} from './schedule';
import { getWallClock, type WallClock } from './wallClock';

/** The longest gap between two fifth occurrences of a weekday. */
const MAX_CLOSED_DAY_COUNT = 119;

export interface ScheduleFields {
  schedule?: string;
  timeZone?: string;
}

export type OpeningStatus =
  /** Open for at least the next 24 hours. */
  | { kind: 'open_all_day' }
  | { kind: 'open'; closesMinute: number }
  /** `dayOffset` counts the days from today to `opensDate`. */
  | { kind: 'closed'; opensDate: Date; opensMinute: number; dayOffset: number };

export function getWeekday(date: Date): number {
  return getISODay(date) - 1;
}

function isInWeek(date: Date, week: WeekOfMonth): boolean {
  return week === LAST_WEEK
    ? date.getDate() + 7 > getDaysInMonth(date)
    : Math.ceil(date.getDate() / 7) === week;
}

export function selectsDate(
  { weekdays, weeks }: Pick<OpeningRule, 'weekdays' | 'weeks'>,
  date: Date,
): boolean {
  return (
    weekdays.includes(getWeekday(date)) &&
    (weeks.length === 0 || weeks.some((week) => isInWeek(date, week)))
  );
}

/** Returns the ranges that open on `date`, earliest first. */
export function listTimeRanges(schedule: Schedule, date: Date): TimeRange[] {
  const rule = schedule.findLast((candidate) => selectsDate(candidate, date));
  return [...(rule?.timeRanges ?? [])].sort(
    (left, right) => left.opensMinute - right.opensMinute,
  );
}

/** Returns the first closed minute from `clock.minute` on, counted from today's midnight. Looks no further than tomorrow. */
function findClosingMinute(schedule: Schedule, clock: WallClock): number {
  let closingMinute = clock.minute;
  for (const dayOffset of [-1, 0, 1]) {
    const midnight = dayOffset * MINUTES_PER_DAY;
    const date = addDays(clock.date, dayOffset);
    for (const range of listTimeRanges(schedule, date)) {
      if (midnight + range.opensMinute <= closingMinute) {
        closingMinute = Math.max(closingMinute, midnight + range.closesMinute);
      }
    }
  }
  return closingMinute;
}

function findNextOpening(
  schedule: Schedule,
  clock: WallClock,
): OpeningStatus | null {
  for (let dayOffset = 0; dayOffset <= MAX_CLOSED_DAY_COUNT; dayOffset += 1) {
    const opensDate = addDays(clock.date, dayOffset);
    const opensMinute = listTimeRanges(schedule, opensDate)
      .map((range) => range.opensMinute)
      .find((minute) => dayOffset > 0 || minute > clock.minute);
    if (opensMinute !== undefined) {
      return { kind: 'closed', opensDate, opensMinute, dayOffset };
    }
  }
  return null;
}

/** Returns the status at `now` by the resource's own clock, or null if its schedule or time zone is unknown. */
export function getOpeningStatus(
  resource: ScheduleFields,
  now: Date,
): OpeningStatus | null {
  const schedule = resource.schedule && parseSchedule(resource.schedule);
  if (!schedule) {
    return null;
  }
  if (isAlwaysOpen(schedule)) {
    return { kind: 'open_all_day' };
  }

  const clock = resource.timeZone && getWallClock(now, resource.timeZone);
  if (!clock) {
    return null;
  }

  const closingMinute = findClosingMinute(schedule, clock);
  if (closingMinute === clock.minute) {
    return findNextOpening(schedule, clock);
  }
  return closingMinute - clock.minute >= MINUTES_PER_DAY
    ? { kind: 'open_all_day' }
    : { kind: 'open', closesMinute: closingMinute % MINUTES_PER_DAY };
}

/** Returns true if `status` is open now, or opens later today. */
export function isOpenToday(status: OpeningStatus): boolean {
  return status.kind !== 'closed' || status.dayOffset === 0;
}
