import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { createSearch, planSearch } from './createSearch';

const search = createSearch(loadBundledFeed().resources, { language: 'fr' });

describe.each(['fr', 'en'])(
  'French danger, with the app in "%s",',
  (language) => {
    it.each([
      ['mon mari me frappe', 'us-domestic-violence'],
      ['je veux mourir', 'us-988'],
      ['mon fils a bu de la javel', 'us-poison'],
      ['mon patron a pris mon passeport', 'us-trafficking'],
    ])('puts 911 and a hotline first for "%s"', async (query, expectedId) => {
      const { plan, ids } = await search(query, { language });

      expect([plan.isDanger, ids[0]]).toEqual([true, expectedId]);
    });

    it.each([
      'mon père ne respire plus',
      'au secours',
      'il y a le feu chez moi',
    ])('shows 911 for "%s"', async (query) => {
      expect((await planSearch(query, { language })).isDanger).toBe(true);
    });

    it.each([
      'un coup de main pour le loyer',
      'ICE frappe à ma porte',
      'prise de sang',
      'je suis tombée enceinte',
    ])('is not in "%s"', async (query) => {
      expect((await planSearch(query, { language })).isDanger).toBe(false);
    });
  },
);

it.each([
  ['je cherche du travail', 'jobs'],
  ['du pain pour mes enfants', 'housing_food'],
  ['cours d’anglais', 'education'],
  ['où est l’hôpital', 'health'],
])('finds the category of "%s"', async (query, expectedCategoryId) => {
  const { resources } = await search(query);

  expect(resources[0].categoryIds).toContain(expectedCategoryId);
});

it.each([
  ['mon patron ne me paie pas', 'work-rights'],
  ['demande d’asile', 'asylum'],
  ['ICE a arrêté mon frère', 'detained'],
])('finds the guide for "%s"', async (query, expectedGuideId) => {
  expect((await search(query)).plan.guideId).toBe(expectedGuideId);
});

it.each(['en', 'fr', 'es'])(
  'does not read "I have pain" as bread, with the app in "%s"',
  async (language) => {
    const { resources } = await search('I have pain', { language });

    expect(resources[0].categoryIds).toContain('health');
    expect(
      resources.filter(({ categoryIds }) => !categoryIds.includes('health')),
    ).toEqual([]);
  },
);
