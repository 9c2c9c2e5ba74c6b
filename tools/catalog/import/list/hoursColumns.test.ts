import { PANTRY, setUpPartnerImports } from '@test/catalogTool/partnerImports';

const { importList } = setUpPartnerImports();

describe("a list's hours", () => {
  it.each([
    [{ 'Hours of Operation': 'M-F 9-5' }, 'Mo-Fr 09:00-17:00'],
    [{ Days: 'Tue, Thu', Hours: '9am-noon' }, 'Tu,Th 09:00-12:00'],
    [
      { Monday: '9-12', Tuesday: 'Closed', 'Sat Hours': '1-3pm' },
      'Mo 09:00-12:00; Sa 13:00-15:00',
    ],
    [
      {
        mon_open: '09:00:00',
        mon_close: '17:00:00',
        tue_open: '',
        tue_close: '',
      },
      'Mo 09:00-17:00',
    ],
    [{ Mon: 'x', Tue: '', Wed: 'x', Hours: '9-5' }, 'Mo,We 09:00-17:00'],
    [
      {
        daycode1: 'Sat3rd',
        day1_open: '900',
        day1_close: '1130',
        daycode2: 'Wed',
        day2_open: '1300',
        day2_close: '1500',
      },
      'We 13:00-15:00; Sa[3] 09:00-11:30',
    ],
  ])('are read from %j', async (cells, expectedSchedule) => {
    const { resource } = await importList([{ ...PANTRY, ...cells }]);

    expect(resource.schedule).toBe(expectedSchedule);
  });

  it('are joined if a site has one row for each day', async () => {
    const { resource } = await importList([
      { ...PANTRY, Day: 'Monday', Time: '9-12' },
      { ...PANTRY, Day: 'Friday', Time: '1-3pm' },
    ]);

    expect(resource.schedule).toBe('Mo 09:00-12:00; Fr 13:00-15:00');
  });

  it.each([
    [{ Frequency: 'Every other week' }, 'Every other week'],
    [{ Frequency: 'Monthly' }, 'Monthly'],
    [{ 'Year Round (Y/N)': 'N' }, 'seasonal'],
    [{ season_open: 'June', season_close: 'August' }, 'June to August'],
    [{ Notes: 'Ask Pat. Open May-October.' }, 'May-October'],
    [{ Notes: 'Only the 2nd and 4th Fridays' }, '2nd and 4th Fridays'],
  ])('stay text if %j limits them', async (cells, expectedQualifier) => {
    const { resource } = await importList([
      { ...PANTRY, Friday: '9-12', ...cells },
    ]);

    expect(resource.schedule).toBeUndefined();
    expect(resource.hours.en).toBe(`Fri 9-12 (${expectedQualifier})`);
  });

  it("do not pass one day's weeks to the next day", async () => {
    const { resource } = await importList([
      { ...PANTRY, Monday: '9-12 1st and 3rd', Tuesday: '9-5' },
    ]);

    expect(resource.schedule).toBeUndefined();
  });
});
