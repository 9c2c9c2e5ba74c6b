import { screen, within } from '@testing-library/react-native';

import { cropRegionToArea } from '@/lib/map/mapLayout';
import { containsPoint, getRegionForRadius } from '@/lib/map/region';
import {
  CLINIC,
  createResourceAtDistance,
  LAW_OFFICE,
} from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import {
  getHeading,
  getMap,
  listCardTitles,
  listPinLabels,
} from '@test/screenQueries';
import {
  dispatchEvent,
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
} from '@test/userActions';

const MAP_SIZE = { width: 390, height: 500 };
const CLEAR_AREA = { x: 24, y: 84, width: 342, height: 200 };

async function renderMap(queryString, resources = [CLINIC, LAW_OFFICE]) {
  await renderApp({ path: `/nearby?${queryString}`, resources });
  await pressRadio('Map');
}

async function reportLayout(clearArea) {
  await dispatchEvent(getMap(), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
  await dispatchEvent(screen.getByTestId('map-clear-area'), 'layout', {
    nativeEvent: { layout: clearArea },
  });
}

function panTo(center) {
  return dispatchEvent(
    getMap(),
    'regionChange',
    getRegionForRadius(center, 0.1),
  );
}

it('frames the results of a new filter between the controls', async () => {
  await renderMap('categories=health');

  await pressCheckbox('Lawyers and rights');
  await reportLayout(CLEAR_AREA);

  const clearRegion = cropRegionToArea(
    getMap().props.targetRegion,
    MAP_SIZE,
    CLEAR_AREA,
  );
  expect(containsPoint(clearRegion, LAW_OFFICE)).toBe(true);
});

it('does not move when the height of the card changes', async () => {
  await renderMap('');
  await reportLayout(CLEAR_AREA);
  const { targetRegion } = getMap().props;

  await reportLayout({ ...CLEAR_AREA, height: 180 });

  expect(getMap().props.targetRegion).toBe(targetRegion);
});

it('marks the origin', async () => {
  await renderMap('');

  expect(getMap().props.originMarker).toMatchObject({
    lat: 41.88,
    lon: -87.63,
  });
});

describe('the card', () => {
  it('shows a resource in view from beyond the first page', async () => {
    const nearerOffices = Array.from({ length: 30 }, (_, index) =>
      createResourceAtDistance(index / 10),
    );
    await renderMap('', [...nearerOffices, LAW_OFFICE]);

    await panTo(LAW_OFFICE);

    expect(listCardTitles()).toEqual(['Bridge Law Office']);
  });

  it('says when no resource is in view', async () => {
    await renderMap('');

    await panTo({ lat: 30, lon: -90 });

    expect(
      screen.getByText('No places in this part of the map'),
    ).toBeOnTheScreen();
  });

  it('removes the filter that leaves no result', async () => {
    await renderMap('categories=health&speaks=so');

    await pressButton('Show places in any language');

    expect(listPinLabels()).toEqual(['Lakeside Clinic']);
  });
});

describe('an approximate location', () => {
  const approximateClinic = { ...CLINIC, isLocationApproximate: true };

  it('is named in the label of its pin', async () => {
    await renderMap('', [approximateClinic]);

    expect(listPinLabels()).toEqual([
      'Lakeside Clinic, somewhere in this area',
    ]);
  });

  it('is listed as an area, not as one address', async () => {
    await renderMap('', [
      approximateClinic,
      { ...approximateClinic, id: 'annex' },
    ]);

    await pressElement(within(getMap()).getByRole('button'));

    expect(getHeading('2 places in this area')).toBeOnTheScreen();
  });
});
