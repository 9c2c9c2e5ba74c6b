import { runSteps } from '@/lib/async/steps';
import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { indexCategories } from '@/lib/catalog/categories';
import { formatCityState } from '@/lib/format/address';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';
import type { ZipRecord } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { getResourceScope } from '@/lib/query/resourceScope';
import type { ListedResource } from '@/lib/query/types';
import { buildSearchIndex } from '@/lib/search/searchIndex';
import {
  searchResources,
  type SearchResult,
} from '@/lib/search/searchResources';
import { listSearchResults } from '@/lib/search/searchSections';

import { readFeedFile } from '../feedFile';
import { formatTable } from '../formatTable';
import { formatCount } from '../text';

const PRINTED_RESULT_COUNT = 10;

export interface SearchOptions {
  language: Language;
  zip?: ZipRecord;
  feed?: string;
  json?: boolean;
}

function listFirstResults({ sections }: SearchResult): ListedResource[] {
  return listSearchResults(sections).slice(0, PRINTED_RESULT_COUNT);
}

function formatHeading(query: string, result: SearchResult): string {
  const notes = [
    formatCount(result.resultCount, 'result'),
    result.correctedQuery && `searched for "${result.correctedQuery}"`,
    result.isDanger && 'the app shows 911 first',
    result.zip && 'the app offers to search near this ZIP code',
  ];
  return `"${query}": ${notes.filter(Boolean).join('; ')}`;
}

function formatCells(
  { resource, distanceMiles }: ListedResource,
  language: Language,
): string[] {
  const scope = getResourceScope(resource);
  return [
    distanceMiles?.toFixed(1) ?? '',
    scope === 'local' ? formatCityState(resource) : scope,
    resource.serviceTypeIds?.[0] ?? resource.categoryIds[0],
    resolveText(resource.name, language).text,
  ];
}

function formatResults(result: SearchResult, language: Language): string[] {
  if (result.resultCount === 0) {
    return [];
  }

  return formatTable([
    ['Miles', 'Where', 'Main service', 'Name'],
    ...listFirstResults(result).map((item) => formatCells(item, language)),
  ]);
}

/** Runs the app's search for each of `queries`, and returns the lines to print. */
export async function runSearch(
  queries: string[],
  options: SearchOptions,
): Promise<string[]> {
  const { language, zip = null } = options;
  const feed =
    options.feed === undefined
      ? loadBundledFeed()
      : await readFeedFile(options.feed);
  const categories = indexCategories(feed.categories);
  const context = { origin: zip, radiusMiles: DEFAULT_RADIUS_MILES, language };
  const searchIndex = runSteps(
    buildSearchIndex(feed.resources, categories, context),
  );

  if (options.json) {
    const results = queries.map((query) => ({
      query,
      resources: listFirstResults(searchResources(searchIndex, query)).map(
        ({ resource }) => resource,
      ),
    }));
    return [JSON.stringify(results, null, 2)];
  }

  return queries.flatMap((query) => {
    const result = searchResources(searchIndex, query);
    return [
      formatHeading(query, result),
      ...formatResults(result, language),
      '',
    ];
  });
}
