import { type Scene, tapButton } from './scene';
import type { PreviewSettings } from '../../dev/preview/previewSettings';

const AT_LOCATION_SETUP = {
  isOnboarded: false,
  settings: { hasChosenLanguage: true },
};

function createLocateScene(
  locationResult: PreviewSettings['locationResult'],
  getExpectedText: Scene['getExpectedText'],
): Scene {
  return {
    name: `onboarding-location-${locationResult}`,
    options: { ...AT_LOCATION_SETUP, previewSettings: { locationResult } },
    interact: (page, t) => tapButton(page, t('location.useDevice')),
    getExpectedText,
  };
}

function createLanguageSearchScene(
  name: string,
  query: string,
  getExpectedText: Scene['getExpectedText'],
): Scene {
  return {
    name: `onboarding-language-${name}`,
    options: { isOnboarded: false },
    interact: async (page, t) => {
      await tapButton(page, t('languages.more'));
      await page.getByRole('searchbox').fill(query);
    },
    getExpectedText,
  };
}

export const ONBOARDING_SCENES: Scene[] = [
  {
    name: 'onboarding-language',
    options: { isOnboarded: false },
    getExpectedText: (t) => t('onboarding.assurance'),
  },
  {
    name: 'onboarding-more-languages',
    options: { isOnboarded: false },
    interact: (page, t) => tapButton(page, t('languages.more')),
    getExpectedText: (t) => t('languages.appLanguages'),
  },
  createLanguageSearchScene('found', 'pa', () => 'پښتو'),
  createLanguageSearchScene('not-found', 'xyz', (t) => t('languages.noMatch')),
  {
    name: 'onboarding-other-language',
    options: { isOnboarded: false, path: '/other-language?code=ps' },
    getExpectedText: () => 'I speak Pashto.',
  },
  {
    name: 'onboarding-location',
    options: AT_LOCATION_SETUP,
    getExpectedText: (t) => t('location.title'),
  },
  createLocateScene('denied', (t) => t('location.failures.permission_denied')),
  createLocateScene('services_off', (t) => t('location.failures.services_off')),
  createLocateScene('no_response', (t) => t('location.locating')),
  {
    name: 'onboarding-zip-found',
    options: AT_LOCATION_SETUP,
    interact: async (page, t) => {
      await tapButton(page, t('location.enterZip'));
      await page.getByRole('textbox').fill('48126');
    },
    getExpectedText: () => 'Dearborn, MI',
  },
  {
    name: 'onboarding-zip-invalid',
    options: AT_LOCATION_SETUP,
    interact: async (page, t) => {
      await tapButton(page, t('location.enterZip'));
      await page.getByRole('textbox').fill('6060');
      await tapButton(page, t('common.continue'));
    },
    getExpectedText: (t) => t('form.errors.zip_format'),
  },
];
