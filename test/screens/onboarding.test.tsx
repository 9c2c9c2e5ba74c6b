import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { FIX_TIMEOUT_MS } from '@/stores/deviceLocation';
import {
  createAppAdapters,
  mountApp,
  renderApp,
  renderFreshInstall,
  renderLocationSetup,
  restartApp,
} from '@test/renderApp';
import {
  getButton,
  getHeading,
  getSelectedTab,
  getWriteFailureMessage,
  listCardDistances,
  queryButton,
} from '@test/screenQueries';
import {
  advanceTime,
  applyDeviceEvent,
  closeSheet,
  enterText,
  flushPromises,
  navigateBack,
  pressButton,
  pressTab,
  submitZip,
} from '@test/userActions';

describe('Language picker', () => {
  it.each([
    ['en', 'English'],
    ['es', 'Español'],
    ['ar', 'العربية'],
    ['fr', 'English'],
  ])(
    'on a phone in "%s" highlights %s',
    async (deviceLanguage, expectedName) => {
      await renderFreshInstall({ deviceLanguage });

      expect(screen.getByRole('button', { selected: true })).toHaveTextContent(
        expectedName,
      );
    },
  );

  it('shows 911 before the catalog is parsed', async () => {
    const adapters = createAppAdapters();
    jest.spyOn(adapters, 'loadBundledFeed');

    mountApp(adapters);
    await flushPromises();

    expect(getButton('Call 911')).toBeOnTheScreen();
    expect(adapters.appLifecycle.isSplashScreenHidden).toBe(true);
    expect(adapters.loadBundledFeed).not.toHaveBeenCalled();
  });

  it('continues at Location setup after the restart that Arabic needs', async () => {
    const adapters = await renderFreshInstall();

    await pressButton('العربية');
    await restartApp(adapters);

    expect(adapters.appLifecycle.restartCount).toBe(1);
    expect(getHeading(getTranslator('ar')('location.title'))).toBeOnTheScreen();
  });
});

describe.each([
  ['Language picker', renderFreshInstall, 'Español'],
  ['Location setup', renderLocationSetup, 'Use my location'],
])('%s', (_screenName, renderScreen, expectedButtonName) => {
  it('dials 911', async () => {
    const { externalApps } = await renderScreen();

    await pressButton('Call 911');

    expect(externalApps.openedUrls).toEqual(['tel:911']);
  });

  it.each(['/nearby', '/resource/clinic', '/unknown'])(
    'is not skipped by a link to %s',
    async (path) => {
      await renderScreen({ path });

      expect(getButton(expectedButtonName)).toBeOnTheScreen();
    },
  );
});

it('finishes onboarding on a full disk', async () => {
  const { keyValueStorage } = await renderFreshInstall();
  keyValueStorage.isDiskFull = true;

  await pressButton('English');
  await pressButton('Skip');

  expect(getSelectedTab()).toHaveAccessibleName('Home');
  expect(getWriteFailureMessage()).toBeOnTheScreen();
});

it('opens Home for a link to onboarding once it is done', async () => {
  await renderApp({ path: '/language' });

  expect(getSelectedTab()).toHaveAccessibleName('Home');
});

it('opens Home on the whole country after Skip', async () => {
  await renderLocationSetup();

  await pressButton('Skip');

  expect(getSelectedTab()).toHaveAccessibleName('Home');
  expect(getButton('United States')).toBeOnTheScreen();
});

describe('Use my location', () => {
  it('is explained before any permission prompt', async () => {
    const { locationProvider } = await renderLocationSetup();

    expect(screen.getByText(/^We use your location to/)).toBeOnTheScreen();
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

describe('Enter ZIP code', () => {
  async function renderZipForm() {
    await renderLocationSetup();
    await pressButton('Enter ZIP code');
  }

  it('opens Nearby at that ZIP', async () => {
    await renderZipForm();

    await submitZip('60601');

    expect(getSelectedTab()).toHaveAccessibleName('Nearby');
    expect(getButton('Chicago, IL')).toBeOnTheScreen();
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
