import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  getHeading,
  getMap,
  listCardTitles,
  queryMap,
} from '@test/screenQueries';
import {
  advanceTime,
  dispatchEvent,
  flushUpdates,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
  submitZip,
} from '@test/userActions';

import { launchAfterOnboarding } from './launchOnDevice';

function listMarkerLabels() {
  return screen
    .getAllByTestId('marker')
    .map((marker) => marker.props.accessibilityLabel);
}

beforeEach(async () => {
  await launchAfterOnboarding('/');
  await pressButton(/Change location$/);
  await submitZip('60601');
  await pressButton(/^Health/);
  await pressRadio('Map');
});

it('opens a resource from its pin', async () => {
  await dispatchEvent(getMap(), 'mapReady');

  await pressElement(screen.getAllByTestId('marker').at(-1));

  expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
});

it('does not show the user location, for which iOS would prompt', () => {
  expect(getMap()).toHaveProp('showsUserLocation', false);
});

it('keeps the native map behind another tab on iOS only', async () => {
  await pressTab('Home');

  expect(queryMap() !== null).toBe(Platform.OS === 'ios');
});

it('shows only the new pins after the category changed on another tab', async () => {
  await dispatchEvent(getMap(), 'mapReady');
  await pressTab('Home');

  await pressButton(/^Housing/);
  await dispatchEvent(getMap(), 'mapReady');

  expect(listMarkerLabels()).toEqual([
    'Distances are measured from here',
    'Tenant Office',
    'Corner Pantry',
  ]);
});

it('shows the list when the native map never becomes ready', async () => {
  await advanceTime(10_000);
  await flushUpdates();

  expect(queryMap()).toBeNull();
  expect(listCardTitles()).toContain('Lakeside Clinic');
});
