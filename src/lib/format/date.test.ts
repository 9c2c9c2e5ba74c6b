import {
  formatCalendarDate,
  formatCalendarMonth,
  formatDateTime,
} from './date';

it.each([
  ['en', 'October 2026'],
  ['es', 'octubre 2026'],
  ['ar', 'أكتوبر 2026'],
])('names the month in "%s" with ASCII digits', (language, expected) => {
  expect(formatCalendarMonth('2026-10-01T00:00:00Z', language)).toBe(expected);
});

it.each(['2027-01-01', '2027-01-01T00:00:00Z', '2027-01-01T23:59:59Z'])(
  'keeps the UTC calendar date of %s',
  (timestamp) => {
    expect(formatCalendarDate(timestamp, 'en')).toBe('Jan 1, 2027');
  },
);

it("formats a date and time in the device's time zone", () => {
  const timestamp = new Date(2027, 0, 8, 21, 5).toISOString();

  expect(formatDateTime(timestamp, 'en')).toBe('Jan 8, 2027, 9:05 PM');
});
