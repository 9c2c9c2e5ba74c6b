export const MINUTES_PER_DAY = 24 * 60;

/** Monday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const LAST_WEEK = -1;

/** Which occurrence of a weekday in its month. */
export type WeekOfMonth = 1 | 2 | 3 | 4 | 5 | typeof LAST_WEEK;

/** Minutes after midnight. `closesMinute` passes MINUTES_PER_DAY in a range that runs overnight. */
export interface TimeRange {
  opensMinute: number;
  closesMinute: number;
}

export interface OpeningRule {
  weekdays: number[];
  /** An empty list selects every week. */
  weeks: WeekOfMonth[];
  timeRanges: TimeRange[];
}

/** On a day that several rules select, the last one applies. */
export type Schedule = OpeningRule[];

export const WHOLE_DAY: TimeRange = {
  opensMinute: 0,
  closesMinute: MINUTES_PER_DAY,
};

export function isWholeDay({ opensMinute, closesMinute }: TimeRange): boolean {
  return opensMinute === 0 && closesMinute === MINUTES_PER_DAY;
}

export function isAlwaysOpen(schedule: Schedule): boolean {
  return schedule.every(
    ({ weekdays, timeRanges }) =>
      weekdays.length === WEEKDAYS.length && timeRanges.some(isWholeDay),
  );
}

/** Returns the days from `firstWeekday` to `lastWeekday`, past Sunday if needed. */
export function expandWeekdayRange(
  firstWeekday: number,
  lastWeekday: number,
): number[] {
  const dayCount = ((lastWeekday - firstWeekday + 7) % 7) + 1;
  return WEEKDAYS.slice(0, dayCount).map(
    (offset) => (firstWeekday + offset) % 7,
  );
}

/** Returns each run of three or more consecutive `weekdays` as `[first, last]`, and each other day as `[day]`. */
export function collapseWeekdays(weekdays: number[]): number[][] {
  const runs: number[][] = [];
  for (const weekday of weekdays) {
    const run = runs.at(-1);
    if (run?.at(-1) === weekday - 1) {
      run.push(weekday);
    } else {
      runs.push([weekday]);
    }
  }
  return runs.flatMap((run) =>
    run.length < 3
      ? run.map((weekday) => [weekday])
      : [[Math.min(...run), Math.max(...run)]],
  );
}
