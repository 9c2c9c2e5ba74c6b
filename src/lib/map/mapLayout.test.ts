import { cropRegionToArea, fitRegionToArea } from './mapLayout';
import { containsPoint, getRegionForRadius } from './region';

const REGION = getRegionForRadius({ lat: 41.88, lon: -87.63 }, 10);
const MAP_SIZE = { width: 400, height: 600 };
const CLEAR_AREA = { x: 20, y: 50, width: 360, height: 300 };

it('scales a region to the tighter side of clearArea', () => {
  const { latDelta } = fitRegionToArea(REGION, MAP_SIZE, CLEAR_AREA);

  expect(latDelta / REGION.latDelta).toBeCloseTo(2, 1);
});

it('centers a region in clearArea', () => {
  const mapRegion = fitRegionToArea(REGION, MAP_SIZE, CLEAR_AREA);

  expect(cropRegionToArea(mapRegion, MAP_SIZE, CLEAR_AREA)).toMatchObject({
    lat: expect.closeTo(REGION.lat, 6),
    lon: expect.closeTo(REGION.lon, 6),
    latDelta: expect.closeTo(REGION.latDelta, 6),
  });
});

it.each([
  ['keeps a point above', 0.25, true],
  ['drops a point under', -0.25, false],
])('%s the bottom card', (_title, heightShare, isExpected) => {
  const mapRegion = fitRegionToArea(REGION, MAP_SIZE, CLEAR_AREA);
  const point = {
    lat: mapRegion.lat + heightShare * mapRegion.latDelta,
    lon: mapRegion.lon,
  };

  const clearRegion = cropRegionToArea(mapRegion, MAP_SIZE, CLEAR_AREA);

  expect(containsPoint(clearRegion, point)).toBe(isExpected);
});
