import { NO_FILTER } from '@/lib/catalog/queryTypes';

import { loadBundledGuides } from './bundledGuides';
import { findRelatedGuide } from './relatedGuide';

it.each([
  [['jobs'], [], 'work-rights'],
  [['housing_food'], [], 'food-and-benefits'],
  [['housing_food'], ['housing_assistance'], 'renting'],
  [['resettlement'], ['refugee_resettlement'], 'refugee-first-year'],
  [['education'], ['english_classes'], undefined],
  [['jobs', 'health'], [], undefined],
  [[], [], undefined],
])(
  'relates categories %j and service types %j to %s',
  (categoryIds, serviceTypeIds, expectedId) => {
    const filter = { ...NO_FILTER, categoryIds, serviceTypeIds };

    expect(findRelatedGuide(loadBundledGuides(), filter)?.id).toBe(expectedId);
  },
);
