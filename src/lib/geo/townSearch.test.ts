import { getDistanceMiles } from './distance';
import { findTowns, suggestTowns } from './townSearch';

const formatTowns = (towns) =>
  towns.map(({ name, state }) => `${name}, ${state}`);

describe('findTowns', () => {
  it.each([
    ['dallas', 'Dallas, TX'],
    ['San José', 'San Jose, CA'],
    ['valentine', 'Valentine, NE'],
    ['brooklyn', 'Brooklyn, NY'],
    ['queens', 'Queens, NY'],
    ['manhattan', 'Manhattan, NY'],
    ['the bronx', 'Bronx, NY'],
    ['staten island', 'Staten Island, NY'],
    ['NYC', 'New York, NY'],
    ['D.C.', 'Washington, DC'],
    ['mayaguez', 'Mayagüez, PR'],
    ['pago pago', 'Pago Pago, AS'],
    ['saint louis', 'St. Louis, MO'],
    ['St. Paul', 'Saint Paul, MN'],
    ['ft worth', 'Fort Worth, TX'],
    ['Mt. Vernon', 'Mount Vernon, NY'],
    ['mc allen', 'McAllen, TX'],
    ['Filadelfia', 'Philadelphia, PA'],
    ['شيكاغو', 'Chicago, IL'],
  ])('finds %s first as %s', (name, expectedTown) => {
    expect(formatTowns(findTowns(name))[0]).toBe(expectedTown);
  });

  it('returns every town of a name, largest first', () => {
    const populations = findTowns('springfield').map((town) => town.population);

    expect(populations.length).toBeGreaterThan(20);
    expect(populations).toEqual(
      [...populations].sort((left, right) => right - left),
    );
  });

  it('gives a town its center and a ZIP code', () => {
    const [town] = findTowns('valentine');

    expect(town.zip).toBe('69201');
    expect(getDistanceMiles(town, { lat: 42.87, lon: -100.55 })).toBeLessThan(
      1,
    );
  });

  it.each(['', 'dall', 'Nebraska', 'xyzzy', '|', ';'])(
    'finds nothing for "%s"',
    (name) => {
      expect(findTowns(name)).toEqual([]);
    },
  );
});

describe('suggestTowns', () => {
  it.each([
    ['chic', 'Chicago, IL'],
    ['sain', 'St. Louis, MO'],
    ['st pa', 'Saint Paul, MN'],
    ['St.', 'St. Louis, MO'],
    ['sto', 'Stockton, CA'],
    ['nueva y', 'New York, NY'],
    ['ديرب', 'Dearborn, MI'],
    ['springfield oh', 'Springfield, OH'],
    ['Springfield, New Jer', 'Springfield, NJ'],
    ['butte mt', 'Butte, MT'],
    ['paris tejas', 'Paris, TX'],
    ['كولومبوس جورجيا', 'Columbus, GA'],
  ])('suggests for "%s" first %s', (text, expectedTown) => {
    expect(formatTowns(suggestTowns(text, 1))).toEqual([expectedTown]);
  });

  it('puts a whole name before the larger towns that it begins', () => {
    expect(formatTowns(suggestTowns('jackson', 1))).toEqual(['Jackson, MS']);
  });

  it('lists a town once when several of its names match', () => {
    expect(formatTowns(suggestTowns('شيكا', 5))).toEqual(['Chicago, IL']);
  });

  it('leaves out whole states', () => {
    expect(suggestTowns('north dakota', 5)).toEqual([]);
  });
});
