import fc from 'fast-check';

import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { clusterResources } from './clusters';
import { getClusterAction } from './markerAction';
import { getRegionForRadius, UNITED_STATES_REGION } from './region';
import { createViewport } from './viewport';

const CHICAGO = { lat: 41.88, lon: -87.63 };
const EVANSTON = { lat: 42.05, lon: -87.69 };

function listResourcesAt(points) {
  return points.map((point, index) => ({
    resource: createResource({ id: `resource-${index}`, ...point }),
    distanceMiles: null,
  }));
}

function clusterAroundChicago(listedResources, radiusMiles) {
  return clusterResources(
    listedResources,
    createViewport(getRegionForRadius(CHICAGO, radiusMiles)),
  );
}

function getSizes(clusters) {
  return clusters.map((cluster) => cluster.listedResources.length);
}

describe('clusterResources', () => {
  it.each([
    [100, [2]],
    [15, [1, 1]],
  ])(
    'groups Chicago and Evanston in a %i-mile view as %j',
    (radiusMiles, expectedSizes) => {
      const clusters = clusterAroundChicago(
        listResourcesAt([CHICAGO, EVANSTON]),
        radiusMiles,
      );

      expect(getSizes(clusters)).toEqual(expectedSizes);
    },
  );

  it('positions a cluster where most of its resources are', () => {
    const clusters = clusterAroundChicago(
      listResourcesAt([EVANSTON, CHICAGO, CHICAGO]),
      50,
    );

    expect(clusters).toMatchObject([CHICAGO]);
  });

  it.each([
    ['nationwide', createNationwideResource(CHICAGO)],
    ['statewide', createStatewideResource()],
    ['distant', createResource({ lat: 40.71, lon: -74.01 })],
  ])('gives a %s resource no pin', (_title, resource) => {
    expect(
      clusterAroundChicago([{ resource, distanceMiles: null }], 25),
    ).toEqual([]);
  });

  it.each([
    ['a phone', UNITED_STATES_REGION],
    ['a very wide view', { ...UNITED_STATES_REGION, latDelta: 13 }],
  ])(
    'holds 30,000 resources in at most 150 clusters on %s',
    (_title, region) => {
      const points = Array.from({ length: 30_000 }, (_, index) => ({
        lat: 28 + (index % 100) / 5,
        lon: -124 + Math.floor(index / 100) / 6,
      }));

      const clusters = clusterResources(
        listResourcesAt(points),
        createViewport(region),
      );

      expect(clusters.length).toBeLessThanOrEqual(150);
      expect(getSizes(clusters).reduce((sum, size) => sum + size)).toBe(30_000);
    },
  );
});

describe('getClusterAction', () => {
  it('opens a single resource', () => {
    const [cluster] = clusterAroundChicago(listResourcesAt([CHICAGO]), 25);

    expect(getClusterAction(cluster)).toEqual({
      type: 'open_resource',
      resourceId: 'resource-0',
    });
  });

  it.each([0.01, 25, 1000])(
    'lists three resources at one coordinate in a %d-mile view',
    (radiusMiles) => {
      const listedResources = listResourcesAt([CHICAGO, CHICAGO, CHICAGO]);

      const actions = clusterAroundChicago(listedResources, radiusMiles).map(
        getClusterAction,
      );

      expect(actions).toEqual([{ type: 'list_resources', listedResources }]);
    },
  );

  it('lists resources that are too close to split', () => {
    const points = [CHICAGO, { ...CHICAGO, lat: CHICAGO.lat + 0.0001 }];
    const [cluster] = clusterAroundChicago(listResourcesAt(points), 25);

    expect(getClusterAction(cluster).type).toBe('list_resources');
  });

  it('zooms to a region that splits any wider cluster and shows all of it', () => {
    const offset = fc.integer({ min: -50, max: 50 });
    const offsets = fc.uniqueArray(fc.tuple(offset, offset), {
      selector: String,
      maxLength: 60,
      size: 'max',
    });
    const stepDegrees = fc.constantFrom(0.001, 0.01, 0.2);

    fc.assert(
      fc.property(offsets, stepDegrees, (pointOffsets, step) => {
        const points = pointOffsets.map(([row, column]) => ({
          lat: CHICAGO.lat + row * step,
          lon: CHICAGO.lon + column * step,
        }));
        const clusters = clusterAroundChicago(
          listResourcesAt(points),
          1000,
        ).filter((cluster) => cluster.listedResources.length > 1);

        for (const cluster of clusters) {
          const { region } = getClusterAction(cluster);
          const parts = clusterResources(
            cluster.listedResources,
            createViewport(region),
          );
          expect(parts.length).toBeGreaterThan(1);
          expect(parts.flatMap((part) => part.listedResources)).toHaveLength(
            cluster.listedResources.length,
          );
        }
      }),
      { seed: 1 },
    );
  });
});
