import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { parseSchedule, serializeSchedule } from './notation';
import { getOpeningStatus } from './openingStatus';
import { WEEKDAYS } from './schedule';

const RUN_OPTIONS = { seed: 20270109, numRuns: 1000 };
const MINUTE_MS = 60_000;

/** Clock changes, month ends, a leap day and a year end. */
const BOUNDARY_TIMESTAMPS = [
  '2027-03-14T08:00Z',
  '2027-11-07T07:00Z',
  '2027-03-01T06:00Z',
  '2027-05-01T05:00Z',
  '2028-02-29T06:00Z',
  '2028-01-01T06:00Z',
];

const instantArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_TIMESTAMPS),
    fc.integer({ min: -200, max: 200 }),
  )
  .map(
    ([timestamp, quarterCount]) =>
      new Date(Date.parse(timestamp) + quarterCount * 15 * MINUTE_MS),
  );

const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Chicago',
  'America/Phoenix',
  'Pacific/Guam',
);

const timeRangesArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 1, max: 47 }))
  .map(([start, length]) => [
    { opensMinute: start * 30, closesMinute: (start + length) * 30 },
  ]);

const ruleArbitrary = fc.oneof(
  fc.record({
    weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    weeks: fc.constant([]),
    timeRanges: timeRangesArbitrary,
  }),
  fc.record({
    weekdays: fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 1 }),
    weeks: fc.subarray([1, 2, 3, 4, 5, -1], { minLength: 1 }),
    timeRanges: timeRangesArbitrary,
  }),
);

/** Counts the month's days one by one, independently of the code under test. `date` is in UTC. */
function selectsDate({ weekdays, weeks }, date) {
  const sameWeekdayDates = Array.from(
    { length: 31 },
    (_, index) =>
      new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth(), index + 1)),
  )
    .filter(
      (day) =>
        day.getUTCMonth() === date.getUTCMonth() &&
        day.getUTCDay() === date.getUTCDay(),
    )
    .map((day) => day.getUTCDate());
  return (
    weekdays.includes((date.getUTCDay() + 6) % 7) &&
    (weeks.length === 0 ||
      weeks.some(
        (week) =>
          sameWeekdayDates.at(week === -1 ? -1 : week - 1) ===
          date.getUTCDate(),
      ))
  );
}

/** Returns the first period of `rule` that has not ended. */
function findExpectedPeriod(rule, now, timeZone) {
  const clock = new TZDate(now, timeZone);
  const minute = clock.getHours() * 60 + clock.getMinutes();
  const [{ opensMinute, closesMinute }] = rule.timeRanges;
  for (let dayOffset = -1; ; dayOffset += 1) {
    const date = new Date(
      Date.UTC(
        clock.getFullYear(),
        clock.getMonth(),
        clock.getDate() + dayOffset,
      ),
    );
    if (dayOffset * 1440 + closesMinute > minute && selectsDate(rule, date)) {
      return { dayOffset, hasOpened: dayOffset * 1440 + opensMinute <= minute };
    }
  }
}

it('agrees with a calendar across midnight, month ends and clock changes', () => {
  fc.assert(
    fc.property(
      ruleArbitrary,
      instantArbitrary,
      timeZoneArbitrary,
      (rule, now, timeZone) => {
        const [{ opensMinute, closesMinute }] = rule.timeRanges;
        const { dayOffset, hasOpened } = findExpectedPeriod(
          rule,
          now,
          timeZone,
        );

        const status = getOpeningStatus(
          { schedule: serializeSchedule([rule]), timeZone },
          now,
        );

        expect(status).toMatchObject(
          hasOpened
            ? { kind: 'open', closesMinute: closesMinute % 1440 }
            : { kind: 'closed', dayOffset, opensMinute },
        );
      },
    ),
    RUN_OPTIONS,
  );
});

it('parses each schedule that it serializes', () => {
  fc.assert(
    fc.property(
      fc.array(ruleArbitrary, { minLength: 1, maxLength: 3 }),
      (schedule) => {
        expect(parseSchedule(serializeSchedule(schedule))).toEqual(schedule);
      },
    ),
    RUN_OPTIONS,
  );
});
