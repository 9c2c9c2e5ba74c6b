import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { createResource } from '@test/factories/resource';

import {
  createSearch,
  createService,
  HOUSTON,
  planSearch,
} from './createSearch';

const resources = [
  createService('Alder', 'dental_care'),
  createService('Birch', 'dental_care', HOUSTON),
  createService('Cedar', 'primary_care'),
  createService('Catholic Charities', 'food_pantry'),
  createService('Whole Harvest', 'food_pantry'),
  createService('Elm', 'english_classes'),
  createService('Fir', 'job_search'),
  createService('Ginkgo', 'immigration_applications'),
  createService('Hazel', 'immigration_lawyer', { city: 'Hope' }),
  createService('Juniper', 'immigration_lawyer'),
];
const DENTISTS = ['Alder'];
const PANTRIES = ['Catholic Charities', 'Whole Harvest'];
const LAWYERS = ['Hazel', 'Juniper'];
const search = createSearch(resources);

describe('search by meaning', () => {
  it.each(['dentist', 'muelas', 'وللأسنان', 'denti'])(
    'understands "%s" with the app in English',
    async (query) => {
      expect(await search(query)).toMatchObject({
        ids: DENTISTS,
        plan: { correctedQuery: null },
      });
    },
  );

  it.each([
    'work permit',
    'I-765',
    'i765',
    'permiso para el trabajo',
    'work perm',
    'permiso de trabaj',
  ])('matches the longest keyword in "%s"', async (query) => {
    expect((await search(query)).ids).toEqual(['Ginkgo']);
  });

  it('matches a resource with no service types through its category', async () => {
    const clinic = createResource({ categoryIds: ['health'] });

    expect((await createSearch([clinic])('dentist')).ids).toEqual([clinic.id]);
  });

  it.each([
    ['en', 'طبيب أسنان'],
    ['ar', 'dentista'],
  ])(
    'understands the other script in the first query in "%s"',
    async (language, query) => {
      const categories = { ...DEFAULT_CATEGORIES };

      expect(
        (await createSearch(resources, { language, categories })(query)).ids,
      ).toEqual(DENTISTS);
    },
  );

  it('takes the category labels of the feed as keywords', async () => {
    const jobs = { ...DEFAULT_CATEGORIES.jobs, label: { en: 'Livelihoods' } };
    const categories = { ...DEFAULT_CATEGORIES, jobs };

    expect(
      (await createSearch(resources, { categories })('livelihood')).ids,
    ).toEqual(['Fir']);
  });

  it('omits the names in other categories that have a keyword', async () => {
    const lawOffices = ['Fair Work Law', 'Work Justice', 'Work Counsel'].map(
      (name) => createService(name, 'civil_legal_aid'),
    );

    expect(
      (await createSearch([...lawOffices, ...resources])('work')).ids,
    ).toEqual(['Fir']);
  });

  it('puts a name that has a nationality first, in any category', async () => {
    const organizations = [
      createService('Acacia', 'community_center'),
      createService('Somali Counsel', 'civil_legal_aid'),
    ];

    expect((await createSearch(organizations)('somali')).ids).toEqual([
      'Somali Counsel',
      'Acacia',
    ]);
  });

  it('includes a name in the same category that has a keyword', async () => {
    const clinics = ['Dental One', 'Dental Six', 'Dental Two'].map((name) =>
      createService(name, 'primary_care'),
    );

    expect(
      (await createSearch([...clinics, ...resources])('dental')).ids,
    ).toContain('Dental Six');
  });

  it.each([
    ['food for my kids', PANTRIES],
    ['my stomach hurts after eating', ['Cedar']],
    ['I lost my job and have no food', PANTRIES],
    ['my lawyer said I need a dentist', DENTISTS],
  ])('answers the main need of "%s"', async (query, expectedIds) => {
    expect((await search(query)).ids).toEqual(expectedIds);
  });

  it('answers each need of a list', async () => {
    expect((await search('I need food and English classes')).ids).toEqual([
      'Catholic Charities',
      'Elm',
      'Whole Harvest',
    ]);
  });
});

describe('search by several terms', () => {
  it.each([
    'dentist houston',
    'dentist huston',
    'dentista en Houston, TX',
    'dentist in texas',
    'طبيب اسنان بهيوستن',
  ])('narrows "%s" to the location', async (query) => {
    expect((await search(query)).ids).toEqual(['Birch']);
  });

  it.each(['catholic charities food', 'I need food from Catholic Charities'])(
    'narrows "%s" to the name',
    async (query) => {
      expect((await search(query)).ids).toEqual(['Catholic Charities']);
    },
  );

  it.each([
    ['food qqqq', PANTRIES],
    ['food for the whole month', PANTRIES],

    ['I hope to find a lawyer', LAWYERS],
  ])('does not narrow "%s"', async (query, expectedIds) => {
    expect((await search(query)).ids).toEqual(expectedIds);
  });
});

describe('typo correction', () => {
  it.each([
    ['avogado', 'abogado', LAWYERS],
    ['necesito un avogado', 'necesito un abogado', LAWYERS],
    ['abogado de inmigrasion', 'abogado de inmigración', LAWYERS],
    ['مخامي', 'محامي', LAWYERS],
    ['dnetist', 'dentist', DENTISTS],
    ['inglish class', 'English class', ['Elm']],
  ])('corrects "%s" to "%s"', async (query, correctedQuery, ids) => {
    expect(await search(query)).toMatchObject({
      plan: { correctedQuery },
      ids,
    });
  });

  it.each([
    ['bacunas', 'vacunas'],
    ['edntists', 'dentist'],
    ['غيادات', 'عيادة'],
  ])('corrects the plural "%s" to "%s"', async (query, expected) => {
    expect((await search(query)).plan.correctedQuery).toBe(expected);
  });

  it.each([
    ['pastiyas', 'pastillas'],
    ['desalluno', 'desayuno'],
  ])('corrects the phonetic spelling "%s" to "%s"', async (query, expected) => {
    expect((await search(query)).plan.correctedQuery).toBe(expected);
  });

  it('does not correct an inflected form of a vocabulary word', async () => {
    expect((await search('محامي ببلدي')).plan.correctedQuery).toBeNull();
  });

  it('does not turn an unknown word into a second need', async () => {
    expect(await search('dentist near the fountain hosing')).toMatchObject({
      plan: { correctedQuery: null },
      ids: DENTISTS,
    });
  });

  it('does not correct a word of a name', async () => {
    const library = createService('Lawler Branch', 'public_library');

    expect(await createSearch([library, ...resources])('lawler')).toMatchObject(
      {
        plan: { correctedQuery: null },
        ids: [library.id],
      },
    );
  });
});

it.each([
  ['school', 'context_school'],
  ['the teacher called about my son', 'context_child'],
  ['my son is always thirsty', 'context_body'],
])(
  'answers "%s", which names no need, with its context',
  async (query, expectedTopicId) => {
    expect((await planSearch(query)).topicIds).toEqual([expectedTopicId]);
  },
);
