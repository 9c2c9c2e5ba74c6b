import { inferDateOrder, parseDate } from './date';

describe('parseDate', () => {
  it.each([
    '2026-09-01',
    '2026/9/1',
    '20260901',
    '2026-09-01T00:00:00Z',
    '9/1/2026',
    '09-01-26',
    '9/1/2026 12:00 AM',
    'September 1, 2026',
    'Sept. 1st, 2026',
    'Tuesday, September 1, 2026',
    '1-Sep-26',
    'September 2026',
    '46266',
  ])('reads "%s"', (text) => {
    expect(parseDate(text, 'monthFirst')).toBe('2026-09-01T00:00:00Z');
  });

  it('reads the day first in a column of that order', () => {
    expect(parseDate('01.09.2026', 'dayFirst')).toBe('2026-09-01T00:00:00Z');
  });

  it('refuses a date that depends on an unknown order', () => {
    expect(() => parseDate('1/9/2026', 'unknown')).toThrow(
      'either number could be the month',
    );
  });

  it.each(['2/30/2026', '2026', '9/1', 'Sep-26', '1/1/1900', 'last week'])(
    'refuses "%s"',
    (text) => {
      expect(() => parseDate(text, 'monthFirst')).toThrow('not a date');
    },
  );
});

describe('inferDateOrder', () => {
  it.each([
    [['1/9/2026'], 'monthFirst'],
    [['1.9.2026'], 'unknown'],
    [['1/9/2026', '18/10/2026'], 'dayFirst'],
    [['1.9.2026', '10.18.2026'], 'monthFirst'],
    [['18/10/2026', '10/18/2026'], 'unknown'],
  ])('for %j is %s', (texts, expectedOrder) => {
    expect(inferDateOrder(texts)).toBe(expectedOrder);
  });
});
