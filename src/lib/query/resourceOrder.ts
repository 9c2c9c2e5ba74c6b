import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { foldText } from '@/lib/search/text/foldText';

import { createListedResource } from './listedResource';
import { ITEMS_PER_STEP, mapInSteps, sortInSteps } from './sortInSteps';
import type { ListedResource } from './types';

/** For so few ties, the setup of `sortInSteps` costs more than the sort. */
const MAX_DIRECT_SORT_COUNT = 16;

function compareKeys(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/**
 * Sorts `items` by distance, then by `getKey`; items with no distance come
 * last. Grouping by distance means that only ties need a key.
 */
export function* sortByDistance<Item extends ListedResource>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Steps<Item[]> {
  const itemsByDistance = new Map<number, Item[]>();
  yield* mapInSteps(items, (item) => {
    const distanceMiles = item.distanceMiles ?? Infinity;
    const ties = itemsByDistance.get(distanceMiles);
    if (ties === undefined) {
      itemsByDistance.set(distanceMiles, [item]);
    } else {
      ties.push(item);
    }
  });

  const distances = new Float64Array(Array.from(itemsByDistance.keys())).sort();
  yield;

  const sortedItems: Item[] = [];
  let nextYieldCount = ITEMS_PER_STEP;
  for (const distanceMiles of distances) {
    let ties = itemsByDistance.get(distanceMiles) ?? [];
    if (ties.length > MAX_DIRECT_SORT_COUNT) {
      ties = yield* sortInSteps(ties, getKey);
    } else if (ties.length > 1) {
      ties.sort((first, second) => compareKeys(getKey(first), getKey(second)));
    }
    for (const item of ties) {
      sortedItems.push(item);
    }
    if (sortedItems.length >= nextYieldCount) {
      nextYieldCount = sortedItems.length + ITEMS_PER_STEP;
      yield;
    }
  }
  return sortedItems;
}

/** Lists `resources` by distance from `origin`, then by displayed name. */
export function listResourcesInOrder(
  resources: readonly Resource[],
  language: Language,
  origin: Origin | null = null,
): Steps<ListedResource[]> {
  return sortByDistance(
    resources.map((resource) => createListedResource(resource, origin)),
    ({ resource }) => foldText(resolveText(resource.name, language).text),
  );
}
