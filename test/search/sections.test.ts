import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { buildSearchIndex } from '@/lib/search/searchIndex';

import { createSearch, createService, HOUSTON } from './createSearch';

const resources = [
  createService('Aspen', 'food_pantry', HOUSTON),
  createService('Birch', 'food_pantry', { lat: 42.5 }),
  createService('Cedar', 'food_pantry', { lat: 42 }),
  createService('Elm', 'food_pantry'),
  createService('Ébano', 'food_pantry'),
  createService('Acacia', 'food_pantry', { nationwide: true }),
  createService('Zelkova', 'food_bank', {
    id: 'us-find-food-bank',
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
  it('orders matches by distance, with the resource made for the topic first among the nationwide', () => {
    expect(getSectionIds(createSearch(resources)('food'))).toEqual({
      top: [],
      local: ['Ébano', 'Elm', 'Cedar'],
      statewide: ['Illini'],
      nationwide: ['us-find-food-bank', 'Acacia'],
      farther: ['Birch', 'Aspen'],
    });
  });

  it('orders matches by name with no location', () => {
    expect(
      getSectionIds(createSearch(resources, { zip: null })('food')),
    ).toMatchObject({
      local: ['Aspen', 'Birch', 'Cedar', 'Ébano', 'Elm'],
      statewide: ['Illini', 'Tupelo'],
      farther: [],
    });
  });

  it('follows the radius', () => {
    const result = createSearch(resources, { radiusMiles: 50 })('food');

    expect(getSectionIds(result).farther).toEqual(['Aspen']);
  });

  it('gives only local resources a distance', () => {
    const { local, statewide, nationwide } =
      createSearch(resources)('food').sections;

    expect(
      [local, statewide, nationwide].map(([first]) => first.distanceMiles),
    ).toEqual([expect.any(Number), null, null]);
  });

  it.each(['Aspen', 'Tupelo'])(
    'puts the exact name "%s" first, wherever it is',
    (name) => {
      const namesake = createService(`${name} Annex`, 'food_pantry');

      expect(createSearch([namesake, ...resources])(name).ids).toEqual([
        name,
        namesake.id,
      ]);
    },
  );

  it('does not put a distant resource first because its name is a keyword', () => {
    const pantry = createService('Food Pantry', 'food_pantry', HOUSTON);

    expect(createSearch([pantry, ...resources])('food pantry').ids[0]).toBe(
      'Ébano',
    );
  });
});

describe('buildSearchIndex', () => {
  it('reads a bounded number of records in each step', () => {
    let readCount = 0;
    const resource = Object.defineProperty({ ...resources[0] }, 'name', {
      get() {
        readCount += 1;
        return { en: 'Aspen' };
      },
    });
    const largeCatalog = new Array(5000).fill(resource);
    const context = { origin: null, radiusMiles: 25, language: 'en' };

    const readCounts = Array.from(
      buildSearchIndex(largeCatalog, DEFAULT_CATEGORIES, context),
      () => readCount,
    );

    expect([...new Set([0, ...readCounts])]).toEqual([
      0, 1000, 2000, 3000, 4000, 5000,
    ]);
  });
});
