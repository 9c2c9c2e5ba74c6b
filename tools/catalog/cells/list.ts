import { CellError } from './cellError';

/** Parses the items of a list cell, in order and without repeats. */
export function parseList<Item>(
  text: string,
  parseItem: (itemText: string) => Item,
): [Item, ...Item[]] {
  const itemTexts = text
    .split(/[;,|]/)
    .map((itemText) => itemText.trim())
    .filter((itemText) => itemText !== '');
  const [firstItem, ...otherItems] = new Set(itemTexts.map(parseItem));
  if (firstItem === undefined) {
    throw new CellError(
      `"${text}" lists nothing. Write the values, separated by ";".`,
    );
  }
  return [firstItem, ...otherItems];
}
