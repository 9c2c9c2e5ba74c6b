import type { Steps } from '@/lib/async/steps';

import { ITEMS_PER_STEP } from './mapInSteps';

// On Hermes, each `Math.` lookup in a loop over the catalog has a measurable cost.
const { floor, min } = Math;

const BUCKETS_PER_MILE = 10;

/** The few resources beyond this distance share one bucket. */
const MAX_BUCKET_MILES = 3000;

interface Sortable {
  distanceMiles: number | null;
  /** Begins with the folded name. */
  foldedText: string;
}

type Buckets<Item> = (Item[] | null)[];

function compareItems(first: Sortable, second: Sortable): number {
  if (first.distanceMiles !== second.distanceMiles) {
    return (
      (first.distanceMiles ?? Infinity) - (second.distanceMiles ?? Infinity)
    );
  }
  if (first.foldedText < second.foldedText) {
    return -1;
  }
  return first.foldedText === second.foldedText ? 0 : 1;
}

function addToBucket<Item>(
  buckets: Buckets<Item>,
  bucketIndex: number,
  item: Item,
): void {
  // An array with holes is slow on Hermes.
  while (buckets.length <= bucketIndex) {
    buckets.push(null);
  }
  const bucket = buckets[bucketIndex];
  if (bucket) {
    bucket.push(item);
  } else {
    buckets[bucketIndex] = [item];
  }
}

/** Groups `items` by distance, then those with no distance by the first letter of their name. */
function* groupIntoBuckets<Item extends Sortable>(
  items: readonly Item[],
): Steps<Buckets<Item>> {
  const distanceBuckets: Buckets<Item> = [];
  const letterBuckets: Buckets<Item> = [];
  let itemCount = 0;
  for (const item of items) {
    if (item.distanceMiles === null) {
      addToBucket(
        letterBuckets,
        item.foldedText.trimStart().codePointAt(0) ?? 0,
        item,
      );
    } else {
      addToBucket(
        distanceBuckets,
        floor(min(item.distanceMiles, MAX_BUCKET_MILES) * BUCKETS_PER_MILE),
        item,
      );
    }
    itemCount += 1;
    if (itemCount % ITEMS_PER_STEP === 0) {
      yield;
    }
  }
  return distanceBuckets.concat(letterBuckets);
}

/**
 * Sorts `items` by distance and then by name; items with no distance come last.
 * It is a bucket sort, as one `Array.prototype.sort` of a catalog cannot yield.
 */
export function* sortByDistance<Item extends Sortable>(
  items: readonly Item[],
): Steps<Item[]> {
  const sortedItems: Item[] = [];
  for (const bucket of yield* groupIntoBuckets(items)) {
    if (bucket === null) {
      continue;
    }
    if (bucket.length > 1) {
      bucket.sort(compareItems);
    }
    for (const item of bucket) {
      sortedItems.push(item);
      if (sortedItems.length % ITEMS_PER_STEP === 0) {
        yield;
      }
    }
  }
  return sortedItems;
}
