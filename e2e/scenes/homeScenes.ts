import { NOTES_FORMAT } from '@/lib/userData/userDataFormats';

import { CHICAGO_ZIP, type Scene, tapButton } from './scene';
import { updatePreviewSettings } from '../support/preview';

export const HOME_SCENES: Scene[] = [
  {
    name: 'home',
    options: { zip: CHICAGO_ZIP },
    getExpectedText: (t) => t('home.nearbyCount', { count: 10 }),
  },
  {
    name: 'home-listening',
    options: { zip: CHICAGO_ZIP },
    interact: (page, t) => tapButton(page, t('speech.listen')),
    getExpectedText: (t) => t('speech.volumeHint'),
  },
  {
    name: 'home-offline-rural',
    options: { zip: '69201', previewSettings: { isOffline: true } },
    getExpectedText: (t) => t('home.remoteOnly'),
  },
  {
    name: 'home-no-location-old-list',
    options: { settings: { lastSyncSuccess: '2026-01-01T00:00:00.000Z' } },
    getExpectedText: (t) => t('home.staleCatalog'),
  },
  {
    name: 'home-loading',
    options: { zip: CHICAGO_ZIP, previewSettings: { canLoadCatalog: false } },
    getExpectedText: (t) => t('emergency.bannerSubtitle'),
  },
  {
    name: 'home-location-sheet',
    options: { zip: CHICAGO_ZIP, inactiveLocations: [{ zip: '77002' }] },
    interact: (page, t) => tapButton(page, t('location.change')),
    getExpectedText: (t) => t('location.title'),
  },
  {
    name: 'home-launch-fix-failed',
    interact: async (page, t) => {
      await tapButton(page, t('location.change'));
      await tapButton(page, t('location.useDevice'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await updatePreviewSettings(page, { locationResult: 'services_off' });
      await page.reload();
    },
    getExpectedText: (t) => t('location.failures.services_off'),
  },
  {
    name: 'home-unreadable-data',
    options: { zip: CHICAGO_ZIP },
    interact: async (page) => {
      await page.evaluate(
        (key) => localStorage.setItem(key, '{'),
        NOTES_FORMAT.key,
      );
      await page.reload();
    },
    getExpectedText: (t) => t('home.unreadableData'),
  },
  {
    name: 'home-language-sheet',
    options: { zip: CHICAGO_ZIP },
    interact: (page, t) => tapButton(page, t('settings.language')),
    getExpectedText: () => 'Español',
  },
  {
    name: 'home-dialer-failed',
    options: { zip: CHICAGO_ZIP, previewSettings: { canOpenLinks: false } },
    interact: (page, t) => tapButton(page, t('emergency.call')),
    getExpectedText: (t) => t('linkFailure.phone.title'),
  },
  {
    name: 'emergency',
    options: { zip: CHICAGO_ZIP, path: '/emergency' },
    getExpectedText: (t) => t('sections.nationwide'),
  },
  {
    name: 'unknown-link',
    options: { path: '/no/such/page' },
    getExpectedText: (t) => t('notFound.title'),
  },
  {
    name: 'crash',
    options: { path: '/nearby', previewSettings: { map: 'crash' } },
    interact: (page, t) =>
      page.getByRole('radio', { name: t('nearby.map') }).click(),
    getExpectedText: (t) => t('crash.title'),
    expectedConsoleError: /Simulated render crash/,
  },
];
