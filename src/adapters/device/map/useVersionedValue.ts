import { useState } from 'react';

interface VersionedValue<Value> {
  value: Value;
  version: number;
}

/**
 * Returns the last `value` seen while `isActive`, with a version that
 * increases whenever its JSON changes.
 */
export function useVersionedValue<Value>(
  value: Value,
  isActive: boolean,
): VersionedValue<Value> {
  const [current, setCurrent] = useState({ value, version: 0 });
  if (
    isActive &&
    value !== current.value &&
    JSON.stringify(value) !== JSON.stringify(current.value)
  ) {
    setCurrent({ value, version: current.version + 1 });
  }
  return current;
}
