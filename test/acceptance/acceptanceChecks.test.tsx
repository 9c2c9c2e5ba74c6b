import { screen } from '@testing-library/react-native';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { getServiceTypeText } from '@/lib/catalog/serviceTypes';
import { getTranslator } from '@/lib/i18n/i18n';
import { createFeed } from '@test/factories/resource';
import { CLINIC, LAW_OFFICE, PANTRY } from '@test/factories/sampleCatalog';
import { CLINIC_NOTE } from '@test/factories/savedItems';
import {
  BUNDLED_DATA,
  renderApp,
  renderFreshInstall,
  renderLocationSetup,
  restartApp,
} from '@test/renderApp';
import {
  getButton,
  getHeading,
  getLayoutDirection,
  getMap,
  getNothingSavedHeading,
  listCardDistances,
  listCards,
  listCardTitles,
  queryMap,
} from '@test/screenQueries';
import {
  closeSheet,
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  submitZip,
} from '@test/userActions';

it('1. Offline first launch', async () => {
  const t = getTranslator('es');
  const { crashLogDirectory, feedClient } = await renderFreshInstall({
    ...BUNDLED_DATA,
    isOffline: true,
  });

  await pressButton('Español');
  await pressButton(t('onboarding.skip'));
  await pressButton('Salud');

  const { label } = getServiceTypeText('primary_care', 'es');
  expect(screen.getByRole('checkbox', { name: 'Salud' })).toBeChecked();
  expect(
    listCards().map((card) => card.props.accessibilityLabel),
  ).toContainEqual(expect.stringContaining(label));
  expect(screen.queryByText(/No pudimos/)).toBeNull();
  expect(feedClient.requestCount).toBe(0);
  expect(crashLogDirectory.listFileNames()).toEqual([]);
});

it('2. Arabic layout', async () => {
  const adapters = await renderApp();

  await pressTab('Settings');
  await pressButton('Language');
  await pressRadio('العربية');
  await restartApp(adapters);
  await pressTab(getTranslator('ar')('tabs.home'));

  expect(adapters.appLifecycle.restartCount).toBe(1);
  expect(adapters.localization.layoutDirection).toBe('rtl');
  for (const { label } of Object.values(DEFAULT_CATEGORIES)) {
    expect(getLayoutDirection(getButton(new RegExp(`^${label.ar}, `)))).toBe(
      'rtl',
    );
  }
});

it('3. Permission denied', async () => {
  const { locationProvider } = await renderFreshInstall();
  locationProvider.promptAnswer = 'denied';
  await pressButton('English');

  await pressButton('Use my location');
  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();

  await closeSheet();
  await pressButton('Enter ZIP code');
  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
  expect(locationProvider.promptCount).toBe(1);
});

it('4. ZIP lookup', async () => {
  await renderLocationSetup(BUNDLED_DATA);

  await pressButton('Enter ZIP code');
  await submitZip('60601');
  const distances = listCardDistances();
  await pressRadio('Map');

  expect(distances.length).toBeGreaterThan(10);
  expect(distances).toEqual(
    distances.toSorted((first, second) => first - second),
  );
  expect(getMap().props.targetRegion).toMatchObject({
    lat: expect.closeTo(41.88, 1),
    lon: expect.closeTo(-87.63, 1),
  });
});

it('5. Invalid ZIP', async () => {
  const { feedClient, zipLookup } = await renderLocationSetup();
  const launchRequestCount = feedClient.requestCount;

  await pressButton('Enter ZIP code');
  await submitZip('6060');

  expect(screen.getByText('Enter a 5-digit ZIP code')).toBeOnTheScreen();
  expect(zipLookup.requestedZips).toEqual([]);
  expect(feedClient.requestCount).toBe(launchRequestCount);
});

it('6. Save with label', async () => {
  const adapters = await renderApp({ path: '/resource/clinic' });

  await pressCheckbox('Save');
  await pressButton('Add label');
  await enterText('Label', 'Family clinic');
  await pressButton('Save');
  await pressButton('Back');
  await pressTab('Saved');
  expect(listCardTitles()).toEqual(['Family clinic']);

  await restartApp(adapters);
  await pressTab('Saved');
  expect(listCardTitles()).toEqual(['Family clinic']);
});

it('7. Note lifecycle', async () => {
  const adapters = await renderApp({ path: '/resource/clinic' });

  await pressButton('Add note');
  await enterText('Note', 'Tuesday at 10');
  await pressButton('Save');
  expect(screen).toHavePathname('/resource/clinic');
  expect(screen.getByText('Tuesday at 10')).toBeOnTheScreen();

  await pressButton('My note');
  await enterText('Note', 'Friday at 9');
  await pressButton('Save');
  expect(screen.getByText('Friday at 9')).toBeOnTheScreen();
  expect(screen.queryByText('Tuesday at 10')).toBeNull();

  await pressButton('My note');
  await pressButton('Delete note');
  expect(screen).toHavePathname('/resource/clinic');
  expect(screen.queryByText('Friday at 9')).toBeNull();

  await restartApp(adapters, '/resource/clinic');
  expect(getButton('Add note')).toBeOnTheScreen();
});

it('8. Widen radius', async () => {
  await renderApp({
    path: '/nearby',
    resources: [LAW_OFFICE],
    settings: { radiusMiles: 10 },
  });
  expect(getHeading('No resources within 10 miles')).toBeOnTheScreen();

  await pressButton(/^Widen/);

  expect(getButton('Search distance, 25 miles')).toBeOnTheScreen();
  expect(getHeading('1 place within 25 miles')).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Bridge Law Office']);
});

it('9. Catalogue update', async () => {
  const { feedClient } = await renderApp({
    path: '/settings',
    savedItems: [{ resource: CLINIC }],
  });
  feedClient.response = createFeed({ version: 6, resources: [PANTRY] });
  expect(screen.getByText(/^Version 5/)).toBeOnTheScreen();

  await pressButton('Update resource list now');
  expect(screen.getByText(/^Version 6/)).toBeOnTheScreen();

  await pressTab('Saved');
  expect(screen.getByText('Lakeside Clinic')).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

it('10. Offline map', async () => {
  await renderApp({ path: '/nearby', isOffline: true });

  await pressRadio('Map');

  expect(
    screen.getByText('Map unavailable offline — showing list'),
  ).toBeOnTheScreen();
  expect(listCardTitles()).toContain('Lakeside Clinic');
  expect(queryMap()).toBeNull();
});

it('11. Emergency offline', async () => {
  const { externalApps } = await renderApp({ isOffline: true });

  await pressButton('Call 911');

  expect(externalApps.openedUrls).toEqual(['tel:911']);
});

it('12. Clear my data', async () => {
  await renderApp({
    path: '/saved',
    savedItems: [{ resource: CLINIC }, { resource: PANTRY }],
    notes: [CLINIC_NOTE],
  });
  expect(listCardTitles()).toHaveLength(2);
  await pressTab('Settings');
  expect(screen.getByRole('radio', { name: 'Chicago, IL' })).toBeOnTheScreen();

  await pressButton('Clear my data');
  await pressButton('Yes, clear everything');
  expect(screen.queryByRole('radio')).toBeNull();

  await pressTab('Saved');
  expect(getNothingSavedHeading()).toBeOnTheScreen();

  await pressTab('Nearby');
  await pressButton('Lakeside Clinic');
  expect(getButton('Add note')).toBeOnTheScreen();
});
