import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { foldText } from '@/lib/search/text/foldText';

import { getListedDistance } from './listedResource';
import { ITEMS_PER_STEP, mapInSteps, sortInSteps } from './sortInSteps';
import type { ListedResource } from './types';

/** For so few ties, the setup of `sortInSteps` costs more than the sort. */
const MAX_DIRECT_SORT_COUNT = 16;

/** Stands for a null distance. It exceeds any distance on Earth. */
const NO_DISTANCE_MILES = 20_000;

/** A power of two above the size of any catalog. */
const INDEX_LIMIT = 2 ** 20;

function compareKeys(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Sorts by key, in place, each run of `items` whose `distances` are equal. */
function* sortTies<Item>(
  items: Item[],
  distances: readonly (number | null)[],
  getKey: (item: Item) => string,
): Steps<void> {
  const compareItems = (first: Item, second: Item): number =>
    compareKeys(getKey(first), getKey(second));
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= items.length; endIndex += 1) {
    if (endIndex % ITEMS_PER_STEP === 0) {
      yield;
    }
    if (distances[endIndex] === distances[startIndex]) {
      continue;
    }
    if (endIndex - startIndex > 1) {
      const ties = items.slice(startIndex, endIndex);
      const sortedTies =
        ties.length > MAX_DIRECT_SORT_COUNT
          ? yield* sortInSteps(ties, getKey)
          : ties.sort(compareItems);
      for (const item of sortedTies) {
        items[startIndex] = item;
        startIndex += 1;
      }
    }
    startIndex = endIndex;
  }
}

interface ListOptions<Item, Result> {
  getDistance: (item: Item) => number | null;
  /** Orders the items at the same distance. */
  getKey: (item: Item) => string;
  createResult: (
    item: Item,
    distanceMiles: number | null,
    sortIndex: number,
  ) => Result;
}

/** Returns a result for each of `items`, sorted by distance and then by key. Items with no distance come last. */
export function* listByDistance<Item, Result>(
  items: readonly Item[],
  { getDistance, getKey, createResult }: ListOptions<Item, Result>,
): Steps<Result[]> {
  const distances = yield* mapInSteps(items, getDistance);
  // One number holds the distance and the index, as a typed array sorts with no comparator calls.
  const codes = new Float64Array(items.length);
  distances.forEach((distanceMiles, index) => {
    codes[index] =
      Math.round((distanceMiles ?? NO_DISTANCE_MILES) * 10) * INDEX_LIMIT +
      index;
  });
  yield;
  codes.sort();
  yield;

  const getSourceIndex = (sortIndex: number): number =>
    (codes[sortIndex] ?? 0) & (INDEX_LIMIT - 1);
  const sortedDistances = yield* mapInSteps(
    items,
    (_, index) => distances[getSourceIndex(index)] ?? null,
  );
  const sortedItems = yield* mapInSteps(
    items,
    (item, index) => items[getSourceIndex(index)] ?? item,
  );

  yield* sortTies(sortedItems, sortedDistances, getKey);
  return yield* mapInSteps(sortedItems, (item, index) =>
    createResult(item, sortedDistances[index] ?? null, index),
  );
}

/** Lists `resources` by distance from `origin`, then by displayed name. */
export function listResourcesInOrder(
  resources: readonly Resource[],
  language: Language,
  origin: Origin | null = null,
): Steps<ListedResource[]> {
  return listByDistance(resources, {
    getDistance: (resource) => getListedDistance(resource, origin),
    getKey: (resource) => foldText(resolveText(resource.name, language).text),
    createResult: (resource, distanceMiles) => ({ resource, distanceMiles }),
  });
}
