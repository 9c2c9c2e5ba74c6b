import { findNearbyResources } from '@/lib/query/findNearbyResources';
import type { ListedResource } from '@/lib/query/types';

import type { SearchIndex } from './searchIndex';
import { foldText } from './text/foldText';

export interface SearchResult {
  sections: Record<
    'top' | 'local' | 'statewide' | 'nationwide' | 'farther',
    ListedResource[]
  >;
  resultCount: number;
  correctedQuery: string | null;
  isDanger: boolean;
  zip: string | null;
}

/** Returns the resources whose English name contains `query`. */
export function searchResources(
  { resources, context }: SearchIndex,
  query: string,
): SearchResult {
  const { local, statewide, nationwide, closest } = findNearbyResources(
    resources.filter(({ name }) => foldText(name.en).includes(foldText(query))),
    context,
    { categoryIds: [], serviceTypeIds: [], spokenLanguageCode: null },
  );
  const sections = { top: [], local, statewide, nationwide, farther: closest };
  return {
    sections,
    resultCount: Object.values(sections).flat().length,
    correctedQuery: null,
    isDanger: false,
    zip: null,
  };
}
