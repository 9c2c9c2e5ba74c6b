import { createListedResource } from '@/lib/query/listedResource';
import { getResourceScope, servesOrigin } from '@/lib/query/resourceScope';
import type { ListedResource, QueryArea } from '@/lib/query/types';

import type { SearchRecord } from './searchRecords';

/** `otherState` is for a statewide resource that does not serve the origin. */
export type EntrySection =
  'local' | 'statewide' | 'nationwide' | 'farther' | 'otherState';

/** A search record as seen from one origin and radius. */
export interface SearchEntry extends ListedResource, SearchRecord {
  section: EntrySection;
  catalogIndex: number;
}

function getSection(
  { resource, distanceMiles }: ListedResource,
  { origin, radiusMiles }: QueryArea,
): EntrySection {
  if (distanceMiles !== null) {
    return distanceMiles <= radiusMiles ? 'local' : 'farther';
  }
  return servesOrigin(resource, origin)
    ? getResourceScope(resource)
    : 'otherState';
}

export function createSearchEntry(
  { resource, nameText, fullText, lowBits, highBits }: SearchRecord,
  catalogIndex: number,
  area: QueryArea,
): SearchEntry {
  const listedResource = createListedResource(resource, area.origin);
  // Object spread is several times slower on Hermes.
  return {
    lowBits,
    highBits,
    catalogIndex,
    section: getSection(listedResource, area),
    fullText,
    nameText,
    resource,
    distanceMiles: listedResource.distanceMiles,
  };
}

/** Returns true if `entry` is within the radius, or serves the origin by phone or online. */
export function isInArea({ section }: SearchEntry): boolean {
  return section !== 'farther' && section !== 'otherState';
}

/** Returns the union of two sorted subsets of `allEntries`, in the same order. */
export function mergeEntries(
  allEntries: readonly SearchEntry[],
  first: readonly SearchEntry[],
  second: readonly SearchEntry[],
): readonly SearchEntry[] {
  if (first === second || first.length === 0 || second.length === 0) {
    return first.length === 0 ? second : first;
  }

  const isIncluded = new Uint8Array(allEntries.length);
  for (const { catalogIndex } of first.concat(second)) {
    isIncluded[catalogIndex] = 1;
  }
  return allEntries.filter((entry) => isIncluded[entry.catalogIndex] === 1);
}
