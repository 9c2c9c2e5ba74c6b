/** An item of a list that holds at most one item per resource. */
interface ResourceItem {
  resourceId: string;
}

export function findItem<Item extends ResourceItem>(
  items: Item[],
  resourceId: string,
): Item | undefined {
  return items.find((item) => item.resourceId === resourceId);
}

/** Prepends `item` unless its resource already has one. */
export function addItem<Item extends ResourceItem>(
  items: Item[],
  item: Item,
): Item[] {
  return findItem(items, item.resourceId) ? items : [item, ...items];
}

export function removeItem<Item extends ResourceItem>(
  items: Item[],
  resourceId: string,
): Item[] {
  return items.filter((item) => item.resourceId !== resourceId);
}

/** Prepends `item` in place of any earlier one for its resource. */
export function replaceItem<Item extends ResourceItem>(
  items: Item[],
  item: Item,
): Item[] {
  return [item, ...removeItem(items, item.resourceId)];
}
