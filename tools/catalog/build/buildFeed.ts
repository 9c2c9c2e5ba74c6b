import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import type { Feed, Resource } from '@/lib/catalog/types';

import { InputError } from '../problems';
import { fillMissingDates } from './changes';
import { type Duplicate, removeDuplicates } from './duplicates';
import { findExposedAddresses } from './exposedAddresses';
import { type ParsedFile, readRows } from '../rows/readRows';

interface FeedSettings {
  version: number;
  publishedAt: string;
  previousResources?: Resource[];
}

export interface BuildResult {
  feed: Feed;
  files: ParsedFile[];
  duplicates: Duplicate[];
}

/** Does not use the search's folding, so that tuning the search never reorders a feed. */
function createSortKey({ id, name }: Resource): string {
  const baseLetters = name.en.normalize('NFD').replace(/[^\p{L}\p{N} ]/gu, '');
  return `${baseLetters.toLowerCase()}\0${id}`;
}

/** Sorts by name, then id. Compares code units, because collation varies with the Node version. */
function sortResources(resources: Resource[]): Resource[] {
  return resources
    .map((resource) => ({
      resource,
      sortKey: createSortKey(resource),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ resource }) => resource);
}

/** Builds a feed from spreadsheets. Throws an InputError that lists every problem in them. */
export async function buildFeed(
  filePaths: string[],
  { version, publishedAt, previousResources = [] }: FeedSettings,
): Promise<BuildResult> {
  const { files, problems: rowProblems } = await readRows(filePaths);
  const { rows, duplicates } = removeDuplicates(files);
  const problems = rowProblems.concat(
    findExposedAddresses(rows, previousResources),
  );
  if (problems.length > 0) {
    throw new InputError(problems);
  }

  const resources = fillMissingDates(
    sortResources(rows.map(({ resource }) => resource)),
    previousResources,
    publishedAt,
  );
  const categories = Object.values(DEFAULT_CATEGORIES);
  return {
    feed: { version, publishedAt, categories, resources },
    files,
    duplicates,
  };
}
