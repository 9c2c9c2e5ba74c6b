import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { findNearbyResources } from './findNearbyResources';

const CHICAGO = { lat: 41.88, lon: -87.63, state: 'IL' };
const MILES_PER_DEGREE = 69.094;

function createAtDistance(id, miles, overrides = {}) {
  return createResource({
    id,
    name: { en: id },
    lat: CHICAGO.lat + miles / MILES_PER_DEGREE,
    ...overrides,
  });
}

function findIds(resources, { filter, ...context } = {}) {
  const sections = findNearbyResources(
    resources,
    { origin: CHICAGO, radiusMiles: 25, language: 'en', ...context },
    {
      categoryIds: [],
      serviceTypeIds: [],
      spokenLanguageCode: null,
      ...filter,
    },
  );
  return Object.fromEntries(
    Object.entries(sections).map(([name, items]) => [
      name,
      items.map(({ resource }) => resource.id),
    ]),
  );
}

describe('findNearbyResources', () => {
  it('sorts by rounded distance, then by name', () => {
    const resources = [
      createAtDistance('Ash', 9),
      createAtDistance('Fir', 2),
      createAtDistance('élan', 2.04),
    ];

    expect(findIds(resources).local).toEqual(['élan', 'Fir', 'Ash']);
  });

  it('includes a distance that rounds to the radius', () => {
    const resources = [
      createAtDistance('inside', 25.04),
      createAtDistance('outside', 25.06),
    ];

    expect(findIds(resources)).toMatchObject({
      local: ['inside'],
      closest: [],
    });
  });

  it('returns the three nearest matches if the radius has none', () => {
    const resources = [
      ...[900, 40, 300, 60].map((miles) => createAtDistance(`${miles}`, miles)),
      createAtDistance('clinic', 1, { categoryIds: ['health'] }),
    ];

    const sections = findIds(resources, {
      filter: { categoryIds: ['education'] },
    });

    expect(sections).toMatchObject({ local: [], closest: ['40', '60', '300'] });
  });

  const translatedResources = [
    createAtDistance('Zoo', 1, { name: { en: 'Zoo', es: 'Ábaco' } }),
    createAtDistance('Barn', 500),
  ];

  it.each([
    ['en', ['Barn', 'Zoo']],
    ['es', ['Zoo', 'Barn']],
  ])(
    'sorts by the name shown in "%s" with no origin',
    (language, expectedIds) => {
      expect(
        findIds(translatedResources, { origin: null, language }).local,
      ).toEqual(expectedIds);
    },
  );

  it.each([
    [CHICAGO, ['illinois']],
    [{ ...CHICAGO, state: null }, []],
    [null, ['illinois', 'texas']],
  ])('lists the statewide resources that serve %j', (origin, expectedIds) => {
    const resources = [
      createStatewideResource({ id: 'illinois' }),
      createStatewideResource({ id: 'texas', serviceStates: ['TX'] }),
    ];

    expect(findIds(resources, { origin }).statewide).toEqual(expectedIds);
  });

  it('lists a nationwide resource with coordinates and states as nationwide only', () => {
    const hotline = createNationwideResource({
      ...CHICAGO,
      serviceStates: ['TX'],
    });

    expect(findIds([hotline])).toEqual({
      local: [],
      closest: [],
      statewide: [],
      nationwide: [hotline.id],
    });
  });

  it.each([
    [{}, ['class', 'dentist', 'doctor', 'untyped']],
    [{ categoryIds: ['education', 'jobs'] }, ['class']],
    [
      { categoryIds: ['health'], serviceTypeIds: ['dental_care'] },
      ['dentist', 'untyped'],
    ],
    [
      { categoryIds: ['health', 'education'], serviceTypeIds: ['dental_care'] },
      ['class', 'dentist', 'untyped'],
    ],
    [{ spokenLanguageCode: 'ar' }, ['doctor']],
  ])('applies the filter %j', (filter, expectedIds) => {
    const categoryIds = ['health'];
    const resources = [
      createAtDistance('class', 1, { serviceTypeIds: ['english_classes'] }),
      createAtDistance('dentist', 2, {
        categoryIds,
        serviceTypeIds: ['dental_care'],
      }),
      createAtDistance('doctor', 3, {
        categoryIds,
        serviceTypeIds: ['primary_care'],
        languagesSpoken: ['ar'],
      }),
      createAtDistance('untyped', 4, { categoryIds }),
    ];

    expect(findIds(resources, { filter }).local).toEqual(expectedIds);
  });

  it('applies the filter to nationwide resources', () => {
    const sections = findIds([createNationwideResource()], {
      filter: { categoryIds: ['jobs'] },
    });

    expect(sections.nationwide).toEqual([]);
  });
});
