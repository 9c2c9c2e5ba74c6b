import {
  CHICAGO,
  createAtDistance,
  createQuery,
  listIds,
} from '@test/factories/listQuery';
import { createTestRepository } from '@test/factories/repository';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

describe('local resources', () => {
  it('sorts by rounded distance, then by name', async () => {
    const resources = [
      createAtDistance('Ash', 9),
      createAtDistance('Fir', 2),
      createAtDistance('élan', 2.04),
    ];

    expect(await listIds(resources)).toEqual(['élan', 'Fir', 'Ash']);
  });

  it('includes a distance that rounds to the radius', async () => {
    const resources = [
      createAtDistance('inside', 25.04),
      createAtDistance('outside', 25.06),
    ];

    expect(await listIds(resources)).toEqual(['inside']);
  });

  it('measures across the 180th meridian', async () => {
    const origin = { lat: 52, lon: 179.9, state: 'AK' };
    const resources = [createResource({ id: 'east', lat: 52, lon: -179.9 })];

    expect(await listIds(resources, { context: { origin } })).toEqual(['east']);
  });

  it.each([
    ['en', ['Barn', 'Zoo']],
    ['es', ['Zoo', 'Barn']],
  ])(
    'sorts by the name shown in "%s" with no origin',
    async (language, expectedIds) => {
      const resources = [
        createAtDistance('Zoo', 1, { name: { en: 'Zoo', es: 'Ábaco' } }),
        createAtDistance('Barn', 500),
      ];

      const ids = await listIds(resources, {
        context: { origin: null, language },
      });

      expect(ids).toEqual(expectedIds);
    },
  );

  it('continues a list of equal names on a longer page', async () => {
    const resources = ['a', 'b', 'c', 'd', 'e'].map((id) =>
      createResource({ id }),
    );

    const ids = await listIds(resources, { limit: 4 });

    expect(ids.slice(2)).toEqual(['c', 'd']);
  });
});

describe('statewide and nationwide resources', () => {
  it.each([
    [CHICAGO, ['illinois']],
    [{ ...CHICAGO, state: null }, []],
    [null, ['illinois', 'texas']],
  ])(
    'lists the statewide resources that serve %j',
    async (origin, expectedIds) => {
      const resources = [
        createStatewideResource({ id: 'illinois' }),
        createStatewideResource({ id: 'texas', serviceStates: ['TX'] }),
      ];

      const ids = await listIds(resources, {
        scope: 'statewide',
        context: { origin },
      });

      expect(ids).toEqual(expectedIds);
    },
  );

  it.each([
    ['local', 0],
    ['statewide', 0],
    ['nationwide', 1],
  ])(
    'lists a nationwide resource with coordinates and states as %s %i times',
    async (scope, expectedCount) => {
      const hotline = createNationwideResource({
        ...CHICAGO,
        serviceStates: ['IL'],
      });

      expect(await listIds([hotline], { scope })).toHaveLength(expectedCount);
    },
  );

  it.each([
    [undefined, ['b-line', 'c-hotline', 'a-website']],
    ['crisis_hotline', ['c-hotline', 'b-line', 'a-website']],
  ])(
    'lists the service type %s, then phone lines, then websites',
    async (serviceTypeId, expectedIds) => {
      const resources = [
        { id: 'a-website', phone: undefined, website: 'https://a.example' },
        { id: 'b-line' },
        { id: 'c-hotline', serviceTypeIds: ['crisis_hotline'] },
      ].map((fields) =>
        createNationwideResource({ name: { en: fields.id }, ...fields }),
      );

      const ids = await listIds(resources, {
        scope: 'nationwide',
        preferences: { serviceTypeId },
      });

      expect(ids).toEqual(expectedIds);
    },
  );
});

describe('abundant service types', () => {
  const libraries = [5, 4, 3, 2, 1].map((miles) =>
    createAtDistance(`library-${miles}`, miles, {
      categoryIds: ['community'],
      serviceTypeIds: ['public_library'],
    }),
  );
  const nearestIds = ['library-1', 'library-2', 'library-3'];

  it('lists only the nearest three of each type with no category chosen', async () => {
    const resources = [
      ...libraries,
      createAtDistance('school', 6, { serviceTypeIds: ['school_enrollment'] }),
      createAtDistance('pantry', 7, { serviceTypeIds: ['food_pantry'] }),
    ];

    expect(await listIds(resources)).toEqual([
      ...nearestIds,
      'school',
      'pantry',
    ]);
  });

  it('keeps a library that also offers a scarce service', async () => {
    const serviceTypeIds = ['public_library', 'english_classes'];
    const resources = [
      ...libraries,
      createAtDistance('classes', 9, { serviceTypeIds }),
    ];

    expect(await listIds(resources)).toEqual([...nearestIds, 'classes']);
  });

  it.each([
    [{}, 3],
    [{ filter: { categoryIds: ['community'] } }, 5],
    [
      {
        criteria: {
          need: { serviceTypeIds: ['public_library'], topicIds: [] },
        },
      },
      5,
    ],
    [{ context: { origin: null } }, 5],
  ])('counts for %j the %i that it lists', async (query, expectedCount) => {
    const repository = await createTestRepository(libraries);

    expect(await repository.countResources(createQuery(query))).toBe(
      expectedCount,
    );
  });
});
