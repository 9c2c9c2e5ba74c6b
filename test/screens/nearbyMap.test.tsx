import { screen, within } from '@testing-library/react-native';

import { UNITED_STATES_REGION } from '@/lib/map/region';
import { createResource } from '@test/factories/resource';
import {
  CLINIC,
  createResourceAtDistance,
  DISTANT_LAW_OFFICE,
  HOTLINE,
  LAW_OFFICE,
  SHELTER,
} from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import {
  getHeading,
  getMap,
  listOutline,
  listPinLabels,
  queryButton,
  queryMap,
} from '@test/screenQueries';
import {
  applyDeviceEvent,
  dispatchEvent,
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
  pressTab,
} from '@test/userActions';

const OFFLINE_MESSAGE = 'Map unavailable offline — showing list';
const UNAVAILABLE_MESSAGE = 'Map unavailable — showing list';

async function renderMap(options) {
  const adapters = await renderApp({
    path: '/nearby',
    resources: [CLINIC, LAW_OFFICE, DISTANT_LAW_OFFICE, SHELTER, HOTLINE],
    ...options,
  });
  await pressRadio('Map');
  return adapters;
}

function pressPin(name) {
  return pressElement(within(getMap()).getByRole('button', { name }));
}

it('is not mounted until the user opens it', async () => {
  await renderApp({ path: '/nearby' });

  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  expect(queryMap()).toBeNull();
});

it('stays selected across a change of tab', async () => {
  await renderMap();

  await pressTab('Home');
  await pressTab('Nearby');

  expect(getMap()).toBeOnTheScreen();
});

it('is inactive behind another screen', async () => {
  await renderMap();

  await pressPin('Lakeside Clinic');

  expect(queryMap()).toHaveProp('isActive', false);
});

it('shows the whole country with no location', async () => {
  await renderMap({ zip: null });

  expect(getMap()).toHaveProp('targetRegion', UNITED_STATES_REGION);
});

it("shows the user's position only once the permission is granted", async () => {
  await renderMap();
  expect(getMap()).toHaveProp('showsUserLocation', false);

  await pressButton(/Change location$/);
  await pressButton('Use my location');

  expect(getMap()).toHaveProp('showsUserLocation', true);
});

it('returns to the search area on Recenter', async () => {
  await renderMap();
  const { targetRegion } = getMap().props;
  await dispatchEvent(getMap(), 'regionChange', { ...targetRegion, lat: 30 });

  await pressButton('Recenter');

  // The map moves only when the identity of targetRegion changes.
  expect(getMap().props.targetRegion).not.toBe(targetRegion);
  expect(getMap().props.targetRegion).toEqual(targetRegion);
});

it('zooms out to a larger radius', async () => {
  await renderMap();
  const { latDelta } = getMap().props.targetRegion;

  await pressButton('Search distance, 25 miles');
  await pressRadio('100 miles');

  expect(getMap().props.targetRegion.latDelta).toBeGreaterThan(latDelta);
  expect(listPinLabels()).toContain('Anchor Law Office');
});

describe('pins', () => {
  const resourcesAtOneAddress = ['A', 'B', 'C'].map((id) =>
    createResource({ id, name: { en: `Suite ${id}` } }),
  );

  it('mark only the local resources within the radius', async () => {
    await renderMap();

    expect(listPinLabels().sort()).toEqual([
      'Bridge Law Office',
      'Lakeside Clinic',
    ]);
  });

  it('follow the category chips', async () => {
    await renderMap();

    await pressCheckbox('Healthcare');

    expect(listPinLabels()).toEqual(['Lakeside Clinic']);
  });

  it('open Resource detail', async () => {
    await renderMap();

    await pressPin('Bridge Law Office');

    expect(getHeading('Bridge Law Office')).toBeOnTheScreen();
  });

  it('cluster when close, and split on a tap', async () => {
    await renderMap({
      resources: [createResourceAtDistance(1), createResourceAtDistance(1.2)],
    });

    await pressPin('2 places');

    expect(listPinLabels().sort()).toEqual(['Office 1', 'Office 1.2']);
  });

  it.each([40, 0.001])(
    'list three resources at one coordinate in a view of %d degrees',
    async (spanDegrees) => {
      await renderMap({ resources: resourcesAtOneAddress });
      await dispatchEvent(getMap(), 'regionChange', {
        lat: 41.88,
        lon: -87.63,
        latDelta: spanDegrees,
        lonDelta: spanDegrees,
      });

      await pressPin('3 places');

      expect(listOutline()).toEqual([
        '# 3 places here',
        'Suite A',
        'Suite B',
        'Suite C',
      ]);
    },
  );

  it('open Resource detail from the list of one coordinate', async () => {
    await renderMap({ resources: resourcesAtOneAddress });
    await pressPin('3 places');

    await pressButton('Suite B');

    expect(getHeading('Suite B')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('opens on "Try the map"', async () => {
    await renderMap({ isOffline: true });

    await pressButton('Try the map');

    expect(getMap()).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('is not mounted when the connection returns', async () => {
    const { networkMonitor } = await renderMap({ isOffline: true });

    await applyDeviceEvent(() => networkMonitor.setOffline(false));

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    expect(queryMap()).toBeNull();
  });

  it('stays if it is already showing', async () => {
    const { networkMonitor } = await renderMap();

    await applyDeviceEvent(() => networkMonitor.setOffline(true));

    expect(getMap()).toBeOnTheScreen();
  });
});

it.each([
  [false, UNAVAILABLE_MESSAGE],
  [true, OFFLINE_MESSAGE],
])(
  'falls back to the list on a load failure while isOffline is %s',
  async (isOffline, expectedMessage) => {
    const { networkMonitor } = await renderMap();
    await applyDeviceEvent(() => networkMonitor.setOffline(isOffline));

    await dispatchEvent(getMap(), 'loadFailure');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getHeading('2 places')).toBeOnTheScreen();
  },
);

it('is never mounted in a build with no Google Maps key', async () => {
  const MapView = jest.fn(() => null);

  await renderMap({ MapView, appConfig: { isMapAvailable: false } });

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(queryButton('Try the map')).toBeNull();
  expect(MapView).not.toHaveBeenCalled();
});
