import { CHICAGO_ZIP, type Scene, tapButton } from './scene';

const AT_SETTINGS = { zip: CHICAGO_ZIP, path: '/settings' };

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    options: AT_SETTINGS,
    getExpectedText: (t) => t('catalog.version', { version: 5 }),
  },
  {
    name: 'settings-no-feed',
    options: {
      path: '/settings',
      previewSettings: { isFeedConfigured: false },
    },
    getExpectedText: (t) => t('catalog.version', { version: 5 }),
  },
  {
    name: 'settings-no-voice',
    options: { ...AT_SETTINGS, previewSettings: { voice: 'missing' } },
    getExpectedText: (t) => t('speech.noVoice', { language: '' }).slice(-20),
  },
  {
    name: 'settings-updating',
    options: AT_SETTINGS,
    interact: async (page, t) => {
      // The request never gets an answer.
      await page.route(/feed/, () => undefined);
      await tapButton(page, t('catalog.update'));
    },
    getExpectedText: (t) => t('catalog.phases.downloading'),
  },
  {
    name: 'settings-updated',
    options: { ...AT_SETTINGS, previewSettings: { feedVersion: 6 } },
    interact: (page, t) => tapButton(page, t('catalog.update')),
    getExpectedText: (t) => t('catalog.results.updated'),
  },
  {
    name: 'settings-appearance-sheet',
    options: AT_SETTINGS,
    interact: (page, t) => tapButton(page, t('settings.appearance')),
    getExpectedText: (t) => t('settings.appearances.light'),
  },
  {
    name: 'settings-add-location-sheet',
    options: AT_SETTINGS,
    interact: (page, t) => tapButton(page, t('location.add')),
    getExpectedText: (t) => t('location.zipHint'),
  },
  {
    name: 'settings-name-location-sheet',
    options: AT_SETTINGS,
    interact: async (page, t) => {
      await tapButton(page, t('location.add'));
      await page.getByRole('textbox').fill('77002');
      await tapButton(page, t('common.continue'));
    },
    getExpectedText: (t) => t('note.privacy'),
  },
  {
    name: 'settings-permission-denied',
    options: { ...AT_SETTINGS, previewSettings: { locationResult: 'denied' } },
    interact: async (page, t) => {
      await tapButton(page, t('location.add'));
      await tapButton(page, t('location.useDevice'));
      await page.getByText(t('location.failures.permission_denied')).waitFor();
      await tapButton(page, t('common.close'));
    },
    getExpectedText: (t) => t('location.openSystemSettings'),
  },
  {
    name: 'settings-edit-location-sheet',
    options: AT_SETTINGS,
    interact: (page, t) => tapButton(page, t('location.edit')),
    getExpectedText: (t) => t('location.delete'),
  },
  {
    name: 'settings-clear-dialog',
    options: AT_SETTINGS,
    interact: (page, t) => tapButton(page, t('settings.clearData')),
    getExpectedText: (t) => t('settings.clearTitle'),
  },
  {
    name: 'about',
    options: { path: '/about' },
    getExpectedText: (t) => t('about.mission'),
  },
  {
    name: 'crash-log-empty',
    options: { path: '/crash-log' },
    getExpectedText: (t) => t('crashLog.empty'),
  },
  {
    name: 'crash-log-after-failed-update',
    options: { ...AT_SETTINGS, previewSettings: { isOffline: true } },
    interact: async (page, t) => {
      await tapButton(page, t('catalog.update'));
      await page.getByText(t('catalog.results.failed')).waitFor();
      await tapButton(page, t('about.title'));
      await tapButton(page, t('crashLog.title'));
    },
    getExpectedText: () => 'catalog_sync_failed',
  },
];
