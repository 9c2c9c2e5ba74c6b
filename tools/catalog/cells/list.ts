import { CellError } from './cellError';

/**
 * Parses the items of a list cell, in order and without repeats. Throws one
 * CellError that describes every item for which `findItem` returns undefined.
 */
export function parseList<Item>(
  text: string,
  findItem: (itemText: string) => Item | undefined,
  describeUnknownItem: (itemText: string) => string,
): [Item, ...Item[]] {
  const items = new Set<Item>();
  const messages: string[] = [];
  for (const itemText of text.split(/ ?[;,|/] ?/).filter(Boolean)) {
    const item = findItem(itemText);
    if (item === undefined) {
      messages.push(describeUnknownItem(itemText));
    } else {
      items.add(item);
    }
  }
  if (messages.length > 0) {
    throw new CellError(`${messages.join(' ')} Separate several with ";".`);
  }

  const [firstItem, ...otherItems] = items;
  if (firstItem === undefined) {
    throw new CellError(
      `"${text}" lists nothing. Write the values, separated by ";".`,
    );
  }
  return [firstItem, ...otherItems];
}

/** An id may hold any other separator. */
export function splitIds(text: string): string[] {
  return text.split(/ ?; ?/).filter(Boolean);
}
