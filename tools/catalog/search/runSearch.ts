import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import { getResourceScope } from '@/lib/catalog/resourceScope';
import { formatCityState } from '@/lib/format/address';
import {
  type DisplayContext,
  getDisplayService,
} from '@/lib/format/displayService';
import { joinParts } from '@/lib/format/list';
import type { ZipRecord } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { createRowFilter } from '@/lib/search/results/rowFilter';
import {
  listSearchResults,
  type SearchResult,
} from '@/lib/search/searchCatalog';

import { createSearch } from '../../search/createSearch';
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

function listFirstResults(result: SearchResult): ListedResource[] {
  return listSearchResults(result).slice(0, PRINTED_RESULT_COUNT);
}

function formatHeading(query: string, result: SearchResult): string {
  const { plan, location, sections, localCount } = result;
  const unlistedCount = localCount - sections.local.length;
  const notes = [
    formatCount(listSearchResults(result).length + unlistedCount, 'result'),
    plan.correctedQuery && `searched for "${plan.correctedQuery}"`,
    location && `in ${joinParts([location.city, location.state], ', ')}`,
    plan.hasUnknownZip && 'ZIP code not found',
    plan.isDanger && 'the app shows 911 first',
    plan.guideId && `the app offers the guide "${plan.guideId}"`,
  ];
  return `"${query}": ${notes.filter(Boolean).join('; ')}`;
}

function formatCells(
  { resource, distanceMiles }: ListedResource,
  context: DisplayContext,
): string[] {
  const scope = getResourceScope(resource);
  const { serviceTypeId, categoryId } = getDisplayService(resource, context);
  return [
    distanceMiles?.toFixed(1) ?? '',
    scope === 'local' ? formatCityState(resource) : scope,
    serviceTypeId ?? categoryId,
    resolveText(resource.name, context.language).text,
  ];
}

function formatResults(result: SearchResult, language: Language): string[] {
  if (listSearchResults(result).length === 0) {
    return [];
  }

  const context = {
    filter: createRowFilter(result.plan),
    categories: DEFAULT_CATEGORIES,
    language,
  };
  return formatTable([
    ['Miles', 'Where', 'Service', 'Name'],
    ...listFirstResults(result).map((item) => formatCells(item, context)),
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
  const search = await createSearch(feed, zip);
  const entries = await Promise.all(
    queries.map(async (query) => ({
      query,
      result: await search(query, language),
    })),
  );

  if (options.json) {
    const results = entries.map(({ query, result }) => ({
      query,
      isDanger: result.plan.isDanger,
      guideId: result.plan.guideId,
      location: result.location,
      resources: listFirstResults(result).map(({ resource }) => resource),
    }));
    return [JSON.stringify(results, null, 2)];
  }

  return entries.flatMap(({ query, result }) => {
    return [
      formatHeading(query, result),
      ...formatResults(result, language),
      '',
    ];
  });
}
