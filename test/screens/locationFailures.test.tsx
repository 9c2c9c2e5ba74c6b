import { screen } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS } from '@/stores/deviceLocationActions';
import { renderApp, restartApp } from '@test/renderApp';
import { getButton } from '@test/screenQueries';
import {
  advanceTime,
  closeSheet,
  pressButton,
  pressTab,
} from '@test/userActions';

/** Opens Home's location sheet and taps "Use my location" on a device in `providerState`. */
async function requestFix(providerState, options) {
  const adapters = await renderApp(options);
  Object.assign(adapters.locationProvider, providerState);
  await pressButton(/Change location$/);
  await pressButton('Use my location');
  return adapters;
}

it('uses the active saved location when the fix times out, and says so', async () => {
  await requestFix({ position: null }, { zip: '48126' });

  await advanceTime(FIX_TIMEOUT_MS);

  expect(screen.getByText(/we are using your saved one/)).toBeOnTheScreen();
  expect(getButton(/^Help near Dearborn, MI/)).toBeOnTheScreen();
});

it('reports a timeout that follows the closing of the sheet', async () => {
  await requestFix({ position: null }, { zip: null });
  await closeSheet();

  await advanceTime(FIX_TIMEOUT_MS);

  expect(
    screen.getByText(/^We could not find your location/),
  ).toBeOnTheScreen();
});

it.each([
  ['/', /Change location$/],
  ['/settings', 'Add a location'],
])(
  'removes "Location is off" during a retry in the sheet of %s',
  async (path, buttonName) => {
    const { locationProvider } = await renderApp({ path });
    Object.assign(locationProvider, {
      areServicesEnabled: false,
      position: null,
    });
    await pressButton(buttonName);
    await pressButton('Use my location');
    const notice = screen.getByText(/^Location is off/);
    locationProvider.areServicesEnabled = true;

    await pressButton('Use my location');

    expect(notice).not.toBeOnTheScreen();
  },
);

it('offers ZIP entry when the fix at launch fails and no location is saved', async () => {
  const adapters = await requestFix({}, { zip: null });
  adapters.locationProvider.position = new Error('Position unavailable');

  await restartApp(adapters);
  expect(
    screen.getByText(/^We could not find your location/),
  ).toBeOnTheScreen();

  await pressButton('Change location');
  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
});

it('links from Settings to the system settings after the permission is revoked there', async () => {
  const adapters = await requestFix({});
  adapters.locationProvider.permission = 'denied';
  await restartApp(adapters);
  await pressTab('Settings');

  await pressButton(/Open phone settings$/);

  expect(adapters.externalApps.systemSettingsOpenCount).toBe(1);
});
