import { type Scene, tapButton, WEDNESDAY_MORNING } from './scene';

const FOOD_IN_HOUSTON = {
  zip: '77081',
  path: '/nearby?categories=housing_food',
};

export const LIST_SCENES: Scene[] = [
  {
    name: 'list-opening-status',
    options: FOOD_IN_HOUSTON,
    time: WEDNESDAY_MORNING,
    getExpectedText: (t) => t('nearby.jumpToRemote'),
  },
  {
    name: 'list-listening',
    options: FOOD_IN_HOUSTON,
    interact: (page, t) => tapButton(page, t('resource.listenToList')),
    getExpectedText: (t) => t('speech.stop'),
  },
];
