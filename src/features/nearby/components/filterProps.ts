import type { ResourceFilter } from '@/lib/query/types';

export interface FilterProps {
  filter: ResourceFilter;
  onChangeFilter: (filter: ResourceFilter) => void;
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
