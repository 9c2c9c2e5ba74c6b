import { getClusterSize } from './pins';

it.each([
  [2, 2],
  [9, 9],
  [10, 10],
  [24, 10],
  [25, 25],
  [99, 50],
  [30_000, 100],
])('labels a cluster of %i resources with %i', (resourceCount, expected) => {
  expect(getClusterSize(resourceCount)).toBe(expected);
});
