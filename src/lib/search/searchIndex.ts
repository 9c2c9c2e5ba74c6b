import type { Steps } from '@/lib/async/steps';
import type { CategoriesById } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import { createListedResource } from '@/lib/query/listedResource';
import { sortByDistance } from '@/lib/query/resourceOrder';
import { getResourceScope, servesOrigin } from '@/lib/query/resourceScope';
import { mapInSteps } from '@/lib/query/sortInSteps';
import type {
  ListedResource,
  QueryArea,
  QueryContext,
} from '@/lib/query/types';

import {
  type CatalogText,
  foldCatalogText,
  type ResourceText,
} from './catalogText';
import { compileLexicon, type Lexicon } from './lexicon';
import type { Gazetteer } from './locationMatch';

/** `otherState` is for a statewide resource that does not serve the origin. */
export type EntrySection =
  'local' | 'statewide' | 'nationwide' | 'farther' | 'otherState';

export interface SearchEntry extends ListedResource, ResourceText {
  section: EntrySection;
}

export interface SearchIndex {
  /** Sorted by distance, then by name, so that a search only filters. */
  entries: readonly SearchEntry[];
  lexicon: Lexicon;
  gazetteer: Gazetteer;
}

const lexiconCache = new WeakMap<CategoriesById, Lexicon>();

/** Holds one language per catalog, to bound memory. */
const catalogTextCache = new WeakMap<
  readonly Resource[],
  { language: Language; catalogText: CatalogText }
>();

/** Returns true if `entry` is within the radius, or serves the origin by phone or online. */
export function isInArea({ section }: SearchEntry): boolean {
  return section !== 'farther' && section !== 'otherState';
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

/**
 * Prepares `resources` for `searchResources`. Text is cached by the identity of
 * `resources` and `categories`, so a new origin or radius only repeats the sort.
 */
export function* buildSearchIndex(
  resources: readonly Resource[],
  categories: CategoriesById,
  context: QueryContext,
): Steps<SearchIndex> {
  const { language, origin } = context;
  const lexicon =
    lexiconCache.get(categories) ?? (yield* compileLexicon(categories));
  lexiconCache.set(categories, lexicon);

  const cachedText = catalogTextCache.get(resources);
  const catalogText =
    cachedText?.language === language
      ? cachedText.catalogText
      : yield* foldCatalogText(resources, language);
  catalogTextCache.set(resources, { language, catalogText });

  const unsortedEntries = yield* mapInSteps(
    catalogText.resourceTexts,
    ({ resource, nameText, fullText }): SearchEntry => {
      const listedResource = createListedResource(resource, origin);
      return {
        resource,
        distanceMiles: listedResource.distanceMiles,
        section: getSection(listedResource, context),
        nameText,
        fullText,
      };
    },
  );
  const entries = yield* sortByDistance(
    unsortedEntries,
    (entry) => entry.nameText,
  );
  return { entries, lexicon, gazetteer: catalogText.gazetteer };
}
