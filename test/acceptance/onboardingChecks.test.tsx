import { screen } from '@testing-library/react-native';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { getServiceTypeText } from '@/lib/catalog/serviceTypes';
import { getTranslator } from '@/lib/i18n/i18n';
import {
  BUNDLED_DATA,
  renderApp,
  renderFreshInstall,
  renderLocationSetup,
  restartApp,
} from '@test/renderApp';
import {
  getButton,
  getLayoutDirection,
  getMap,
  listCardDistances,
  listCards,
} from '@test/screenQueries';
import {
  closeSheet,
  pressButton,
  pressRadio,
  pressTab,
  submitZip,
} from '@test/userActions';

describe('1. Offline first launch', () => {
  async function openHealthcareInSpanish() {
    const adapters = await renderFreshInstall({
      ...BUNDLED_DATA,
      isOffline: true,
    });
    await pressButton('Español');
    await pressButton(getTranslator('es')('onboarding.skip'));
    await pressButton('Salud');
    return adapters;
  }

  it('lists bundled resources with Spanish labels', async () => {
    await openHealthcareInSpanish();

    const { label } = getServiceTypeText('primary_care', 'es');
    expect(screen.getByRole('checkbox', { name: 'Salud' })).toBeChecked();
    expect(
      listCards().map((card) => card.props.accessibilityLabel),
    ).toContainEqual(expect.stringContaining(label));
  });

  it('has no error', async () => {
    const { crashLogDirectory, feedClient } = await openHealthcareInSpanish();

    expect(screen.queryByText(/No pudimos/)).toBeNull();
    expect(feedClient.requestCount).toBe(0);
    expect(crashLogDirectory.listFileNames()).toEqual([]);
  });
});

describe('2. Arabic layout', () => {
  async function switchToArabic() {
    const adapters = await renderApp();
    await pressTab('Settings');
    await pressButton('Language');
    await pressRadio('العربية');
    return adapters;
  }

  it('restarts the app with the right-to-left flag', async () => {
    const { appLifecycle, localization } = await switchToArabic();

    expect(appLifecycle.restartCount).toBe(1);
    expect(localization.layoutDirection).toBe('rtl');
  });

  it('shows mirrored category tiles with Arabic labels', async () => {
    await restartApp(await switchToArabic());

    await pressTab(getTranslator('ar')('tabs.home'));

    for (const { label } of Object.values(DEFAULT_CATEGORIES)) {
      expect(getLayoutDirection(getButton(new RegExp(`^${label.ar}, `)))).toBe(
        'rtl',
      );
    }
  });
});

describe('3. Permission denied', () => {
  async function denyPermission() {
    const { locationProvider } = await renderFreshInstall();
    locationProvider.promptAnswer = 'denied';
    await pressButton('English');
    await pressButton('Use my location');
    return locationProvider;
  }

  it('shows ZIP entry', async () => {
    await denyPermission();

    expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
  });

  it('shows no second prompt', async () => {
    const locationProvider = await denyPermission();

    await closeSheet();
    await pressButton('Enter ZIP code');

    expect(locationProvider.promptCount).toBe(1);
  });
});

describe('4. ZIP lookup', () => {
  async function enterChicagoZip() {
    await renderLocationSetup(BUNDLED_DATA);
    await pressButton('Enter ZIP code');
    await submitZip('60601');
  }

  it('sorts the results by distance', async () => {
    await enterChicagoZip();

    const distances = listCardDistances();
    expect(distances.length).toBeGreaterThan(10);
    expect(distances).toEqual(
      distances.toSorted((first, second) => first - second),
    );
  });

  it('centers the map near Chicago', async () => {
    await enterChicagoZip();

    await pressRadio('Map');

    expect(getMap().props.targetRegion).toMatchObject({
      lat: expect.closeTo(41.88, 1),
      lon: expect.closeTo(-87.63, 1),
    });
  });
});

describe('5. Invalid ZIP', () => {
  it('asks for five digits and sends no request', async () => {
    const { feedClient, zipLookup } = await renderLocationSetup();
    const launchRequestCount = feedClient.requestCount;

    await pressButton('Enter ZIP code');
    await submitZip('6060');

    expect(screen.getByText('Enter a 5-digit ZIP code')).toBeOnTheScreen();
    expect(zipLookup.requestedZips).toEqual([]);
    expect(feedClient.requestCount).toBe(launchRequestCount);
  });
});
