import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { getButton, getSelectedTab, queryButton } from '@test/screenQueries';
import {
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

it('refuses a second location with the same ZIP and name', async () => {
  await renderApp({ path: '/settings' });
  await pressButton('Add a location');
  await submitZip('60601');

  await pressButton('Save');

  expect(screen.getByText(/^You already saved/)).toBeOnTheScreen();
});

describe('a town', () => {
  it('becomes the location when picked from the suggestions', async () => {
    await renderLocationSheet();
    await pressButton('Enter a town');
    await enterText('Town or city', 'filad');

    await pressButton('Philadelphia, Pennsylvania');

    expect(getButton(/^Help near Philadelphia, PA/)).toBeOnTheScreen();
  });

  it('that is unknown gets a message', async () => {
    await renderLocationSheet();
    await pressButton('Enter a town');

    await enterText('Town or city', 'xyzzy');

    expect(screen.getByText(/^Town not found/)).toBeOnTheScreen();
  });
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
