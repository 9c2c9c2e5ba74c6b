/** Returns the codes in a cell that lists several. */
export function splitCodes(text: string): string[] {
  return text.match(/\w+/g) ?? [];
}

/** Returns a list cell with the value of each of `codes` that `valuesByCode` has. */
export function translateCodes(
  codes: string[],
  valuesByCode: Record<string, string>,
): string {
  const values = Object.entries(valuesByCode)
    .filter(([code]) => codes.includes(code))
    .map(([, value]) => value);
  return [...new Set(values)].join(';');
}
