import type { Steps } from '@/lib/async/steps';
import type { CategoriesById } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';
import { cacheByCatalog } from '@/lib/query/catalogCache';
import { getListedDistance } from '@/lib/query/listedResource';
import { listByDistance } from '@/lib/query/resourceOrder';
import type { QueryContext } from '@/lib/query/types';

import { createLexicon, getScript, type Lexicon } from './lexicon';
import type { Gazetteer } from './locationMatch';
import { getSection, type SearchEntry } from './searchEntry';
import { buildSearchRecords } from './searchRecords';

const BLOCK_SIZE = 32;
const BLOCKS_PER_STEP = 100;

/** Consecutive entries. One test of `fullText` rules all of them out. */
interface EntryBlock {
  entries: SearchEntry[];
  fullText: string;
}

export interface SearchIndex {
  /** Sorted by distance, then by name, so that a search only filters. */
  entries: readonly SearchEntry[];
  blocks: readonly EntryBlock[];
  lexicon: Lexicon;
  gazetteer: Gazetteer;
}

const lexiconCache = new WeakMap<CategoriesById, Lexicon>();
const getSearchRecords = cacheByCatalog(buildSearchRecords);

function* splitIntoBlocks(allEntries: SearchEntry[]): Steps<EntryBlock[]> {
  const blocks: EntryBlock[] = [];
  for (let index = 0; index < allEntries.length; index += BLOCK_SIZE) {
    const entries = allEntries.slice(index, index + BLOCK_SIZE);
    blocks.push({
      entries,
      fullText: entries.map((entry) => entry.fullText).join(''),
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

  const catalog = yield* getSearchRecords(resources, context.language);
  const entries = yield* listByDistance(catalog.records, {
    getDistance: ({ resource }) => getListedDistance(resource, context.origin),
    getKey: ({ fullText }) => fullText,
    createResult: (record, distanceMiles, sortIndex): SearchEntry => ({
      lowBits: record.lowBits,
      highBits: record.highBits,
      sortIndex,
      section: getSection(record.resource, distanceMiles, context),
      fullText: record.fullText,
      nameLength: record.nameLength,
      resource: record.resource,
      distanceMiles,
    }),
  });
  // An entry is also a record, so the cache need not keep both in memory.
  catalog.records = entries;

  const blocks = yield* splitIntoBlocks(entries);
  return { entries, blocks, lexicon, gazetteer: catalog.gazetteer };
}
