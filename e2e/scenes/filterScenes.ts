import { openMap } from './nearbyScenes';
import { CHICAGO_ZIP, type Scene, tapButton, WEDNESDAY_MORNING } from './scene';

/** 11 PM in Chicago. */
const SUNDAY_NIGHT = new Date('2027-01-11T05:00:00Z');

const OPEN_IN_CHICAGO = {
  zip: CHICAGO_ZIP,
  path: '/nearby?categories=education&flags=isOpenToday',
};

const LEGAL_AID_PATH = '/nearby?categories=legal&services=civil_legal_aid';

/** Each is a scene of the list, and one of the map. */
const RESULT_SCENES: Scene[] = [
  {
    name: 'filters-open-today',
    options: OPEN_IN_CHICAGO,
    time: WEDNESDAY_MORNING,
    getExpectedText: (t) => t('nearby.showUnknown'),
  },
  {
    name: 'filters-empty-unknown',
    options: OPEN_IN_CHICAGO,
    time: SUNDAY_NIGHT,
    getExpectedText: (t) => t('nearby.emptyUnknown.hours'),
  },
  {
    name: 'filters-empty-closed',
    options: {
      zip: '74135',
      path: '/nearby?categories=youth&flags=isOpenToday',
    },
    time: SUNDAY_NIGHT,
    getExpectedText: (t) => t('nearby.clearOpenToday'),
  },
  {
    name: 'filters-empty-language',
    options: {
      zip: CHICAGO_ZIP,
      path: '/nearby?categories=community&services=community_center&speaks=so',
    },
    getExpectedText: (t) => t('nearby.clearLanguage'),
  },
  {
    name: 'filters-empty-service-type',
    options: { zip: CHICAGO_ZIP, path: `${LEGAL_AID_PATH}&speaks=es` },
    getExpectedText: (t) => t('nearby.clearServiceTypes'),
  },
  {
    name: 'filters-empty-combination',
    options: { zip: CHICAGO_ZIP, path: `${LEGAL_AID_PATH}&flags=isOpenToday` },
    time: SUNDAY_NIGHT,
    getExpectedText: (t) => t('nearby.emptyCombination'),
  },
];

export const FILTER_SCENES: Scene[] = [
  {
    name: 'filters-sheet',
    options: OPEN_IN_CHICAGO,
    time: WEDNESDAY_MORNING,
    interact: async (page, t) => {
      await page.getByText(t('nearby.showUnknown')).waitFor();
      await tapButton(page, t('nearby.filters'));
    },
    getExpectedText: (t) => t('nearby.lowCost'),
  },
  {
    name: 'filters-language-sheet',
    options: { zip: CHICAGO_ZIP, path: '/nearby' },
    interact: async (page, t) => {
      await tapButton(page, t('nearby.filters'));
      await tapButton(page, t('nearby.languageFilter'));
      await page
        .getByRole('radio', { name: t('nearby.anyLanguage') })
        .waitFor();
    },
    getExpectedText: (t) => t('nearby.anyLanguage'),
  },
  {
    name: 'filters-language',
    options: { zip: CHICAGO_ZIP, path: '/nearby?speaks=ar' },
    getExpectedText: (t) => t('nearby.jumpToRemote'),
  },
  {
    name: 'filters-language-unknown',
    options: { zip: '48126', path: '/nearby?categories=health&speaks=ar' },
    getExpectedText: (t) => t('sections.languageUnknown'),
  },
  {
    name: 'filters-unknown-included',
    options: {
      zip: CHICAGO_ZIP,
      path: '/nearby?flags=isLowCost,includesUnknown',
    },
    getExpectedText: (t) => t('nearby.hideUnknown'),
  },
  ...RESULT_SCENES.flatMap((scene) => [
    scene,
    { ...scene, name: `${scene.name}-map`, interact: openMap },
  ]),
];
