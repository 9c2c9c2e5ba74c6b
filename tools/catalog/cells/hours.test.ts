import { parseHours } from './hours';

describe('parseHours', () => {
  it('writes opening rules in three languages', () => {
    expect(parseHours('Mo-Fr 09:00-17:00; Sa 10:30-12:00')).toEqual({
      en: 'Mon–Fri 9 AM–5 PM; Sat 10:30 AM–12 PM',
      es: 'Lunes a viernes de 9 a. m. a 5 p. m.; sábado de 10:30 a. m. a 12 p. m.',
      ar: 'الاثنين إلى الجمعة من 9 صباحًا إلى 5 مساءً؛ السبت من 10:30 صباحًا إلى 12 ظهرًا',
    });
  });

  it.each([
    ['24/7', '24 hours'],
    ['mo – fr 9:00 – 17:00;', 'Mon–Fri 9 AM–5 PM'],
    ['Mo,We 09:00-12:00, 13:00-24:00', 'Mon, Wed 9 AM–12 PM, 1 PM–12 AM'],
    ['Sa 08:00-00:00', 'Sat 8 AM–12 AM'],
    ['Mo-Su 19:00-07:00', 'Mon–Sun 7 PM–7 AM'],
  ])('writes "%s" as "%s"', (text, expectedText) => {
    expect(parseHours(text).en).toBe(expectedText);
  });

  it('keeps free text in English', () => {
    expect(parseHours('By appointment')).toEqual({ en: 'By appointment' });
  });

  it.each([
    ['Mo-Fr 9:00-5:00', '24-hour clock'],
    ['Mo 09:00-25:00', 'not a time of day'],
    ['24-Jul', 'Excel turned the hours into the date'],
  ])('refuses "%s"', (text, expectedText) => {
    expect(() => parseHours(text)).toThrow(expectedText);
  });
});
