import type { Resource } from '@/lib/catalog/types';
import { getResourceScope, servesOrigin } from '@/lib/query/resourceScope';
import type { ListedResource, QueryArea } from '@/lib/query/types';

import type { ServiceMask } from './serviceMask';

/** `otherState` is for a statewide resource that does not serve the origin. */
export type EntrySection =
  'local' | 'statewide' | 'nationwide' | 'farther' | 'otherState';

/** A resource as seen from one origin and radius. */
export interface SearchEntry extends ListedResource {
  /** See `CatalogText.foldedTexts`. */
  foldedText: string;
  section: EntrySection;
  serviceMask: ServiceMask;
  /** The index in `SearchIndex.entries`. */
  sortIndex: number;
}

export function getSection(
  resource: Resource,
  distanceMiles: number | null,
  { origin, radiusMiles }: QueryArea,
): EntrySection {
  if (distanceMiles !== null) {
    return distanceMiles <= radiusMiles ? 'local' : 'farther';
  }
  return servesOrigin(resource, origin)
    ? getResourceScope(resource)
    : 'otherState';
}

/** Returns true if `entry` is within the radius, or serves the origin by phone or online. */
export function isInArea({ section }: SearchEntry): boolean {
  return section !== 'farther' && section !== 'otherState';
}

export function isNationwide({ section }: SearchEntry): boolean {
  return section === 'nationwide';
}

/** Returns the union of two lists that are in index order, in that order. */
export function mergeEntries(
  first: readonly SearchEntry[],
  second: readonly SearchEntry[],
): readonly SearchEntry[] {
  if (first.length === 0 || second.length === 0) {
    return first.length === 0 ? second : first;
  }

  const union: SearchEntry[] = [];
  let secondIndex = 0;
  for (const entry of first) {
    let other = second[secondIndex];
    while (other !== undefined && other.sortIndex <= entry.sortIndex) {
      if (other !== entry) {
        union.push(other);
      }
      secondIndex += 1;
      other = second[secondIndex];
    }
    union.push(entry);
  }
  return union.concat(second.slice(secondIndex));
}
