import { CHICAGO_ZIP, type Scene, tapButton } from './scene';
import { expect } from '../support/fixtures';

const LEGAL_IN_CHICAGO = { zip: CHICAGO_ZIP, path: '/nearby?categories=legal' };
const EMERGENCY_IN_CHICAGO = {
  zip: CHICAGO_ZIP,
  path: '/nearby?categories=emergency',
};
const LEGAL_IN_VALENTINE = { ...LEGAL_IN_CHICAGO, zip: '69201' };

export const openMap: NonNullable<Scene['interact']> = (page, t) =>
  page.getByRole('radio', { name: t('nearby.map') }).click();

export const NEARBY_SCENES: Scene[] = [
  {
    name: 'nearby-list',
    options: LEGAL_IN_CHICAGO,
    getExpectedText: (t) => t('nearby.jumpToRemote'),
  },
  {
    name: 'nearby-list-no-location',
    options: { path: '/nearby' },
    getExpectedText: (t) => t('nearby.jumpToRemote'),
  },
  {
    name: 'nearby-list-remote-sections',
    options: LEGAL_IN_CHICAGO,
    interact: (page, t) => tapButton(page, t('nearby.jumpToRemote')),
    getExpectedText: (t) => t('sections.statewide'),
  },
  {
    name: 'nearby-list-show-more',
    options: { zip: CHICAGO_ZIP, path: '/nearby' },
    interact: async (page, t) => {
      await tapButton(page, t('nearby.jumpToRemote'));
      await page
        .getByRole('button', { name: t('sections.showMore') })
        .first()
        .evaluate((button) => button.scrollIntoView({ block: 'center' }));
    },
    getExpectedText: (t) => t('sections.showMore'),
  },
  {
    name: 'nearby-emergency',
    options: EMERGENCY_IN_CHICAGO,
    getExpectedText: (t) => t('sections.nationwide'),
  },
  {
    name: 'nearby-emergency-map',
    options: EMERGENCY_IN_CHICAGO,
    interact: openMap,
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-loading',
    options: {
      ...LEGAL_IN_CHICAGO,
      previewSettings: { canLoadCatalog: false },
    },
    getExpectedText: (t) => t('common.loading'),
  },
  {
    name: 'nearby-empty-radius',
    options: LEGAL_IN_VALENTINE,
    getExpectedText: (t) => t('nearby.emptyMessage'),
  },
  {
    name: 'nearby-radius-sheet',
    options: LEGAL_IN_CHICAGO,
    interact: (page, t) => tapButton(page, t('radius.title')),
    getExpectedText: (t) => t('radius.title'),
  },
  {
    name: 'nearby-map',
    options: { zip: CHICAGO_ZIP, path: '/nearby' },
    interact: openMap,
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-map-changed-filter',
    options: LEGAL_IN_CHICAGO,
    interact: async (page, t) => {
      await openMap(page, t);
      await page.getByRole('checkbox').first().click();
      await page.getByRole('checkbox').nth(2).click();
    },
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-map-approximate-pin',
    options: { zip: '78550', path: '/nearby?categories=jobs' },
    interact: openMap,
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-map-nothing-in-view',
    options: LEGAL_IN_CHICAGO,
    interact: async (page, t) => {
      await openMap(page, t);
      // Drags east, to Lake Michigan.
      await page.locator('.map').hover({ position: { x: 4, y: 4 } });
      await page.mouse.down();
      await page.mouse.move(-800, 300);
      await page.mouse.up();
    },
    getExpectedText: (t) => t('nearby.emptyView'),
  },
  {
    name: 'nearby-map-country',
    options: { path: '/nearby' },
    interact: openMap,
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-map-pin-sheet',
    options: { ...LEGAL_IN_CHICAGO, zip: '02114' },
    interact: async (page, t) => {
      await openMap(page, t);
      // Each tap zooms in, until the pin holds only one point.
      await expect(async () => {
        await page
          .locator('.map')
          .getByRole('button', { name: /^([3-9]|\d\d) / })
          .first()
          .click({ timeout: 1000 });
        await page.getByRole('dialog').waitFor({ timeout: 3000 });
      }).toPass();
    },
    getExpectedText: (t) => t('nearby.resourceCount', { count: 3 }),
  },
  {
    name: 'nearby-map-empty',
    options: LEGAL_IN_VALENTINE,
    interact: openMap,
    getExpectedText: (t) => t('nearby.recenter'),
  },
  {
    name: 'nearby-map-offline',
    options: { ...LEGAL_IN_CHICAGO, previewSettings: { isOffline: true } },
    interact: openMap,
    getExpectedText: (t) => t('nearby.mapOffline'),
  },
  {
    name: 'nearby-map-unavailable',
    options: { ...LEGAL_IN_CHICAGO, previewSettings: { map: 'unavailable' } },
    interact: openMap,
    getExpectedText: (t) => t('nearby.mapUnavailable'),
  },
];
