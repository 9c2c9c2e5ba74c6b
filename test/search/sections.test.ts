import { createSearch, createService, HOUSTON } from './createSearch';

const resources = [
  createService('Aspen', 'food_pantry', HOUSTON),
  createService('Birch', 'food_pantry', { lat: 42.5 }),
  createService('Cedar', 'food_pantry', { lat: 42 }),
  createService('Elm', 'food_pantry'),
  createService('Ébano', 'food_pantry'),
  createService('Acacia', 'food_pantry', { nationwide: true }),
  createService('Zelkova', 'food_bank', {
    topicIds: ['food'],
    nationwide: true,
  }),
  createService('Illini', 'food_pantry', { serviceStates: ['IL'] }),
  createService('Tupelo', 'food_pantry', { serviceStates: ['TX'] }),
];

function getSectionIds({ sections }) {
  return Object.fromEntries(
    Object.entries(sections).map(([name, items]) => [
      name,
      items.map(({ resource }) => resource.id),
    ]),
  );
}

describe('search sections', () => {
  it('orders matches by distance, with the resource made for the topic first among the nationwide', async () => {
    expect(getSectionIds(await createSearch(resources)('food'))).toEqual({
      hotlines: [],
      top: [],
      local: ['Ébano', 'Elm', 'Cedar'],
      statewide: ['Illini'],
      nationwide: ['Zelkova', 'Acacia'],
      farther: ['Birch'],
    });
  });

  it('orders matches by name with no location', async () => {
    expect(
      getSectionIds(await createSearch(resources, { zip: null })('food')),
    ).toMatchObject({
      local: ['Aspen', 'Birch', 'Cedar', 'Ébano', 'Elm'],
      statewide: ['Illini', 'Tupelo'],
      farther: [],
    });
  });

  it('follows the radius', async () => {
    const result = await createSearch(resources, { radiusMiles: 50 })('food');

    expect(getSectionIds(result).local).toContain('Birch');
  });

  it('gives only local resources a distance', async () => {
    const { local, statewide, nationwide } = (
      await createSearch(resources)('food')
    ).sections;

    expect(
      [local, statewide, nationwide].map(([first]) => first.distanceMiles),
    ).toEqual([expect.any(Number), null, null]);
  });

  it.each(['Aspen', 'Tupelo'])(
    'puts the exact name "%s" first, wherever it is',
    async (name) => {
      const annex = createService(`${name} Annex`, 'food_pantry');

      expect((await createSearch([annex, ...resources])(name)).ids).toEqual([
        name,
        annex.id,
      ]);
    },
  );

  it('lists a farther match of the text beside ten nationwide ones', async () => {
    const lines = Array.from({ length: 10 }, (_, index) =>
      createService(`Zenith ${index}`, 'food_pantry', { nationwide: true }),
    );
    const office = createService('Zenith South', 'food_pantry', HOUSTON);

    const result = await createSearch([office, ...lines])('zenith');

    expect(getSectionIds(result).farther).toEqual([office.id]);
  });

  it.each([
    ['lists', 'OH', ['Zenith OH', 'Zenith TX']],
    ['omits', 'IL', []],
  ])(
    '%s the lines of other states beside a line for %s',
    async (_description, state, expectedIds) => {
      const lines = [state, 'TX'].map((code) =>
        createService(`Zenith ${code}`, 'food_pantry', {
          serviceStates: [code],
        }),
      );

      const result = await createSearch(lines)('zenith');

      expect(getSectionIds(result).farther).toEqual(expectedIds);
    },
  );

  it('does not put a distant resource first because its name is a keyword', async () => {
    const pantry = createService('Food Pantry', 'food_pantry', HOUSTON);

    expect(
      (await createSearch([pantry, ...resources])('food pantry')).ids[0],
    ).toBe('Ébano');
  });
});

describe('search with no padding', () => {
  it('counts only the matches within the radius', async () => {
    expect((await createSearch(resources)('food')).localCount).toBe(3);
  });

  it('counts the matches beyond the first page', async () => {
    const result = await createSearch(resources)('food', { limit: 2 });

    expect([result.sections.local.length, result.localCount]).toEqual([2, 3]);
  });

  it('omits a resource that only shares the category', async () => {
    const search = createSearch([createService('Alder', 'housing_assistance')]);

    expect((await search('food')).ids).toEqual([]);
  });

  it('omits a line that is made for another topic', async () => {
    const line = createService('Alder', 'youth_programs', {
      nationwide: true,
      topicIds: ['lgbtq'],
    });

    expect((await createSearch([line])('after school')).ids).toEqual([]);
  });

  it('omits the general need beside a specific one', async () => {
    const search = createSearch([
      createService('Alder', 'primary_care'),
      createService('Birch', 'dental_care'),
    ]);

    expect((await search('clinic for my teeth')).ids).toEqual(['Birch']);
  });
});

it('lists phone lines first with no location', async () => {
  const { ids } = await createSearch(resources)('food', { zip: null });

  expect(ids.slice(0, 5)).toEqual([
    'Zelkova',
    'Acacia',
    'Illini',
    'Tupelo',
    'Aspen',
  ]);
});

describe('conditions in a query', () => {
  const createLawyer = (name, lat, costType, languagesSpoken) =>
    createService(name, 'immigration_lawyer', {
      lat,
      costType,
      languagesSpoken,
    });
  const search = createSearch([
    createLawyer('Alder', 41.89, undefined, []),
    createLawyer('Birch', 41.92, 'free', ['ar']),
    createLawyer('Cedar', 41.95, 'low_cost', ['es']),
    createLawyer('Elm', 41.98, 'free', ['es']),
  ]);

  it.each([
    ['lawyer', ['Alder', 'Birch', 'Cedar', 'Elm']],
    ['free lawyer', ['Birch', 'Elm', 'Alder', 'Cedar']],
    ['abogado que hable español', ['Cedar', 'Elm', 'Alder', 'Birch']],
    ['free lawyer who speaks spanish', ['Elm', 'Birch', 'Cedar', 'Alder']],
    ['محامي يتكلم عربي', ['Birch', 'Alder', 'Cedar', 'Elm']],
  ])('put the rows known to meet "%s" first', async (query, expectedIds) => {
    expect((await search(query)).ids).toEqual(expectedIds);
  });
});
