import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { getRegionForRadius } from '@/lib/map/region';
import { StoresContext } from '@/stores/hooks';
import { createQueryClient } from '@/stores/queryClient';
import { createTestStores } from '@test/createTestStores';
import { createFeed, createResource } from '@test/factories/resource';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { applyDeviceEvent, flushUpdates } from '@test/userActions';

import { CATEGORY_PIN_IMAGES, CLUSTER_PIN_IMAGES } from './pinImages';
import { useMapMarkers } from './useMapMarkers';

const CHICAGO = { lat: 41.88, lon: -87.63 };
const CITY_REGION = getRegionForRadius(CHICAGO, 10);
const WIDE_REGION = getRegionForRadius(CHICAGO, 100);

const RESOURCES = [
  createResource({ name: { en: 'Clinic' }, categoryIds: ['health', 'legal'] }),
  createResource({ id: 'law-office', categoryIds: ['legal'], lat: 42 }),
];

const QUERY = {
  scope: 'local',
  context: { origin: null, radiusMiles: 25, language: 'en' },
  filter: { ...NO_FILTER, categoryIds: ['legal'] },
};

jest.useFakeTimers();

async function renderMarkers(targetRegion = WIDE_REGION) {
  const stores = await createTestStores(
    createFakeAdapters({
      loadBundledFeed: () => createFeed({ resources: RESOURCES }),
    }),
  );
  await stores.catalogStore.getState().loadCatalog();
  const queryClient = createQueryClient();
  const view = renderHook((region) => useMapMarkers(QUERY, region), {
    initialProps: targetRegion,
    wrapper: ({ children }) => (
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </StoresContext>
    ),
  });
  await flushUpdates();
  return view;
}

function moveMap(result, region) {
  return applyDeviceEvent(() => result.current.handleRegionChange(region));
}

it('marks a cluster with its count', async () => {
  const { result } = await renderMarkers();

  expect(result.current.markers).toMatchObject([
    { image: CLUSTER_PIN_IMAGES[2], accessibilityLabel: '2 places' },
  ]);
});

it('marks a resource with its selected category', async () => {
  const { result } = await renderMarkers(CITY_REGION);

  expect(result.current.markers[0]).toMatchObject({
    ...CHICAGO,
    image: CATEGORY_PIN_IMAGES.legal,
    accessibilityLabel: 'Clinic',
  });
});

it('splits a cluster when the user zooms in', async () => {
  const { result } = await renderMarkers();

  await moveMap(result, CITY_REGION);

  expect(result.current.markers).toHaveLength(2);
});

it('keeps the same markers after a short pan', async () => {
  const { result } = await renderMarkers();
  const { markers } = result.current;

  await moveMap(result, { ...WIDE_REGION, lat: 42 });

  expect(result.current.markers).toBe(markers);
});

it('clusters for a new targetRegion before the map reports it', async () => {
  const { result, rerender } = await renderMarkers();
  await moveMap(result, CITY_REGION);

  await applyDeviceEvent(() => rerender({ ...WIDE_REGION }));

  expect(result.current.markers).toHaveLength(1);
});

it('returns the action of a marker', async () => {
  const { result } = await renderMarkers();
  const { markers, getMarkerAction } = result.current;

  expect(getMarkerAction(markers[0].id).type).toBe('zoom');
});

it('returns no action for a marker that was replaced', async () => {
  const { result } = await renderMarkers();
  const [marker] = result.current.markers;

  await moveMap(result, CITY_REGION);

  expect(result.current.getMarkerAction(marker.id)).toBeNull();
});
