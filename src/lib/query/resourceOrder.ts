import { runSteps, type Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { foldText } from '@/lib/search/text/foldText';

import { createListedResource } from './listedResource';
import { mapInSteps, sortInSteps } from './sortInSteps';
import type { ListedResource, QueryContext } from './types';

/** Returns the displayed name without case, accents or punctuation. */
export function getNameKey(resource: Resource, language: Language): string {
  return foldText(resolveText(resource.name, language).text);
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
  const sortedItems: Item[] = [];
  for (const distanceMiles of distances) {
    const ties = itemsByDistance.get(distanceMiles) ?? [];
    const sortedTies =
      ties.length > 1 ? yield* sortInSteps(ties, getKey) : ties;
    for (const item of sortedTies) {
      sortedItems.push(item);
    }
  }
  return sortedItems;
}

/** Lists `resources` by distance, then by displayed name. */
export function listResourcesInOrder(
  resources: readonly Resource[],
  { origin, language }: QueryContext,
): ListedResource[] {
  return runSteps(
    sortByDistance(
      resources.map((resource) => createListedResource(resource, origin)),
      ({ resource }) => getNameKey(resource, language),
    ),
  );
}
