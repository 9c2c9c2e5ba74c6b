import { type Scene, tapButton, WEDNESDAY_MORNING } from './scene';

const FOOD_IN_CHICAGO = {
  zip: '60660',
  path: '/nearby?categories=housing_food',
};

export const LIST_SCENES: Scene[] = [
  {
    name: 'list-opening-status',
    options: FOOD_IN_CHICAGO,
    time: WEDNESDAY_MORNING,
    getExpectedText: (t) => t('nearby.jumpToRemote'),
  },
  {
    name: 'list-listening',
    options: FOOD_IN_CHICAGO,
    interact: (page, t) => tapButton(page, t('resource.listenToList')),
    getExpectedText: (t) => t('speech.stop'),
  },
];
