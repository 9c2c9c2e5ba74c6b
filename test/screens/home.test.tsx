import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { getTranslator } from '@/lib/i18n/i18n';
import { createFeed } from '@test/factories/resource';
import { createSeededAdapters, launchApp, renderApp } from '@test/renderApp';
import { getButton, listCardTitles, queryButton } from '@test/screenQueries';
import {
  applyDeviceEvent,
  pressButton,
  pressRadio,
  pressTab,
} from '@test/userActions';

describe('category tiles', () => {
  it('count the local resources within the radius', async () => {
    await renderApp();

    expect(getButton('Housing and food, 2 nearby')).toBeOnTheScreen();
    expect(getButton('Lawyers and rights, 1 nearby')).toBeOnTheScreen();
    expect(getButton('Jobs, 0 nearby')).toBeOnTheScreen();
  });

  it('count the whole catalog with no location', async () => {
    await renderApp({ zip: null });

    expect(getButton('Lawyers and rights, 2 places')).toBeOnTheScreen();
  });

  it('follow the radius selected on Nearby', async () => {
    await renderApp({ path: '/nearby' });

    await pressButton('Search distance, 25 miles');
    await pressRadio('100 miles');
    await pressTab('Home');

    expect(getButton('Lawyers and rights, 2 nearby')).toBeOnTheScreen();
  });

  it('open Nearby with their category as the only filter', async () => {
    await renderApp({ path: '/nearby?categories=health&speaks=ar' });
    await pressTab('Home');

    await pressButton('Housing and food');

    expect(listCardTitles()).toEqual(['Corner Pantry', 'Tenant Office']);
  });

  it('lead to help by phone or online where none is local', async () => {
    await renderApp();

    await pressButton('Emergency help, Phone or online');

    expect(listCardTitles()).toEqual(['Sample Hotline', 'Safe Harbor']);
  });

  it('take their label from the feed and tolerate an unknown icon', async () => {
    const categories = [
      {
        ...DEFAULT_CATEGORIES.health,
        label: { en: 'Clinics' },
        icon: 'unknown-glyph',
      },
    ];

    await renderApp({ loadBundledFeed: () => createFeed({ categories }) });

    expect(getButton('Clinics')).toBeOnTheScreen();
    expect(getButton('Jobs')).toBeOnTheScreen();
  });
});

describe('at 320 points wide with 200% text', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() =>
    Dimensions.set({
      window: { width: 320, height: 568, scale: 2, fontScale: 2 },
    }),
  );

  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('shows 911 and every Spanish category label with no line limit', async () => {
    await renderApp({ language: 'es' });

    expect(getButton(getTranslator('es')('emergency.call'))).toBeOnTheScreen();
    for (const { label } of Object.values(DEFAULT_CATEGORIES)) {
      expect(screen.getByText(label.es)).not.toHaveProp('numberOfLines');
    }
  });
});

it('shows the offline badge when the connection drops', async () => {
  const { networkMonitor } = await renderApp();
  expect(screen.queryByText(/^Offline/)).toBeNull();

  await applyDeviceEvent(() => networkMonitor.setOffline(true));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

it('says that a stored value was unreadable', async () => {
  const adapters = await createSeededAdapters();
  adapters.keyValueStorage.items.set('notes', '{"formatVersion":1,"da');

  await launchApp(adapters);

  expect(
    screen.getByText(/^We could not open some of what you saved/),
  ).toBeOnTheScreen();
});

describe('the offer to update an old list', () => {
  // This recent attempt keeps an automatic update from running.
  const lastSyncAttempt = '2026-12-10T00:00:00Z';
  const STALE_CATALOG_OPTIONS = {
    loadBundledFeed: () => createFeed({ publishedAt: '2026-09-01T00:00:00Z' }),
    settings: { lastSyncAttempt, lastSyncSuccess: '2026-11-09T12:00:00Z' },
  };

  it('disappears once its update succeeds', async () => {
    const { feedClient } = await renderApp(STALE_CATALOG_OPTIONS);
    feedClient.response = createFeed({ version: 6 });

    await pressButton('Update now');

    expect(screen.getByText('The list was updated.')).toBeOnTheScreen();
    expect(queryButton('Update now')).toBeNull();
  });

  it.each([
    ['while offline', { isOffline: true }],
    ['with no feed', { appConfig: { feedUrl: null } }],
    [
      '29 days after a check',
      {
        settings: { lastSyncAttempt, lastSyncSuccess: '2026-11-11T12:00:00Z' },
      },
    ],
  ])('is absent %s', async (_description, options) => {
    await renderApp({ ...STALE_CATALOG_OPTIONS, ...options });

    expect(getButton(/, 1 nearby$/)).toBeOnTheScreen();
    expect(queryButton('Update now')).toBeNull();
  });
});
