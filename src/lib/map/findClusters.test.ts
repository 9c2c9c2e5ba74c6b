import fc from 'fast-check';

import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { createTestRepository } from '@test/factories/repository';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { findClusters } from './findClusters';
import { getClusterAction } from './markerAction';
import { getRegionForRadius, UNITED_STATES_REGION } from './region';
import { createViewport } from './viewport';

const CHICAGO = { lat: 41.88, lon: -87.63 };
const EVANSTON = { lat: 42.05, lon: -87.69 };

const QUERY = {
  scope: 'local',
  context: { origin: null, radiusMiles: 25, language: 'en' },
  filter: NO_FILTER,
};

function createRepositoryAt(points) {
  return createTestRepository(
    points.map((point, index) =>
      createResource({ id: `resource-${index}`, ...point }),
    ),
  );
}

function clusterAroundChicago(repository, radiusMiles, query = QUERY) {
  const region = getRegionForRadius(CHICAGO, radiusMiles);
  return findClusters(repository, query, createViewport(region));
}

function countResources(clusters) {
  return clusters.reduce((sum, { resourceCount }) => sum + resourceCount, 0);
}

describe('findClusters', () => {
  it.each([
    [100, 1],
    [15, 2],
  ])(
    'groups Chicago and Evanston in a %i-mile view into %i pins',
    async (radiusMiles, expectedCount) => {
      const repository = await createRepositoryAt([CHICAGO, EVANSTON]);

      expect(await clusterAroundChicago(repository, radiusMiles)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('positions a cluster where most of its resources are', async () => {
    const repository = await createRepositoryAt([EVANSTON, CHICAGO, CHICAGO]);

    expect(await clusterAroundChicago(repository, 50)).toMatchObject([CHICAGO]);
  });

  it.each([
    ['nationwide', createNationwideResource(CHICAGO)],
    ['statewide', createStatewideResource()],
    ['distant', createResource({ lat: 40.71, lon: -74.01 })],
  ])('gives a %s resource no pin', async (_title, resource) => {
    const repository = await createTestRepository([resource]);

    expect(await clusterAroundChicago(repository, 25)).toEqual([]);
  });

  it('limits libraries by distance from the origin, not from the view', async () => {
    const serviceTypeIds = ['public_library'];
    const repository = await createRepositoryAt(
      [EVANSTON, EVANSTON, CHICAGO, CHICAGO].map((point) => ({
        ...point,
        serviceTypeIds,
      })),
    );
    const context = { ...QUERY.context, origin: EVANSTON };

    const clusters = await clusterAroundChicago(repository, 1, {
      ...QUERY,
      context,
    });

    expect(countResources(clusters)).toBe(1);
  });

  it.each([
    ['a phone', UNITED_STATES_REGION],
    ['a very wide view', { ...UNITED_STATES_REGION, latDelta: 13 }],
  ])(
    'holds 4,000 resources in at most 150 clusters on %s',
    async (_title, region) => {
      const repository = await createRepositoryAt(
        Array.from({ length: 4000 }, (_, index) => ({
          lat: 28 + (index % 40) / 2,
          lon: -124 + Math.floor(index / 40) / 2,
        })),
      );

      const clusters = await findClusters(
        repository,
        QUERY,
        createViewport(region),
      );

      expect(clusters.length).toBeLessThanOrEqual(150);
      expect(countResources(clusters)).toBe(4000);
    },
  );
});

describe('getClusterAction', () => {
  it('opens a single resource', async () => {
    const [cluster] = await clusterAroundChicago(
      await createRepositoryAt([CHICAGO]),
      25,
    );

    expect(getClusterAction(cluster)).toEqual({
      type: 'open_resource',
      resourceId: 'resource-0',
    });
  });

  it.each([
    ['at one coordinate', CHICAGO],
    ['too close to split', { ...CHICAGO, lat: CHICAGO.lat + 0.0001 }],
  ])('lists resources that are %s, and no others', async (_title, point) => {
    const repository = await createRepositoryAt([CHICAGO, point, EVANSTON]);
    const [cluster] = await clusterAroundChicago(repository, 15);

    const { type, region } = getClusterAction(cluster);

    expect(type).toBe('list_resources');
    expect(await repository.countResources({ ...QUERY, region })).toBe(2);
  });

  it('zooms to a region that splits any wider cluster and shows all of it', async () => {
    const offset = fc.integer({ min: -50, max: 50 });
    const offsets = fc.uniqueArray(fc.tuple(offset, offset), {
      selector: String,
      minLength: 2,
      maxLength: 30,
    });
    const stepDegrees = fc.constantFrom(0.0011, 0.01);

    await fc.assert(
      fc.asyncProperty(offsets, stepDegrees, async (pointOffsets, step) => {
        const repository = await createRepositoryAt(
          pointOffsets.map(([row, column]) => ({
            lat: CHICAGO.lat + row * step,
            lon: CHICAGO.lon + column * step,
          })),
        );
        const [cluster] = await clusterAroundChicago(repository, 1000);

        const { region } = getClusterAction(cluster);

        const parts = await findClusters(
          repository,
          QUERY,
          createViewport(region),
        );
        expect(parts.length).toBeGreaterThan(1);
        expect(countResources(parts)).toBe(cluster.resourceCount);
      }),
      { seed: 1 },
    );
  });
});
