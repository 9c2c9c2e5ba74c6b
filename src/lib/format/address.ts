import type { Resource } from '@/lib/catalog/types';

import { joinParts } from './list';

type Address = Pick<Resource, 'street' | 'city' | 'state' | 'zip'>;

/** Returns "Chicago, IL", or as much of it as is known. */
export function formatCityState({ city, state }: Address): string {
  return joinParts([city, state], ', ');
}

/** Returns the postal address, or an empty string if no part of it is known. */
export function formatAddress(address: Address, lineSeparator = ', '): string {
  const lastLine = joinParts([formatCityState(address), address.zip], ' ');
  return joinParts([address.street, lastLine], lineSeparator);
}
