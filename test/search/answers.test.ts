import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { LANGUAGES } from '@/lib/i18n/languages';

import { createSearch, createService, planSearch } from './createSearch';

const search = createSearch(loadBundledFeed().resources);

describe('a name', () => {
  it.each([
    ['211', /^211/],
    ['YMCA', /YMCA/],
    ['CASA', /^CASA/],
    ['IRC', /^International Rescue Committee/],
    ['irc dallas', /^International Rescue Committee Dallas/],
    ['icirr', /^Illinois Coalition for Immigrant and Refugee Rights/],
    ['Make the Road', /^Make the Road/],
    ['catolic charities', /^Catholic Charities/],
    ['centro romerro', /^Centro Romero/],
  ])('"%s" finds its organization first', async (query, expectedName) => {
    expect((await search(query)).resources[0].name.en).toMatch(expectedName);
  });

  it('is not read into the Spanish word "casa"', async () => {
    expect((await search('casa', { language: 'es' })).sections.top).toEqual([]);
  });

  it.each([
    ['house fire', true],
    ['fire house', true],
    ['Fire House Clinic', false],
  ])(
    'cancels danger only when whole and in order: "%s"',
    async (query, isDanger) => {
      const searchFeed = createSearch([
        createService('Fire House Clinic', 'primary_care'),
      ]);

      expect((await searchFeed(query)).plan).toMatchObject({ isDanger });
    },
  );
});

describe('danger', () => {
  it.each(['my baby is not breathing', 'heart attack'])(
    'lists no unrelated line for "%s"',
    async (query) => {
      expect(await search(query)).toMatchObject({
        plan: { isDanger: true },
        ids: [],
      });
    },
  );

  it('keeps the results of a need beside it', async () => {
    const { sections } = await search('my husband hits me and I need a lawyer');

    expect(sections.local[0].resource.categoryIds).toContain('legal');
  });

  it.each([10, 100])(
    'is found at the end of %d other sentences',
    async (sentenceCount) => {
      const { ids } = await search(
        `${'We have lived here for a while. '.repeat(sentenceCount)}My husband says he will kill me`,
      );

      expect(ids[0]).toBe('us-domestic-violence');
    },
  );

  it.each([
    ['I was stabbed years ago', false],
    ['we came two years ago and my husband hits me', true],
    ['he had a stroke last year, again right now', true],
    ['ambulance driver job', false],
    ['driver is not breathing', true],
    ['fire in the school', true],
    ['my husband hits me I have no job', true],
    ['a boy collapsed in class', true],
    ['I tried to kill myself last year', true],
  ])('depends on the time and purpose in "%s"', async (query, isDanger) => {
    expect(await planSearch(query)).toMatchObject({ isDanger });
  });

  it('keeps its hotline among the results when it is past', async () => {
    expect((await search('I was raped years ago')).ids).toContain(
      'us-sexual-assault',
    );
  });
});

describe('a need', () => {
  it.each([
    ['my landlord wants to kick me out', 'eviction'],
    ['me amenazan con desalojo', 'eviction'],
    ['mi esposo esta encerrado en migracion', 'detained_relative'],
    ['border patrol took my passport', 'immigration_lawyer'],
    ['violacion de visa', 'immigration_lawyer'],
    ['I fled violence in my country', 'asylum_assistance'],
    ['asilo por violencia', 'asylum_assistance'],
    ['مترجم', 'interpretation'],
    ['mi jefe me trata mal', 'workers_rights'],
    ['no tengo gas', 'utility_assistance'],
    ['inscribir a mi hijo en la escuela', 'school_enrollment'],
  ])('in "%s" is %s, with no danger', async (query, topicId) => {
    expect(await planSearch(query)).toMatchObject({
      isDanger: false,
      topicIds: expect.arrayContaining([topicId]),
    });
  });

  it('for "free legal aid" finds the offices nearby', async () => {
    expect((await search('free legal aid')).resources[0]).toMatchObject({
      city: 'Chicago',
    });
  });

  it('for "file taxes" finds free tax help', async () => {
    expect((await search('file taxes')).resources[0].serviceTypeIds).toContain(
      'tax_assistance',
    );
  });

  it('for a bed tonight finds the shelters nearby and 211', async () => {
    const { sections } = await search('no tengo donde dormir esta noche', {
      zip: '11368',
    });

    expect(sections.local[0].resource.serviceTypeIds).toContain(
      'emergency_shelter',
    );
    expect(sections.nationwide[0].resource.id).toBe('us-211');
  });

  it('for a lawyer finds an accredited non-profit', async () => {
    const searchFeed = createSearch([
      createService('Alder', 'immigration_legal_help'),
    ]);

    expect((await searchFeed('lawyer')).ids).toEqual(['Alder']);
  });
});

describe.each(LANGUAGES)(
  'with the app in "%s", a government line',
  (language) => {
    it.each(['lawyer', 'legal help', 'deportation', 'know your rights', 'ICE'])(
      'is no answer to "%s"',
      async (query) => {
        const { ids } = await search(query, { language });

        expect(
          ids.filter((id) => /^us-(ice-|.*-consular-line)/.test(id)),
        ).toEqual([]);
      },
    );

    it.each(['ICE detention', 'my husband is detained'])(
      'is the last nationwide line for "%s"',
      async (query) => {
        const { sections } = await search(query, { language, zip: null });

        expect(sections.nationwide.at(-1).resource.id).toBe(
          'us-ice-detention-line',
        );
      },
    );
  },
);

it.each([
  ['La migra está en mi puerta', 'ice-at-door'],
  ['immigration asked for my papers on the bus', 'stopped-by-officers'],
  ['الهجرة مسكت اخوي', 'detained'],
  ['my husband hits me', 'abuse'],
  ['who will care for my kids if ICE takes me', 'family-plan'],
  ['when is my court date', 'immigration-court'],
  ['I moved, how do I tell the court', 'moving'],
  ['tengo miedo de regresar a mi país', 'asylum'],
  ['the notary promised papers and disappeared', 'scams'],
  ['new refugee', 'refugee-first-year'],
  ['my boss refuses to give me a break', 'work-rights'],
  ['my boss says he will have me deported', 'work-rights'],
  ['doctor without insurance', 'health-care'],
  ['inscribir a mi hijo en la escuela', 'school-enrollment'],
  ['food stamps', 'food-and-benefits'],
  ['my landlord took me to court', 'renting'],
  ['landlord will report me to immigration', 'renting'],
  ['English classes', null],
])('offers for "%s" the guide %s', async (query, expectedGuideId) => {
  expect((await planSearch(query)).guideId).toBe(expectedGuideId);
});
