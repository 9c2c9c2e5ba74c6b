import { CHICAGO_ZIP, type Scene, tapButton, WEDNESDAY_MORNING } from './scene';

const RESOURCE_ID = 'il-chicago-nijc';
const AT_RESOURCE = { zip: CHICAGO_ZIP, path: `/resource/${RESOURCE_ID}` };
const AT_PANTRY = {
  zip: CHICAGO_ZIP,
  path: '/resource/il-chicago-care-for-real',
};
const AT_SHOW_CARD = { path: `/show-card?id=${RESOURCE_ID}` };

export const RESOURCE_SCENES: Scene[] = [
  {
    name: 'resource',
    options: AT_RESOURCE,
    getExpectedText: (t) => t('resource.directions'),
  },
  {
    name: 'resource-saved-with-note',
    options: {
      ...AT_RESOURCE,
      savedResources: [{ resourceId: RESOURCE_ID }],
      notes: [
        {
          resourceId: RESOURCE_ID,
          text: 'Tuesday at 10. Bring the court letter.',
        },
      ],
    },
    getExpectedText: (t) => t('saved.addLabel'),
  },
  {
    name: 'resource-open',
    options: AT_PANTRY,
    time: WEDNESDAY_MORNING,
    getExpectedText: (t) => t('resource.hoursToday'),
  },
  {
    name: 'resource-week-scrolled',
    options: { ...AT_PANTRY, settings: { travelMode: 'transit' } },
    time: WEDNESDAY_MORNING,
    interact: async (page, t) => {
      await tapButton(page, t('resource.hoursToday'));
      await page
        .getByRole('button', { name: t('resource.hoursToday') })
        .evaluate((row) => row.scrollIntoView());
    },
    getExpectedText: (t) => t('directions.travelMode'),
  },
  {
    name: 'resource-other-time-zone',
    options: { path: '/resource/ca-los-angeles-all-peoples-pantry' },
    time: WEDNESDAY_MORNING,
    getExpectedText: (t) => t('resource.hoursToday'),
  },
  {
    name: 'resource-travel-mode-sheet',
    options: AT_RESOURCE,
    interact: (page, t) => tapButton(page, t('resource.directions')),
    getExpectedText: (t) => t('directions.title'),
  },
  {
    name: 'resource-text-line',
    options: { path: '/resource/us-crisis-text-line' },
    getExpectedText: (t) => t('resource.sendText'),
  },
  {
    name: 'resource-hotline',
    options: { path: '/resource/us-domestic-violence' },
    getExpectedText: (t) => t('resource.serviceArea'),
  },
  {
    name: 'resource-missing-fields',
    options: { path: '/resource/us-upwardly-global' },
    getExpectedText: (t) => t('resource.serviceArea'),
  },
  {
    name: 'resource-long-name',
    options: {
      zip: '33030',
      path: '/resource/fl-homestead-chi-clinica-campesina',
    },
    getExpectedText: (t) => t('resource.directions'),
  },
  {
    name: 'resource-no-longer-listed',
    options: {
      path: '/resource/closed-pantry',
      savedResources: [
        { resourceId: 'closed-pantry', resourceName: { en: 'Sample Pantry' } },
      ],
    },
    getExpectedText: (t) => t('resource.unlisted'),
  },
  {
    name: 'resource-share-sheet',
    options: AT_RESOURCE,
    interact: (page, t) => tapButton(page, t('share.title')),
    getExpectedText: (t) => t('share.qrHint'),
  },
  {
    name: 'resource-report-sheet',
    options: AT_RESOURCE,
    interact: (page, t) => tapButton(page, t('report.title')),
    getExpectedText: (t) => t('report.privacy'),
  },
  {
    name: 'resource-directions-failed',
    options: {
      ...AT_RESOURCE,
      settings: { travelMode: 'transit' },
      previewSettings: { canOpenLinks: false },
    },
    interact: (page, t) => tapButton(page, t('resource.directions')),
    getExpectedText: (t) => t('linkFailure.directions.title'),
  },
  {
    name: 'show-card',
    options: { ...AT_SHOW_CARD, settings: { spokenLanguageCode: 'ar' } },
    getExpectedText: () => 'I am trying to get to',
  },
  {
    name: 'show-card-no-resource',
    options: { path: '/show-card' },
    getExpectedText: (t) => t('showCard.speak'),
  },
  {
    name: 'show-card-language-sheet',
    options: AT_SHOW_CARD,
    interact: async (page, t) => {
      await tapButton(page, t('showCard.spokenLanguage'));
      await page.getByRole('radiogroup').waitFor();
    },
    getExpectedText: (t) => t('showCard.spokenLanguage'),
  },
];
