import { screen } from '@testing-library/react-native';

import { getRegionForRadius } from '@/lib/map/region';
import { BUNDLED_DATA, renderApp } from '@test/renderApp';
import { getMap, listCardDistances, listPinLabels } from '@test/screenQueries';
import { dispatchEvent, pressRadio } from '@test/userActions';

function renderChicago(path) {
  return renderApp({ ...BUNDLED_DATA, zip: '60601', path });
}

function getListedResourceCount() {
  const summary = screen.getByText(/^\d+ places$/);
  return parseInt(summary.props.children, 10);
}

function getMappedResourceCount() {
  return listPinLabels()
    .map((label) => (/^\d+ places/.test(label) ? parseInt(label, 10) : 1))
    .reduce((total, resourceCount) => total + resourceCount);
}

it('has local resources in all ten categories', async () => {
  await renderChicago('/');

  expect(screen.getAllByText(/^[1-9]\d* nearby$/)).toHaveLength(10);
});

it('lists over 50 resources, nearest first', async () => {
  await renderChicago('/nearby');

  const distances = listCardDistances();
  expect(getListedResourceCount()).toBeGreaterThan(50);
  expect(distances[0]).toBeLessThan(1);
  expect(distances).toEqual(
    distances.toSorted((first, second) => first - second),
  );
});

it('marks every listed resource on a map that shows the whole radius', async () => {
  await renderChicago('/nearby');
  const expectedCount = getListedResourceCount();

  await pressRadio('Map');
  await dispatchEvent(
    getMap(),
    'regionChange',
    getRegionForRadius(getMap().props.targetRegion, 25),
  );

  expect(getMappedResourceCount()).toBe(expectedCount);
});
