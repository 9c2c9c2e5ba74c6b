import { createViewport, MAX_ZOOM, updateViewport } from './viewport';

const REGION = { lat: 41.88, lon: -87.63, latDelta: 0.8, lonDelta: 0.7 };

it.each([
  ['a short pan', { lon: -87.5 }],
  ['a slight zoom', { latDelta: 0.7, lonDelta: 0.6 }],
])('keeps the viewport after %s', (_title, change) => {
  const viewport = createViewport(REGION);

  expect(updateViewport(viewport, { ...REGION, ...change })).toBe(viewport);
});

it.each([
  ['a long pan east', { lon: -87.2 }],
  ['a long pan south', { lat: 41.4 }],
  ['zooming in one level', { latDelta: 0.4, lonDelta: 0.35 }],
])('replaces the viewport after %s', (_title, change) => {
  const visibleRegion = { ...REGION, ...change };

  const viewport = updateViewport(createViewport(REGION), visibleRegion);

  expect(viewport).toEqual(createViewport(visibleRegion));
});

it('limits the zoom of an empty region', () => {
  expect(createViewport({ ...REGION, latDelta: 0, lonDelta: 0 }).zoom).toBe(
    MAX_ZOOM,
  );
});
