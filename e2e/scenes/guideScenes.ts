import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { CHICAGO_ZIP, type Scene, tapButton } from './scene';

const AT_GUIDE = { zip: CHICAGO_ZIP, path: '/guide/ice-at-door' };

async function scrollToHelp(page: Page, t: TFunction): Promise<void> {
  await page
    .getByRole('heading', { name: t('guides.whoCanHelp') })
    .evaluate((heading) => heading.scrollIntoView());
}

export const GUIDE_SCENES: Scene[] = [
  {
    name: 'guides',
    options: { path: '/guides' },
    getExpectedText: (t) => t('guides.groups.urgent'),
  },
  {
    name: 'guides-listening',
    options: { path: '/guides', previewSettings: { voice: 'available' } },
    interact: (page, t) => tapButton(page, t('speech.listen')),
    getExpectedText: (t) => t('speech.volumeHint'),
  },
  {
    name: 'guides-loading',
    options: { path: '/guides', previewSettings: { canLoadCatalog: false } },
    getExpectedText: (t) => t('common.loading'),
  },
  {
    name: 'guide',
    options: AT_GUIDE,
    getExpectedText: (t) => t('guides.whoCanHelp'),
  },
  {
    name: 'guide-abuse',
    options: { path: '/guide/abuse' },
    getExpectedText: (t) => t('guides.whoCanHelp'),
  },
  {
    name: 'guide-step-links',
    options: { path: '/guide/immigration-court' },
    interact: (page, t) =>
      page.getByText(t('links.actions.website')).scrollIntoViewIfNeeded(),
    getExpectedText: (t) => t('links.actions.website'),
  },
  {
    name: 'guide-listening',
    options: { path: '/guide/moving', previewSettings: { voice: 'available' } },
    interact: (page, t) => tapButton(page, t('speech.listen')),
    getExpectedText: (t) => t('speech.volumeHint'),
  },
  {
    name: 'guide-help',
    options: AT_GUIDE,
    interact: scrollToHelp,
    getExpectedText: (t) => t('guides.whoCanHelp'),
  },
  {
    name: 'guide-help-small-town',
    options: { zip: '69201', path: '/guide/school-enrollment' },
    interact: scrollToHelp,
    getExpectedText: (t) => t('nearby.emptyMessage'),
  },
  {
    name: 'guide-help-no-location',
    options: { path: '/guide/detained' },
    interact: scrollToHelp,
    getExpectedText: (t) => t('guides.findNearby'),
  },
  {
    name: 'guide-share-sheet',
    options: AT_GUIDE,
    interact: (page, t) => tapButton(page, t('guides.share')),
    getExpectedText: (t) => t('guides.shareLanguage'),
  },
  {
    name: 'guide-sources-sheet',
    options: AT_GUIDE,
    interact: (page, t) => tapButton(page, t('guides.sources')),
    getExpectedText: () => 'US Constitution',
  },
  {
    name: 'guide-missing',
    options: { path: '/guide/unknown' },
    getExpectedText: (t) => t('guides.missing'),
  },
  {
    name: 'guide-rights-card',
    options: { path: '/rights-card', previewSettings: { voice: 'available' } },
    getExpectedText: (t) => t('rightsCard.phoneAdvice'),
  },
];
