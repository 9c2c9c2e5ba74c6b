import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FIX_TIMEOUT_MS } from '@/stores/deviceLocation';
import { renderApp, restartApp } from '@test/renderApp';
import { getButton, getSelectedTab, queryButton } from '@test/screenQueries';
import {
  advanceTime,
  applyDeviceEvent,
  closeSheet,
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  submitZip,
} from '@test/userActions';

async function renderLocationSheet(options) {
  const adapters = await renderApp(options);
  await pressButton(/Change location$/);
  return adapters;
}

it('switches to another ZIP without saving it', async () => {
  await renderLocationSheet();

  await submitZip('48126');
  expect(getButton(/^Help near Dearborn, MI/)).toBeOnTheScreen();

  await pressTab('Settings');
  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Chicago, IL/);
});

it('shows an unsaved ZIP as the checked choice', async () => {
  await renderLocationSheet();
  await submitZip('48126');

  await pressButton(/Change location$/);

  expect(screen.getByRole('radio', { name: 'Dearborn, MI' })).toBeChecked();
});

it('saves the current ZIP under a name on request', async () => {
  const adapters = await renderLocationSheet();
  await submitZip('48126');

  await pressButton(/Change location$/);
  await pressButton('Save Dearborn, MI');
  await enterText('Name', 'Haddad family');
  await pressButton('Save');
  await restartApp(adapters);

  expect(getButton(/^Help near Haddad family/)).toBeOnTheScreen();
});

it('switches to the whole country', async () => {
  await renderLocationSheet();

  await pressRadio('The whole country');

  expect(getButton('Lawyers and rights, 2 places')).toBeOnTheScreen();
});

it('uses the active saved location when the fix times out, and says so', async () => {
  const { locationProvider } = await renderLocationSheet({ zip: '48126' });
  locationProvider.position = null;

  await pressButton('Use my location');
  await advanceTime(FIX_TIMEOUT_MS);

  expect(screen.getByText(/we are using your saved one/)).toBeOnTheScreen();
  expect(getButton(/^Help near Dearborn, MI/)).toBeOnTheScreen();
});

it('replaces "Use my location" with the system settings after a denial', async () => {
  const { externalApps, locationProvider } = await renderLocationSheet();
  locationProvider.promptAnswer = 'denied';

  await pressButton('Use my location');
  await pressButton('Open phone settings');

  expect(queryButton('Use my location')).toBeNull();
  expect(externalApps.systemSettingsOpenCount).toBe(1);
});

it('offers ZIP entry when the fix at launch fails and no location is saved', async () => {
  const adapters = await renderLocationSheet({ zip: null });
  await pressButton('Use my location');
  adapters.locationProvider.position = new Error('Position unavailable');

  await restartApp(adapters);
  expect(
    screen.getByText(/^We could not find your location/),
  ).toBeOnTheScreen();

  await pressButton('Change location');
  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
});

it('hides the screen under an open sheet from screen readers', async () => {
  await renderLocationSheet();
  expect(queryButton('Healthcare')).toBeNull();

  await closeSheet();

  expect(getButton('Healthcare')).toBeOnTheScreen();
});

it("closes a sheet, and not its screen, on Android's Back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLocationSheet({ path: '/nearby' });
  // BackHandler calls its newest listener first.
  const [, handleBackPress] = addListener.mock.lastCall;

  await applyDeviceEvent(handleBackPress);

  expect(screen.queryByLabelText('ZIP code')).toBeNull();
  expect(getSelectedTab()).toHaveAccessibleName('Nearby');
});

describe('a slow fix', () => {
  /** Returns the function that delivers the fix, in Boston. */
  async function requestSlowFix({ locationProvider }) {
    locationProvider.position = null;
    await pressButton('Use my location');
    return () =>
      applyDeviceEvent(() =>
        locationProvider.resolveFix({ lat: 42.36, lon: -71.06 }),
      );
  }

  it.each([
    ['/', /Change location$/],
    ['/settings', 'Add a location'],
  ])(
    'keeps a partly typed ZIP in the sheet of %s',
    async (path, buttonName) => {
      const adapters = await renderApp({ path });
      await pressButton(buttonName);
      const resolveFix = await requestSlowFix(adapters);
      await userEvent.type(screen.getByLabelText('ZIP code'), '481');

      await resolveFix();

      expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('481');
      expect(getButton('Use my location')).not.toBeBusy();
    },
  );

  it('keeps the name that is being typed', async () => {
    const adapters = await renderLocationSheet();
    await submitZip('48126');
    await pressButton(/Change location$/);
    const resolveFix = await requestSlowFix(adapters);
    await pressButton('Save Dearborn, MI');
    await enterText('Name', 'Haddad');

    await resolveFix();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Haddad');
  });

  it('does not replace the ZIP that is being added', async () => {
    const adapters = await renderApp({ path: '/settings', zip: null });
    await pressButton('Add a location');
    await enterText('ZIP code', '48126');
    const resolveFix = await requestSlowFix(adapters);
    await pressButton('Continue');

    await resolveFix();
    await pressButton('Save');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/48126/);
  });

  it('is selected without closing a sheet that was reopened', async () => {
    const resolveFix = await requestSlowFix(await renderLocationSheet());
    await closeSheet();
    await pressButton(/Change location$/);

    await resolveFix();

    expect(getButton('Save Boston, MA')).toBeOnTheScreen();
  });
});

it('keeps the active location when "Add a location" is closed after a fix', async () => {
  await renderApp({ path: '/settings', zip: '48126' });
  await pressButton('Add a location');
  await pressButton('Use my location');

  await closeSheet();

  expect(screen.getByRole('radio', { name: /^Dearborn, MI/ })).toBeChecked();
});
