import type { Steps } from '@/lib/async/steps';
import type { CategoriesById } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';
import { cacheByCatalog } from '@/lib/query/catalogCache';
import { getListedDistance } from '@/lib/query/listedResource';
import { mapInSteps } from '@/lib/query/mapInSteps';
import { sortByDistance } from '@/lib/query/sortByDistance';
import type { QueryContext } from '@/lib/query/types';

import type { Gazetteer } from './indexing/gazetteer';
import { getSection, type SearchEntry } from './indexing/searchEntry';
import { buildCatalogText } from './indexing/searchText';
import { getResourceMask } from './indexing/serviceMask';
import { createLexicon, getScript, type Lexicon } from './vocabulary/lexicon';

const BLOCK_SIZE = 32;
const BLOCKS_PER_STEP = 100;

/** Consecutive entries. One test of `foldedText` rules all of them out. */
interface EntryBlock {
  entries: SearchEntry[];
  foldedText: string;
}

export interface SearchIndex {
  /** Sorted by distance, then by name, so that a search only filters. */
  entries: readonly SearchEntry[];
  blocks: readonly EntryBlock[];
  lexicon: Lexicon;
  gazetteer: Gazetteer;
}

const lexiconCache = new WeakMap<CategoriesById, Lexicon>();
const getCatalogText = cacheByCatalog(buildCatalogText);

function* listEntries(
  resources: readonly Resource[],
  foldedTexts: readonly string[],
  context: QueryContext,
): Steps<SearchEntry[]> {
  const entries = yield* mapInSteps(
    resources,
    (resource, index): SearchEntry => {
      const distanceMiles = getListedDistance(resource, context.origin);
      return {
        resource,
        distanceMiles,
        section: getSection(resource, distanceMiles, context),
        foldedText: foldedTexts[index] ?? '',
        serviceMask: getResourceMask(resource),
        sortIndex: 0,
      };
    },
  );

  const sortedEntries = yield* sortByDistance(entries);
  let sortIndex = 0;
  for (const entry of sortedEntries) {
    entry.sortIndex = sortIndex;
    sortIndex += 1;
  }
  return sortedEntries;
}

function* splitIntoBlocks(allEntries: SearchEntry[]): Steps<EntryBlock[]> {
  const blocks: EntryBlock[] = [];
  for (let index = 0; index < allEntries.length; index += BLOCK_SIZE) {
    const entries = allEntries.slice(index, index + BLOCK_SIZE);
    blocks.push({
      entries,
      foldedText: entries.map((entry) => entry.foldedText).join(''),
    });
    if (blocks.length % BLOCKS_PER_STEP === 0) {
      yield;
    }
  }
  return blocks;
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
  const lexicon = lexiconCache.get(categories) ?? createLexicon(categories);
  lexiconCache.set(categories, lexicon);
  yield* lexicon.compileSteps[getScript(context.language)];

  const { foldedTexts, gazetteer } = yield* getCatalogText(
    resources,
    context.language,
  );
  const entries = yield* listEntries(resources, foldedTexts, context);
  const blocks = yield* splitIntoBlocks(entries);
  return { entries, blocks, lexicon, gazetteer };
}
