import {
  createSearch,
  createService,
  HOUSTON,
  planSearch,
} from './createSearch';

function formatLocation({ city, state, zip }) {
  return zip ?? (city === null ? state : `${city}, ${state}`);
}

async function listLocations(query, options) {
  return (await planSearch(query, options)).locations.map(formatLocation);
}

describe('the location of a query', () => {
  it.each([
    ['food in Dallas', 'Dallas, TX'],
    ['lawyer 77002', '77002'],
    ['clinic near 99515', '99515'],
    ['60601-1234', '60601'],
    [' ٦٠٦٠١ ', '60601'],
    ['lawyer springfield ohio', 'Springfield, OH'],
    ['lawyer in springfield', 'Springfield, IL'],
    ['lawyer in Queens', 'Queens, NY'],
    ['lawyer in DC', 'Washington, DC'],
    ['food in ny', 'New York, NY'],
    ['clinic in LA', 'Los Angeles, CA'],
    ['dentist in omaha', 'Omaha, NE'],
    ['food in nj', 'NJ'],
    ['lawyer TX', 'TX'],
    ['lawyer in WA', 'WA'],
    ['lawyer in MT', 'MT'],
    ["avocat près d'Evanston", 'Evanston, IL'],
    ['food in ft colins', 'Fort Collins, CO'],
    ['food in Belmont', 'Belmont, CA'],
    ['comida en LA', 'Los Angeles, CA'],
    ['doctor in san antono', 'San Antonio, TX'],
    ['washington state lawyer', 'WA'],
    ['lawyer in NYC', 'New York, NY'],
    ['lawyer new york', 'New York, NY'],
    ['food in Brooklyn', 'Brooklyn, NY'],
    ['doctor in San Jose', 'San Jose, CA'],
    ['san carlos, ca', 'San Carlos, CA'],
    ['clinic portland me', 'Portland, ME'],
    ['lawyer pittsburg pa', 'Pittsburgh, PA'],
    ['comida en bruklin ny', 'Brooklyn, NY'],
    ['food in green bay city', 'Green Bay, WI'],
    ['food ogallala', 'Ogallala, NE'],
    ['dentist in Mobile', 'Mobile, AL'],
    ['english classes college park', 'College Park, MD'],
    ['lawyer austin', 'Austin, TX'],
    ['jobs in wyoming', 'WY'],
    ['I left Miami and need a doctor in Tampa', 'Tampa, FL'],
    ['abogado en Nueva York', 'New York, NY'],
    ['comida cerca de Filadelfia', 'Philadelphia, PA'],
    ['محامي في ديترويت', 'Detroit, MI'],
    ['دكتور بشيكاغو', 'Chicago, IL'],
  ])('"%s" is %s', async (query, expectedLocation) => {
    expect((await listLocations(query))[0]).toBe(expectedLocation);
  });

  it("is a small town of the user's state, not a typo", async () => {
    expect((await listLocations('valentine', { zip: '69201' }))[0]).toBe(
      'Valentine, NE',
    );
  });

  it.each([
    'I need a mobile phone',
    'reading classes',
    'form 1040',
    'I owe $15001 in rent',
    'I am in pain',
    'classes in English',
    'my family is in Lebanon',
    'my son Austin needs a doctor',
    'problemas en la casa',
    'I have a question for Ogallala about food',
    'dent',
    'food pa',
    'food fl',
    'I need food near ME',
    'I need help in ID',
    'public lib',
  ])('is absent from "%s"', async (query) => {
    expect(await listLocations(query)).toEqual([]);
  });

  it.each([
    ['lawyer 00000', true],
    ['I have a debt of 10000', false],
  ])('in "%s" is an unknown ZIP code: %s', async (query, hasUnknownZip) => {
    expect(await planSearch(query)).toMatchObject({ hasUnknownZip });
  });
});

describe('search from the location of a query', () => {
  const search = createSearch([
    createService('Alder', 'food_pantry'),
    createService('Birch', 'food_pantry', HOUSTON),
    createService('Cedar', 'food_pantry', { serviceStates: ['TX'] }),
  ]);

  it("never lists the user's own area", async () => {
    expect((await search('food in Laredo')).ids).toEqual(['Cedar']);
  });

  it.each(['77002', 'I live in Houston'])(
    'lists any help for "%s"',
    async (query) => {
      expect((await search(query)).ids).toEqual(['Birch']);
    },
  );

  it('keeps libraries from burying the other help near a location', async () => {
    const searchFeed = createSearch([
      ...['A', 'B', 'C', 'D'].map((name) =>
        createService(name, 'public_library'),
      ),
      createService('Pantry', 'food_pantry'),
    ]);

    expect((await searchFeed('60601')).ids).toEqual(['A', 'B', 'C', 'Pantry']);
  });

  it('gives no distances within another state', async () => {
    const { sections } = await search('food in Texas');

    expect(sections.local).toMatchObject([
      { resource: { id: 'Birch' }, distanceMiles: null },
    ]);
  });
});
