import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { createSearch, planSearch } from './createSearch';

const search = createSearch(loadBundledFeed().resources, { language: 'pt' });

describe.each(['pt', 'en'])(
  'Portuguese danger, with the app in "%s",',
  (language) => {
    it.each([
      ['meu marido me bate', 'us-domestic-violence'],
      ['quero morrer', 'us-988'],
      ['meu filho bebeu água sanitária', 'us-poison'],
      ['meu patrão pegou meu passaporte', 'us-trafficking'],
    ])('puts 911 and a hotline first for "%s"', async (query, expectedId) => {
      const { plan, ids } = await search(query, { language });

      expect([plan.isDanger, ids[0]]).toEqual([true, expectedId]);
    });

    it.each([
      'meu pai não está respirando',
      'minha mãe desmaiou',
      'a casa está pegando fogo',
    ])('shows 911 for "%s"', async (query) => {
      expect((await planSearch(query, { language })).isDanger).toBe(true);
    });

    it.each([
      'estou morrendo de fome',
      'a imigração bateu na minha porta',
      'exame de sangue',
      'me faça um favor',
    ])('is not in "%s"', async (query) => {
      expect((await planSearch(query, { language })).isDanger).toBe(false);
    });
  },
);

it.each([
  ['preciso de emprego', 'jobs'],
  ['cesta básica', 'housing_food'],
  ['aulas de ingles', 'education'],
  ['dor de dente', 'health'],
])('finds the category of "%s"', async (query, expectedCategoryId) => {
  const { resources } = await search(query);

  expect(resources[0].categoryIds).toContain(expectedCategoryId);
});

it.each([
  ['meu patrão não me pagou', 'work-rights'],
  ['caí num golpe', 'scams'],
  ['o ICE prendeu meu irmão', 'detained'],
])('finds the guide for "%s"', async (query, expectedGuideId) => {
  expect((await search(query)).plan.guideId).toBe(expectedGuideId);
});
