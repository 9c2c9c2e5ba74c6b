import { act, renderHook } from '@testing-library/react-native';

import { getRegionForRadius } from '@/lib/map/region';
import { createResource } from '@test/factories/resource';

import { CATEGORY_PIN_IMAGES, CLUSTER_PIN_IMAGES } from './pinImages';
import { useMapMarkers } from './useMapMarkers';

const CHICAGO = { lat: 41.88, lon: -87.63 };
const CITY_REGION = getRegionForRadius(CHICAGO, 10);

const OPTIONS = {
  listedResources: [
    createResource({ id: 'clinic', categoryIds: ['health', 'legal'] }),
    createResource({ id: 'law-office', categoryIds: ['legal'], lat: 42 }),
  ].map((resource) => ({ resource, distanceMiles: null })),
  selectedCategoryIds: ['legal'],
  targetRegion: getRegionForRadius(CHICAGO, 100),
  getResourceLabel: (resource) => resource.id,
  getClusterLabel: (resourceCount) => `${resourceCount} resources`,
};

function renderMarkers(overrides = {}) {
  return renderHook(useMapMarkers, {
    initialProps: { ...OPTIONS, ...overrides },
  });
}

it('marks a cluster with its count', () => {
  const { result } = renderMarkers();

  expect(result.current.markers).toMatchObject([
    { image: CLUSTER_PIN_IMAGES[2], accessibilityLabel: '2 resources' },
  ]);
});

it('marks a resource with its selected category', () => {
  const { result } = renderMarkers({ targetRegion: CITY_REGION });

  expect(result.current.markers[0]).toMatchObject({
    ...CHICAGO,
    image: CATEGORY_PIN_IMAGES.legal,
    accessibilityLabel: 'clinic',
  });
});

it('splits a cluster when the user zooms in', () => {
  const { result } = renderMarkers();

  act(() => result.current.handleRegionChange(CITY_REGION));

  expect(result.current.markers).toHaveLength(2);
});

it('keeps the same markers after a short pan', () => {
  const { result } = renderMarkers();
  const { markers } = result.current;

  act(() =>
    result.current.handleRegionChange({ ...OPTIONS.targetRegion, lat: 42 }),
  );

  expect(result.current.markers).toBe(markers);
});

it('clusters for a new targetRegion before the map reports it', () => {
  const { result, rerender } = renderMarkers();
  act(() => result.current.handleRegionChange(CITY_REGION));

  rerender({ ...OPTIONS, targetRegion: { ...OPTIONS.targetRegion } });

  expect(result.current.markers).toHaveLength(1);
});

it('returns the action of a marker', () => {
  const { markers, getMarkerAction } = renderMarkers().result.current;

  expect(getMarkerAction(markers[0].id).type).toBe('zoom');
});

it('returns no action for a marker that was replaced', () => {
  const { result } = renderMarkers();
  const [marker] = result.current.markers;

  act(() => result.current.handleRegionChange(CITY_REGION));

  expect(result.current.getMarkerAction(marker.id)).toBeNull();
});
