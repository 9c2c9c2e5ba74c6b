import { createTestRepository } from '@test/factories/repository';
import { createNationwideResource } from '@test/factories/resource';
import { createResourceAtDistance } from '@test/factories/sampleCatalog';

import { findNearbyResources } from './nearbyResources';
import { NO_FILTER } from './queryTypes';

const CONTEXT = {
  origin: { lat: 41.88, lon: -87.63, state: 'IL' },
  radiusMiles: 25,
  language: 'en',
};

/** Wednesday at 10 AM in Chicago, and Thursday at 2 AM in Guam. */
const NOW = new Date('2027-01-13T16:00:00Z');

const timeZone = 'America/Chicago';
const OPEN = { schedule: 'We 09:00-17:00', timeZone };
const CLOSED = { schedule: 'Th 09:00-17:00', timeZone };
const LEGAL = { categoryIds: ['legal'] };
const LEGAL_AID = { ...LEGAL, serviceTypeIds: ['civil_legal_aid'] };
const LAWYER = { ...LEGAL, serviceTypeIds: ['immigration_lawyer'] };

function createOffices(...overridesList) {
  return overridesList.map((overrides, index) =>
    createResourceAtDistance(index + 1, overrides),
  );
}

async function findResults(resources, filter) {
  const repository = await createTestRepository(resources);
  return findNearbyResources(
    repository,
    CONTEXT,
    { ...NO_FILTER, ...filter },
    NOW,
  );
}

describe('isOpenToday', () => {
  it.each([
    ['is open now', OPEN, 1],
    ['opens later today', { schedule: 'We 18:00-20:00', timeZone }, 1],
    ['is open since last night', { schedule: 'Tu 22:00-11:00', timeZone }, 1],
    ['never closes', { schedule: '24/7' }, 1],
    [
      'opens today by its own clock',
      { ...CLOSED, timeZone: 'Pacific/Guam' },
      1,
    ],
    ['has closed for today', { schedule: 'We 08:00-10:00', timeZone }, 0],
    ['opens tomorrow', CLOSED, 0],
  ])('counts a resource that %s', async (_title, fields, expectedCount) => {
    const results = await findResults(createOffices(fields), {
      isOpenToday: true,
    });

    expect(results).toMatchObject({
      local: { totalCount: expectedCount },
      unknownResources: null,
    });
  });

  it('applies to the closest resources beyond the radius', async () => {
    const resources = [
      createResourceAtDistance(40, CLOSED),
      createResourceAtDistance(60, OPEN),
    ];

    const { closest } = await findResults(resources, { isOpenToday: true });

    expect(closest).toMatchObject([{ distanceMiles: 60 }]);
  });
});

describe('unknown hours and cost', () => {
  const resources = createOffices(
    { ...OPEN, costType: 'sliding_scale' },
    OPEN,
    CLOSED,
    { costType: 'free', hours: { en: 'By appointment' } },
    { costType: 'low_cost', schedule: OPEN.schedule },
  );

  it.each([
    [{ isOpenToday: true }, 2, 'hours', 2],
    [{ isOpenToday: true, includesUnknown: true }, 4, 'hours', 2],
    [{ isLowCost: true }, 3, 'cost', 2],
    [{ isLowCost: true, includesUnknown: true }, 5, 'cost', 2],
    [{ isOpenToday: true, isLowCost: true }, 1, 'hoursOrCost', 3],
  ])(
    'are counted under %j',
    async (filter, totalCount, field, resourceCount) => {
      expect(await findResults(resources, filter)).toMatchObject({
        local: { totalCount },
        unknownResources: { field, resourceCount },
      });
    },
  );

  it('hide no hotline', async () => {
    const { nationwide } = await findResults([createNationwideResource()], {
      isOpenToday: true,
      isLowCost: true,
    });

    expect(nationwide.totalCount).toBe(1);
  });
});

describe('an empty result', () => {
  const spanishLegalAid = { ...LEGAL_AID, spokenLanguageCode: 'es' };

  describe.each([
    ['unknown', [{}, CLOSED], { isOpenToday: true }],
    ['closed', [CLOSED], { isOpenToday: true, spokenLanguageCode: 'es' }],
    ['language', [{ ...LEGAL_AID, languagesSpoken: ['en'] }], spanishLegalAid],
    ['serviceType', [{ ...LAWYER, languagesSpoken: ['es'] }], spanishLegalAid],
    ['combination', [{ ...LAWYER, languagesSpoken: ['en'] }], spanishLegalAid],
    ['category', [{ categoryIds: ['health'] }], spanishLegalAid],
  ])('caused by "%s"', (expectedCause, overridesList, filter) => {
    const resources = createOffices(...overridesList);

    it('names that cause', async () => {
      const { relaxation } = await findResults(resources, filter);

      expect(relaxation.cause).toBe(expectedCause);
    });

    it('has a relaxed filter with results', async () => {
      const { relaxation } = await findResults(resources, filter);

      const { local } = await findResults(resources, relaxation.filter);

      expect(local.totalCount).toBe(1);
    });
  });

  it('blames no filter if the radius holds no resource', async () => {
    const resources = [createResourceAtDistance(40, LEGAL_AID)];

    const { relaxation } = await findResults(resources, spanishLegalAid);

    expect(relaxation).toBeNull();
  });
});
