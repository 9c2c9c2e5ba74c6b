import { formatSchedules } from './schedules';
import { serviceSchema } from './schema';
import { parseHours } from '../../cells/hours';

const FRIDAYS = {
  freq: 'WEEKLY',
  byday: 'FR',
  opens_at: '09:00',
  closes_at: '12:00',
};

function readHours(overrides) {
  const { schedules } = serviceSchema.parse({
    schedules: [{ ...FRIDAYS, ...overrides }],
  });
  return parseHours(formatSchedules(schedules, new Date(2026, 11, 1)));
}

describe('an Open Referral schedule', () => {
  it.each([
    [
      { byday: 'MO,TU,WE', interval: 1, dtstart: '2020-01-06' },
      'Mo-We 09:00-12:00',
    ],
    [{ freq: 'MONTHLY', byday: '2TU,-1TU' }, 'Tu[2,-1] 09:00-12:00'],
    [
      { opens_at: '09:00:00-05:00', closes_at: '17:00:00-05:00' },
      'Fr 09:00-17:00',
    ],
    [{ byday: '7', opens_at: '8:00am', closes_at: '1:00pm' }, 'Su 08:00-13:00'],
    [
      { freq: 'DAILY', byday: null, opens_at: '00:00', closes_at: '23:59' },
      '24/7',
    ],
    [{ valid_to: '2099-12-31' }, 'Fr 09:00-12:00'],
  ])('with %j becomes a schedule', (overrides, expectedSchedule) => {
    expect(readHours(overrides).schedule).toBe(expectedSchedule);
  });

  it.each([
    [{ interval: 2 }, 'every 2 weeks'],
    [{ freq: 'MONTHLY' }, 'once a month'],
    [{ count: 3 }, 'some dates only'],
    [{ byweekno: '41,42' }, 'some dates only'],
    [{ valid_from: '2027-06-01' }, 'from Jun 1, 2027'],
    [{ valid_to: '2026-12-01' }, 'until Dec 1, 2026'],
    [{ description: 'Lunch. Closed June to August' }, 'Closed June to August'],
  ])('with %j stays text', (overrides, expectedQualifier) => {
    expect(readHours(overrides)).toEqual({
      hours: { en: `Fri 09:00-12:00 (${expectedQualifier})` },
    });
  });

  it.each([
    { valid_to: '2026-11-30' },
    { until: '2026-10-01T00:00:00Z' },
    { until: '20261001T000000Z' },
  ])('with %j has expired', (overrides) => {
    expect(readHours(overrides)).toEqual({ hours: { en: '' } });
  });
});
