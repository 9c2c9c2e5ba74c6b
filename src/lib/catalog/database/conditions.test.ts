import { createAtDistance, listIds } from '@test/factories/listQuery';
import { createResource } from '@test/factories/resource';

describe('a region', () => {
  it.each([
    ['has no size', { lon: -90, latDelta: 0, lonDelta: 0 }],
    ['ends there', { lon: -89, latDelta: 2, lonDelta: 2 }],
    ['spans the globe', { lon: 90, latDelta: 180, lonDelta: 360 }],
  ])('that %s holds a resource on its edge', async (_description, span) => {
    const resources = [createResource({ id: 'edge', lat: 40, lon: -90 })];
    const query = { context: { origin: null }, region: { lat: 40, ...span } };

    expect(await listIds(resources, query)).toEqual(['edge']);
  });
});

describe('filters', () => {
  const categoryIds = ['health'];
  const resources = [
    createAtDistance('class', 1, {
      serviceTypeIds: ['english_classes'],
      topicIds: ['reading'],
      languagesSpoken: ['es'],
    }),
    createAtDistance('dentist', 2, {
      categoryIds,
      serviceTypeIds: ['dental_care'],
      costType: 'free',
    }),
    createAtDistance('doctor', 3, {
      categoryIds,
      serviceTypeIds: ['primary_care'],
      languagesSpoken: ['ar'],
    }),
    createAtDistance('untyped', 4, { categoryIds }),
  ];

  it.each([
    [{}, ['class', 'dentist', 'doctor', 'untyped']],
    [{ categoryIds: ['education', 'jobs'] }, ['class']],
    [{ categoryIds, serviceTypeIds: ['dental_care'] }, ['dentist', 'untyped']],
    [
      { categoryIds: ['health', 'education'], serviceTypeIds: ['dental_care'] },
      ['class', 'dentist', 'untyped'],
    ],
    [{ isLowCost: true }, ['dentist']],
  ])('applies %j', async (filter, expectedIds) => {
    expect(await listIds(resources, { filter })).toEqual(expectedIds);
  });

  it.each([
    [{ serviceTypeIds: ['dental_care'], topicIds: [] }, ['dentist']],
    [{ serviceTypeIds: [], topicIds: ['reading'] }, ['class']],
    [{ serviceTypeIds: [], topicIds: ['read'] }, []],
  ])('applies the need %j', async (need, expectedIds) => {
    expect(await listIds(resources, { criteria: { need } })).toEqual(
      expectedIds,
    );
  });

  it('lists the resources that speak a language before those that list none', async () => {
    const ids = await listIds(resources, {
      filter: { spokenLanguageCode: 'ar' },
    });

    expect(ids).toEqual(['doctor', 'dentist', 'untyped']);
  });
});
