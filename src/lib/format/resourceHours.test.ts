import {
  createNationwideResource,
  createResource,
} from '@test/factories/resource';

import {
  formatHoursAdvice,
  getHoursText,
  getRowStatusText,
} from './resourceHours';

/** Thursday, 11 AM in Chicago. */
const NOW = new Date('2026-12-10T17:00:00Z');
const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const WEEKDAY_SCHEDULE = 'Mo-Fr 09:00-14:00';

describe('the status of a row', () => {
  it.each([
    [WEEKDAY_SCHEDULE, 'Open until 2\u00a0PM', true],
    ['Tu 16:00-18:00', 'Opens Tuesday, 4\u00a0PM', false],
  ])('for "%s" is "%s"', (schedule, text, isOpen) => {
    const resource = createResource({ schedule, timeZone: 'America/Chicago' });

    expect(getRowStatusText(resource, NOW, 'en')).toMatchObject({
      text,
      isOpen,
    });
  });

  it.each([
    {},
    { hours: { en: 'Mondays' } },
    { schedule: WEEKDAY_SCHEDULE },
    { schedule: WEEKDAY_SCHEDULE, timeZone: 'America/Unknown' },
  ])('is absent for an office with %j', (fields) => {
    expect(getRowStatusText(createResource(fields), NOW, 'en')).toBeNull();
  });

  it('is the written hours for a hotline with no schedule', () => {
    const hotline = createNationwideResource({ hours: { en: 'Evenings' } });

    expect(getRowStatusText(hotline, NOW, 'en').text).toBe('Evenings');
  });
});

describe('the hours', () => {
  const fields = { schedule: 'Tu 09:00-11:00', hours: { en: 'Tue 9-11 ET' } };

  it('of an office are translated from its schedule', () => {
    expect(getHoursText(createResource(fields), 'es')).toEqual({
      text: 'Martes de 9 a. m. a 11 a. m.',
      language: 'es',
    });
  });

  it('of a hotline keep their written time zone', () => {
    expect(getHoursText(createNationwideResource(fields), 'en').text).toBe(
      'Tue 9-11 ET',
    );
  });
});

describe('the advice', () => {
  it("names the resource's time if the device shows another", () => {
    const resource = createResource({
      schedule: WEEKDAY_SCHEDULE,
      timeZone: 'Pacific/Pago_Pago',
    });

    expect(formatHoursAdvice(resource, NOW, 'en')).toContain(
      'It is 6\u00a0AM there now.',
    );
  });

  it("names no time in the device's own time zone", () => {
    const resource = createResource({
      schedule: WEEKDAY_SCHEDULE,
      timeZone: DEVICE_TIME_ZONE,
    });

    expect(formatHoursAdvice(resource, NOW, 'en')).toBe(
      'Hours can change. Call before you go.',
    );
  });

  it('is empty for a hotline that never closes', () => {
    const hotline = createNationwideResource({
      schedule: '24/7',
      timeZone: 'Pacific/Pago_Pago',
    });

    expect(formatHoursAdvice(hotline, NOW, 'en')).toBe('');
  });
});
