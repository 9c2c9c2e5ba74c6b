/** Returns `firstValues`, then the rest of `values` in their order. */
export function moveToFront<Value>(
  values: readonly Value[],
  firstValues: readonly Value[],
): Value[] {
  return Array.from(new Set([...firstValues, ...values]));
}

/** Returns `values` with `value` removed if present, or else added. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter((candidate) => candidate !== value)
    : [...values, value];
}
