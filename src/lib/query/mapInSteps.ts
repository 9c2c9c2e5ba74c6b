import type { Steps } from '@/lib/async/steps';

export const ITEMS_PER_STEP = 1000;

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
