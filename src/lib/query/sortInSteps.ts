import type { Steps } from '@/lib/async/steps';

export const ITEMS_PER_STEP = 1000;

interface KeyedItem<Item> {
  item: Item;
  key: string;
}

/** Like `items.map(transform)`, but yields after each ITEMS_PER_STEP items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results = new Array<Result>(items.length);
  let index = 0;
  for (const item of items) {
    results[index] = transform(item, index);
    index += 1;
    if (index % ITEMS_PER_STEP === 0) {
      yield;
    }
  }
  return results;
}

function mergeSorted<Item>(
  left: KeyedItem<Item>[],
  right: KeyedItem<Item>[],
): KeyedItem<Item>[] {
  const merged: KeyedItem<Item>[] = [];
  let rightIndex = 0;
  for (const leftItem of left) {
    let rightItem = right[rightIndex];
    while (rightItem !== undefined && rightItem.key < leftItem.key) {
      merged.push(rightItem);
      rightIndex += 1;
      rightItem = right[rightIndex];
    }
    merged.push(leftItem);
  }
  return merged.concat(right.slice(rightIndex));
}

/**
 * A stable merge sort by string key. `Array.prototype.sort` cannot yield, and
 * on Hermes it blocks for many frames on a national catalog.
 */
export function* sortInSteps<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Steps<Item[]> {
  let runs = yield* mapInSteps(items, (item) => [{ item, key: getKey(item) }]);
  while (runs.length > 1) {
    const mergedRuns: KeyedItem<Item>[][] = [];
    const mergesPerStep = Math.ceil(
      (ITEMS_PER_STEP * runs.length) / items.length,
    );
    for (let index = 0; index < runs.length; index += 2) {
      mergedRuns.push(mergeSorted(runs[index] ?? [], runs[index + 1] ?? []));
      if (mergedRuns.length % mergesPerStep === 0) {
        yield;
      }
    }
    runs = mergedRuns;
    yield;
  }
  return (runs[0] ?? []).map(({ item }) => item);
}
