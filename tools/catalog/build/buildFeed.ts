import { difference, sortBy } from 'es-toolkit';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import type { Feed, Resource } from '@/lib/catalog/types';

import { findExposedRows, type WithheldRow } from '../confidential/exposedRows';
import { InputError, type Problem } from '../problems';
import { fillMissingDates } from './changes';
import { findCopiesOfClosedRows } from './closedSites';
import { findCorrectionWarnings } from './correctionWarnings';
import { type Duplicate, mergeDuplicates } from './duplicates';
import { parseFiles } from '../rows/parseFiles';
import type { ParsedRow } from '../rows/parseRow';
import type { SourceFiles } from '../rows/readSourceFiles';
import type { ParsedFile } from '../rows/types';

interface FeedSettings {
  version: number;
  publishedAt: string;
  previousResources?: Resource[];
  /** The ids whose addresses earlier releases hid. */
  protectedIds?: Iterable<string>;
}

export interface BuildResult {
  feed: Feed;
  /** The published rows, before merging. */
  files: ParsedFile[];
  duplicates: Duplicate[];
  withheldRows: WithheldRow[];
  closedIds: Set<string>;
  /** The `protectedIds` of the next build. */
  protectedIds: Set<string>;
  /** Faults that do not stop the build. */
  warnings: Problem[];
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

function excludeRows(files: ParsedFile[], rows: ParsedRow[]): ParsedFile[] {
  const excludedRows = new Set(rows);
  return files.map((file) => ({
    ...file,
    rows: file.rows.filter((row) => !excludedRows.has(row)),
  }));
}

/** Returns `ids` with those of `hiddenRows`, and without those that `files` mark as public. */
function updateProtectedIds(
  ids: Iterable<string>,
  hiddenRows: ParsedRow[],
  files: ParsedFile[],
): Set<string> {
  const publicIds = files
    .flatMap(({ rows }) => rows.filter((row) => row.isConfidential === false))
    .map(({ resource }) => resource.id);
  const hiddenIds = hiddenRows.map(({ resource }) => resource.id);
  return new Set(difference([...ids, ...hiddenIds], publicIds));
}

/** Builds a feed from `sources`. Throws an InputError that lists every problem in them. */
export function buildFeed(
  sources: SourceFiles,
  {
    version,
    publishedAt,
    previousResources = [],
    protectedIds = [],
  }: FeedSettings,
): BuildResult {
  const parsed = parseFiles(sources.files);
  const closedCopies = findCopiesOfClosedRows(parsed);
  const openFiles = excludeRows(parsed.files, closedCopies);

  // This precedes merging, so that no merged record gains an address from an exposed row.
  const idsWithoutAddress = previousResources
    .filter(({ lat }) => lat === undefined)
    .map(({ id }) => id);
  const exposed = findExposedRows(
    openFiles,
    parsed.confidentialRows,
    new Set([...protectedIds, ...idsWithoutAddress]),
  );
  const problems = [
    ...sources.problems,
    ...parsed.problems,
    ...exposed.problems,
  ];
  if (problems.length > 0) {
    throw new InputError(sortBy(problems, ['file', 'rowNumber']));
  }

  const { withheldRows } = exposed;
  const excludedRows = withheldRows.map(({ row }) => row);
  const files = excludeRows(openFiles, excludedRows);
  const { rows, duplicates } = mergeDuplicates(files);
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
    withheldRows,
    closedIds: new Set([
      ...parsed.closedIds,
      ...closedCopies.map(({ resource }) => resource.id),
    ]),
    protectedIds: updateProtectedIds(
      protectedIds,
      [...parsed.confidentialRows, ...excludedRows],
      files,
    ),
    warnings: findCorrectionWarnings(parsed, duplicates),
  };
}
