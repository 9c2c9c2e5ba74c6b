import { parseSchedule } from './notation';
import { getOpeningStatus } from './openingStatus';
import { formatOpeningStatus, listWeekRows } from './scheduleText';

function describeStatus(schedule, timestamp, language = 'en') {
  const resource = { schedule, timeZone: 'America/Chicago' };
  return formatOpeningStatus(
    getOpeningStatus(resource, new Date(timestamp)),
    language,
  );
}

// 11 January 2027 is a Monday.
it.each([
  ['Mo 10:00-14:00', '2027-01-11T10:00-06:00', 'Open until 2\u00a0PM'],
  ['Mo 10:00-14:00', '2027-01-11T09:59-06:00', 'Opens today, 10\u00a0AM'],
  ['Mo 10:00-14:00', '2027-01-11T14:00-06:00', 'Opens January 18, 10\u00a0AM'],
  ['Tu 16:00-18:00', '2027-01-11T12:00-06:00', 'Opens Tuesday, 4\u00a0PM'],
  [
    'Mo 09:00-12:00,13:30-17:00',
    '2027-01-11T12:00-06:00',
    'Opens today, 1:30\u00a0PM',
  ],
  ['Mo-Su 19:00-07:00', '2027-01-11T02:00-06:00', 'Open until 7\u00a0AM'],
  [
    'Mo 18:00-24:00; Tu 00:00-06:00',
    '2027-01-11T23:00-06:00',
    'Open until 6\u00a0AM',
  ],
  ['Mo-Fr 00:00-24:00', '2027-01-11T12:00-06:00', 'Open 24 hours'],
  [
    'Fr[-1] 09:00-13:00',
    '2027-01-11T12:00-06:00',
    'Opens January 29, 9\u00a0AM',
  ],
  [
    'Mo 09:00-17:00; Mo[2] 09:00-13:00',
    '2027-01-11T12:00-06:00',
    'Open until 1\u00a0PM',
  ],
])('describes "%s" at %s as "%s"', (schedule, timestamp, expectedText) => {
  expect(describeStatus(schedule, timestamp)).toBe(expectedText);
});

it("follows Chicago's clock when it is 1 PM in Los Angeles", () => {
  expect(describeStatus('Mo,Tu 10:00-14:00', '2027-01-11T13:00-08:00')).toBe(
    'Opens Tuesday, 10\u00a0AM',
  );
});

it.each([
  ['2027-03-14T14:00Z', 'Open until 12\u00a0PM'],
  ['2027-11-07T14:00Z', 'Opens today, 9\u00a0AM'],
])('follows the clock change of %s', (timestamp, expectedText) => {
  expect(describeStatus('Su 09:00-12:00', timestamp)).toBe(expectedText);
});

it.each([
  ['es', 'Abre el martes, 4\u00a0p.\u00a0m.'],
  ['ar', 'يفتح الثلاثاء، 4\u00a0مساءً'],
])('describes the next opening in "%s"', (language, expectedText) => {
  expect(
    describeStatus('Tu 16:00-18:00', '2027-01-11T12:00-06:00', language),
  ).toBe(expectedText);
});

it.each([
  { timeZone: 'America/Chicago' },
  { schedule: 'Mo-Fr 09:00-17:00' },
  { schedule: 'Mo-Fr 09:00-17:00', timeZone: 'America/Nowhere' },
  { schedule: 'Mo-Fr 09:00-17:00; PH off', timeZone: 'America/Chicago' },
])('gives %j no status', (resource) => {
  expect(getOpeningStatus(resource, new Date(0))).toBeNull();
});

it('needs no time zone for a line that never closes', () => {
  expect(getOpeningStatus({ schedule: '24/7' }, new Date(0))).toEqual({
    kind: 'open_all_day',
  });
});

it('lists the week with closed days and monthly hours', () => {
  const schedule = parseSchedule('Mo-Fr 09:00-12:00; Sa[1,-1] 10:00-14:00');

  const rows = listWeekRows(schedule, 'en').slice(4);

  expect(rows).toEqual([
    { weekday: 4, weeks: [], label: 'Friday', hours: '9 AM–12 PM' },
    {
      weekday: 5,
      weeks: [1, -1],
      label: '1st and last Saturday of the month',
      hours: '10 AM–2 PM',
    },
    { weekday: 6, weeks: [], label: 'Sunday', hours: 'Closed' },
  ]);
});
