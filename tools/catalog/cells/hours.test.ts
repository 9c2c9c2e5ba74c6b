import { parseHours } from './hours';

describe('the schedule', () => {
  it.each([
    ['Monday-Friday 10am-5pm', 'Mo-Fr 10:00-17:00'],
    ['Mon–Fri 10 a.m. to 5 p.m.', 'Mo-Fr 10:00-17:00'],
    ['Open weekdays from 8.30 until 4', 'Mo-Fr 08:30-16:00'],
    ['9am-5pm Monday through Friday', 'Mo-Fr 09:00-17:00'],
    ['M-F 9-4', 'Mo-Fr 09:00-16:00'],
    ['Mo-Fr 9:00-5:00', 'Mo-Fr 09:00-17:00'],
    ['Mo 8:00-21:00', 'Mo 08:00-21:00'],
    ['Mo-Fr 9:00-12:00, 1:00-5:00', 'Mo-Fr 09:00-12:00,13:00-17:00'],
    ['Wed 5-7pm; Sat 9:30am-noon', 'We 17:00-19:00; Sa 09:30-12:00'],
    ['MWF 11-1pm', 'Mo,We,Fr 11:00-13:00'],
    ['T/Th 9a-1p', 'Tu,Th 09:00-13:00'],
    ['Tue 9-11, 6-8', 'Tu 09:00-11:00,18:00-20:00'],
    ['Monday - 9-5', 'Mo 09:00-17:00'],
    ['Fri-Mon 6am-midnight', 'Mo,Fr-Su 06:00-24:00'],
    ['daily 7-7', 'Mo-Su 07:00-19:00'],
    ['M-F 9-5, closed Sat & Sun', 'Mo-Fr 09:00-17:00'],
    ['Mon: closed; Tue: 9-5; Wed: closed', 'Tu 09:00-17:00'],
    ['M-W 10-3, Wed 5-7pm', 'Mo,Tu 10:00-15:00; We 10:00-15:00,17:00-19:00'],
    ['M-W 9-5; Wed 9-7', 'Mo,Tu 09:00-17:00; We 09:00-19:00'],
    ['2nd and 4th Tuesday 10am-12pm', 'Tu[2,4] 10:00-12:00'],
    ['Tu[2,4] 10:00-12:00', 'Tu[2,4] 10:00-12:00'],
    ['Tue 10-12, 2nd & 4th week of the month', 'Tu[2,4] 10:00-12:00'],
    ['every second Friday of the month 4-6pm', 'Fr[2] 16:00-18:00'],
    ['last Friday of the month 9am-1pm', 'Fr[-1] 09:00-13:00'],
    ['Fr[1,-1] 09:00-13:00', 'Fr[1,-1] 09:00-13:00'],
    [
      'Wed 9-11, last Wed 5-7pm',
      'We 09:00-11:00; We[-1] 09:00-11:00,17:00-19:00',
    ],
    ['Mo-Su 19:00-07:00', 'Mo-Su 19:00-07:00'],
    ['Fri 8pm-12am', 'Fr 20:00-24:00'],
    ['Sat 24 hrs', 'Sa 00:00-24:00'],
    ['Mo-Su 00:00-00:00', '24/7'],
    ['24 hours', '24/7'],
    ['24 hours a day, 7 days a week', '24/7'],
  ])('reads "%s" as "%s"', (text, expectedSchedule) => {
    expect(parseHours(text).schedule).toBe(expectedSchedule);
  });

  it.each([
    'every other Friday 4-6pm',
    'every second Friday 4-6pm',
    'by appointment',
    'Mon 9-5, closed in August',
    'Mon 9-5, closed 1st Mon',
    'M-F 9-5, closed Wed',
    'M-F 9-5, closed 12-1',
    'closed',
    'closed Sunday',
    '9am-5pm',
    'Mon-Fri',
    'Tue 6-8',
    'Tue 01:00-05:00',
    'Sat 9am-12am',
    'Sat 12am-2pm',
    'Mon 9am-5am',
    'Mon 9pm-5pm',
    'M-T 9-5',
    'M, T, W, T, F 9-5',
    'S 9-5',
    '2nd Tue, Thu 9-5',
    '1st-3rd Tue 9-5',
    'M-F 10-3, Tue 1-3',
    '4th Fri 9-11, last Fri 2-4',
  ])('leaves "%s" as written, with no schedule', (text) => {
    expect(parseHours(text)).toEqual({ hours: { en: text } });
  });

  it.each([
    ['Mo 09:00-25:00', 'not a time of day'],
    ['24-Jul', 'Excel turned the hours into the date'],
  ])('refuses "%s"', (text, expectedText) => {
    expect(() => parseHours(text)).toThrow(expectedText);
  });

  it('comes with text in each language, for apps that read no schedule', () => {
    expect(parseHours('Mo-Fr 09:00-17:00; Sa 10:30-12:00').hours).toMatchObject(
      {
        en: 'Mon–Fri 9 AM–5 PM; Sat 10:30 AM–12 PM',
        es: 'Lunes a viernes de 9 a. m. a 5 p. m.; sábado de 10:30 a. m. a 12 p. m.',
        ar: 'الاثنين إلى الجمعة من 9 صباحًا إلى 5 مساءً؛ السبت من 10:30 صباحًا إلى 12 ظهرًا',
      },
    );
  });
});

describe('the time zone', () => {
  it.each([
    ['Chicago', { lat: 41.88, lon: -87.63, state: 'IL' }, 'America/Chicago'],
    ['El Paso', { lat: 31.76, lon: -106.49, state: 'TX' }, 'America/Denver'],
    ['Laredo', { lat: 27.51, lon: -99.5, state: 'TX' }, 'America/Chicago'],
    ['Tucson', { lat: 32.22, lon: -110.97, state: 'AZ' }, 'America/Phoenix'],
    ['Calais', { lat: 45.19, lon: -67.28, state: 'ME' }, 'America/New_York'],
    ['a line for Georgia', { serviceStates: ['GA'] }, 'America/New_York'],
    ['a line for Tennessee', { serviceStates: ['TN'] }, undefined],
    ['a nationwide line', { nationwide: true, state: 'IL' }, undefined],
  ])('of %s', (_name, location, expectedTimeZone) => {
    expect(parseHours('M-F 9-5', location).timeZone).toBe(expectedTimeZone);
  });

  it.each([
    ['M-F 9am-5pm ET', 'America/New_York'],
    ['M-F 9-5 (Pacific Time)', 'America/Los_Angeles'],
  ])('is read from "%s"', (text, expectedTimeZone) => {
    expect(parseHours(text, { nationwide: true })).toEqual({
      hours: { en: text },
      schedule: 'Mo-Fr 09:00-17:00',
      timeZone: expectedTimeZone,
    });
  });

  it('stays that of Arizona where Arizona writes "MST"', () => {
    const { timeZone } = parseHours('M-F 9-5 MST', { serviceStates: ['AZ'] });

    expect(timeZone).toBe('America/Phoenix');
  });
});
