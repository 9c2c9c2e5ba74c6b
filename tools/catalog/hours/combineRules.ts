import { groupBy } from 'es-toolkit';

import { serializeTimeRanges } from '@/lib/schedule/notation';
import {
  LAST_WEEK,
  type OpeningRule,
  type Schedule,
  type TimeRange,
  WEEKDAYS,
  type WeekOfMonth,
} from '@/lib/schedule/schedule';

const WEEKS_OF_MONTH: WeekOfMonth[] = [1, 2, 3, 4, 5, LAST_WEEK];

function overlapsRange(left: TimeRange, right: TimeRange): boolean {
  return (
    left.opensMinute < right.closesMinute &&
    right.opensMinute < left.closesMinute
  );
}

function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return (
    outer.opensMinute <= inner.opensMinute &&
    outer.closesMinute >= inner.closesMinute
  );
}

/** Returns the ranges of `weekday` in `week`, or in every week if `week` is null, as written. */
function listWrittenRanges(
  rules: OpeningRule[],
  weekday: number,
  week: WeekOfMonth | null,
): TimeRange[] {
  return rules
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .filter(({ weeks }) => weeks.length === 0 || (week && weeks.includes(week)))
    .flatMap(({ timeRanges }) => timeRanges);
}

/** In "M-F 10-3, Tue 1-3", the later range may replace the earlier one or repeat a part of it. */
function hasConflict(ranges: TimeRange[]): boolean {
  return ranges.some((range, index) =>
    ranges
      .slice(index + 1)
      .some(
        (later) => overlapsRange(later, range) && !containsRange(later, range),
      ),
  );
}

/** The last Friday is also the fourth or the fifth, and the notation cannot add their hours. */
function hasCoincidingWeeks(rules: OpeningRule[], weekday: number): boolean {
  const weekLists = rules
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ weeks }) => weeks);
  return (
    weekLists.some((weeks) => weeks.includes(LAST_WEEK)) &&
    weekLists.some(
      (weeks) => !weeks.includes(LAST_WEEK) && weeks.some((week) => week >= 4),
    )
  );
}

function removeContainedRanges(ranges: TimeRange[]): TimeRange[] {
  return ranges
    .filter(
      (range, index) =>
        !ranges.slice(index + 1).some((later) => containsRange(later, range)),
    )
    .sort((left, right) => left.opensMinute - right.opensMinute);
}

/** Returns the `keys` that have hours, in groups with equal hours. */
function groupByHours<Key>(
  keys: Key[],
  listRanges: (key: Key) => TimeRange[],
): { keys: Key[]; timeRanges: TimeRange[] }[] {
  const entries = keys
    .map((key) => ({ key, ranges: removeContainedRanges(listRanges(key)) }))
    .filter(({ ranges }) => ranges.length > 0);
  return Object.values(
    groupBy(entries, ({ ranges }) => serializeTimeRanges(ranges)),
  ).map((group) => ({
    keys: group.map(({ key }) => key),
    timeRanges: group[0]?.ranges ?? [],
  }));
}

function listMonthlyRules(rules: OpeningRule[], weekday: number): Schedule {
  const namedWeeks = WEEKS_OF_MONTH.filter((week) =>
    rules.some(
      (rule) => rule.weekdays.includes(weekday) && rule.weeks.includes(week),
    ),
  );
  return groupByHours(namedWeeks, (week) =>
    listWrittenRanges(rules, weekday, week),
  ).map(({ keys, timeRanges }) => ({
    weekdays: [weekday],
    weeks: keys,
    timeRanges,
  }));
}

/**
 * Turns `rules` that add hours to each other, as people write them, into a schedule, where a
 * later rule replaces an earlier one. Returns null if two of `rules` contradict each other.
 */
export function combineRules(rules: OpeningRule[]): Schedule | null {
  const isAmbiguous = WEEKDAYS.some(
    (weekday) =>
      hasCoincidingWeeks(rules, weekday) ||
      WEEKS_OF_MONTH.some((week) =>
        hasConflict(listWrittenRanges(rules, weekday, week)),
      ),
  );
  if (isAmbiguous) {
    return null;
  }

  const weeklyRules = groupByHours(WEEKDAYS, (weekday) =>
    listWrittenRanges(rules, weekday, null),
  ).map(({ keys, timeRanges }) => ({ weekdays: keys, weeks: [], timeRanges }));
  return [
    ...weeklyRules,
    ...WEEKDAYS.flatMap((weekday) => listMonthlyRules(rules, weekday)),
  ];
}
