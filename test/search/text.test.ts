import { createResource } from '@test/factories/resource';

import { createSearch, createService, HOUSTON } from './createSearch';

describe('search of record text', () => {
  const resources = [
    createResource({
      id: 'zenith',
      name: {
        en: "Zenith Weavers' Guild",
        es: 'Gremio de Tejedores Cénit',
        ar: 'نقابة النساجين',
      },
      description: {
        en: "Lends looms to K'iche' speakers.",
        es: 'Presta telares.',
        fr: 'Vend de l’indigo.',
      },
      city: 'Cañon City',
    }),
    createResource({ id: 'other', name: { en: 'Quill & Anvil' } }),
  ];

  it.each([
    ['en', 'ZENITH'],
    ['en', 'zen'],
    ['en', 'guild zenith'],
    ['en', 'weaver '],
    ['en', 'guilds'],
    ['en', 'loom '],
    ['en', 'kiche'],
    ['en', 'canon city'],
    ['en', 'zenith qqqq'],
    ['es', 'cenit'],
    ['es', 'tejedor '],
    ['es', 'telares'],
    ['es', 'zenith'],
    ['ar', 'نساجين'],
    ['ar', 'للنساج '],
    ['ar', 'looms'],
    ['fr', 'indigo'],
  ])('in "%s" finds a resource by "%s"', async (language, query) => {
    expect((await createSearch(resources, { language })(query)).ids).toEqual([
      'zenith',
    ]);
  });

  it('corrects a name to a word of the records, not to its stem', async () => {
    const search = createSearch([createService('Careerforce', 'job_search')]);

    const { sections } = await search('carerforce ');

    expect(sections.top).toMatchObject([{ resource: { id: 'Careerforce' } }]);
  });

  it('reads "&" as "and"', async () => {
    const { sections } = await createSearch(resources)('quill and anvil');

    expect(sections.top).toMatchObject([{ resource: { id: 'other' } }]);
  });

  it('ignores the text of a third language', async () => {
    expect(
      (await createSearch(resources, { language: 'ar' })('tejedores')).ids,
    ).toEqual([]);
  });

  it.each(['nith', 'zeni ', 'ZEN'])(
    'does not match "%s" to a part of a word',
    async (query) => {
      expect((await createSearch(resources)(query)).ids).toEqual([]);
    },
  );

  it.each(['عياده', 'عِيَادَة', 'عيـــادة', 'والعيادات', 'الاسره'])(
    'finds عيادة الأسرة by "%s"',
    async (query) => {
      const clinic = createResource({
        name: { en: 'Zenith', ar: 'عيادة الأسرة' },
      });

      expect(
        (await createSearch([clinic], { language: 'ar' })(query)).ids,
      ).toEqual([clinic.id]);
    },
  );

  it.each([
    ['food', 'Foot Care'],
    ['ESL', 'El Centro'],
    ['ICE', 'Services'],
    ['ice', 'Iceland Services'],
    ['911', '211'],
    ['21', '211'],
    ['work', 'Network'],
    ['?', '★'],
  ])('never matches "%s" to "%s"', async (query, name) => {
    const resource = createService(name, 'primary_care');

    expect((await createSearch([resource])(query)).ids).toEqual([]);
  });

  it('finds the names that have a phrase of which only a part is a keyword', async () => {
    const names = [
      'Church World North',
      'Church World South',
      'Church World West',
    ];
    const search = createSearch([
      createService('Zenith', 'cultural_association'),
      ...names.map((name) =>
        createService(name, 'refugee_resettlement', HOUSTON),
      ),
    ]);

    expect((await search('church world')).ids).toEqual(names);
  });
});
