import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { FIX_TIMEOUT_MS } from '@/stores/deviceLocationActions';
import { renderLocationSetup, restartApp } from '@test/renderApp';
import {
  getButton,
  getSelectedTab,
  listCardDistances,
  queryButton,
} from '@test/screenQueries';
import {
  advanceTime,
  applyDeviceEvent,
  closeSheet,
  enterText,
  navigateBack,
  pressButton,
  pressTab,
  submitZip,
} from '@test/userActions';

it('opens Home on the whole country after Skip', async () => {
  await renderLocationSetup();

  await pressButton('Skip');

  expect(getSelectedTab()).toHaveAccessibleName('Home');
  expect(getButton('United States')).toBeOnTheScreen();
});

describe('Use my location', () => {
  it('is explained before any permission prompt', async () => {
    const { locationProvider } = await renderLocationSetup();

    expect(
      screen.getByText(/^The app uses your location to/),
    ).toBeOnTheScreen();
    expect(locationProvider.promptCount).toBe(0);
  });

  it('opens Home with counts near the fix', async () => {
    await renderLocationSetup();

    await pressButton('Use my location');

    expect(getButton('Lawyers and rights, 1 nearby')).toBeOnTheScreen();
  });

  it('accepts an approximate location with no second prompt', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.promptAnswer = 'approximate';

    await pressButton('Use my location');
    await pressTab('Nearby');

    expect(listCardDistances()).toEqual([1, 3, 8, 18]);
    expect(screen.getByText('about 1.0 mi')).toBeOnTheScreen();
    expect(locationProvider.promptCount).toBe(1);
  });

  it('says at once that location is off and offers ZIP entry', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.areServicesEnabled = false;

    await pressButton('Use my location');

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
  });

  it('offers ZIP entry when the fix times out', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.position = null;
    await pressButton('Use my location');
    expect(getButton('Finding your location…')).toBeBusy();

    await advanceTime(FIX_TIMEOUT_MS);

    expect(
      screen.getByText(/^We could not find your location/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
  });

  it('opens ZIP entry on a denial', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.promptAnswer = 'denied';

    await pressButton('Use my location');

    expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
    expect(locationProvider.promptCount).toBe(1);
  });

  it('is replaced with the system settings after a denial', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.promptAnswer = 'denied';

    await pressButton('Use my location');
    await closeSheet();

    expect(queryButton('Use my location')).toBeNull();
    expect(getButton('Open phone settings')).toBeOnTheScreen();
  });

  it('ignores a fix that arrives while a ZIP is being typed', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.position = null;
    await pressButton('Use my location');
    await pressButton('Enter ZIP code');
    await enterText('ZIP code', '481');

    await applyDeviceEvent(() =>
      locationProvider.resolveFix({ lat: 41.88, lon: -87.63 }),
    );

    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('481');
  });

  it('ignores a fix that arrives after Skip', async () => {
    const { locationProvider } = await renderLocationSetup();
    locationProvider.position = null;
    await pressButton('Use my location');
    await pressButton('Skip');

    await applyDeviceEvent(() =>
      locationProvider.resolveFix({ lat: 41.88, lon: -87.63 }),
    );

    expect(getButton('United States')).toBeOnTheScreen();
  });
});

describe('Enter ZIP code, offline', () => {
  async function renderZipForm() {
    const adapters = await renderLocationSetup({ isOffline: true });
    await pressButton('Enter ZIP code');
    return adapters;
  }

  it('opens Nearby at that ZIP', async () => {
    await renderZipForm();

    await submitZip('60601');

    expect(getSelectedTab()).toHaveAccessibleName('Nearby');
    expect(getButton('Chicago, IL')).toBeOnTheScreen();
  });

  it('uses a ZIP that could not be saved', async () => {
    const { keyValueStorage } = await renderZipForm();
    keyValueStorage.isDiskFull = true;

    await submitZip('60601');

    expect(getButton('Chicago, IL')).toBeOnTheScreen();
  });

  it('saves a town that is picked after "ZIP code not found"', async () => {
    const adapters = await renderZipForm();
    await submitZip('00000');
    await pressButton('Enter a town');
    await enterText('Town or city', 'dearb');

    await pressButton('Dearborn, Michigan');
    await restartApp(adapters);

    expect(getButton(/^Help near Dearborn, MI/)).toBeOnTheScreen();
  });

  it('leaves only Home behind Nearby', async () => {
    await renderZipForm();
    await submitZip('60601');

    await navigateBack();

    expect(getSelectedTab()).toHaveAccessibleName('Home');
    expect(router.canGoBack()).toBe(false);
  });

  it('shows the city of a ZIP typed in Arabic-Indic digits', async () => {
    await renderZipForm();

    await enterText('ZIP code', '٤٨١٢٦');

    expect(screen.getByText('Dearborn, MI')).toBeOnTheScreen();
  });

  it.each([
    ['6060', 'Enter a 5-digit ZIP code'],
    ['606011', 'Enter a 5-digit ZIP code'],
    ['00000', 'ZIP code not found'],
  ])('keeps %s in the field and says "%s"', async (zip, expectedMessage) => {
    await renderZipForm();

    await submitZip(zip);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue(zip);
  });

  it('announces its error to a screen reader', async () => {
    await renderZipForm();

    await submitZip('00000');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'ZIP code not found',
    );
  });
});
