import { CellError } from '../../cells/cellError';

/** Returns the parsed `text`, or undefined if it is empty or `parseCell` rejects it. */
export function parseIfValid<Value>(
  text: string,
  parseCell: (text: string) => Value,
): Value | undefined {
  try {
    return text === '' ? undefined : parseCell(text);
  } catch (error) {
    if (error instanceof CellError) {
      return undefined;
    }
    throw error;
  }
}
