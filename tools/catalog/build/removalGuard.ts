import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { getResourceScope } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';

import { createFileError } from '../problems';
import { formatNumber } from '../text';
import type { BuildResult } from './buildFeed';
import { indexByAnyId } from './changes';

const MAX_REMOVED_SHARE = 1 / 5;

/** More rows closed at once may be a value that was filled down, so they count as removed. */
const MAX_DELIBERATE_CLOSURE_COUNT = 10;

interface Group {
  /** Completes "3 of the 10 …". */
  label: string;
  /** A source or category can be so small that one row is over MAX_REMOVED_SHARE. */
  minRemovedCount: number;
  includes(resource: Resource): boolean;
}

interface Tally {
  group: Group;
  previousCount: number;
  removedCount: number;
}

function hasPhoneNumber({ phone, textNumber }: Resource): boolean {
  return phone !== undefined || textNumber !== undefined;
}

/** A resource that stays in the feed can lose its categories and its phone number, but not its source or scope. */
function listGroups(resource: Resource): Group[] {
  const includes = (): boolean => true;
  const { categoryIds, sourceName } = resource;
  const scope = getResourceScope(resource);
  return [
    { label: 'resources', minRemovedCount: 1, includes },
    { label: `${scope} resources`, minRemovedCount: 1, includes },
    ...(hasPhoneNumber(resource)
      ? [
          {
            label: `phone numbers of ${scope} resources`,
            minRemovedCount: 2,
            includes: hasPhoneNumber,
          },
        ]
      : []),
    ...categoryIds.map((id) => ({
      label: `resources in "${DEFAULT_CATEGORIES[id].label.en}"`,
      minRemovedCount: 2,
      includes: (current: Resource) => current.categoryIds.includes(id),
    })),
    ...(sourceName
      ? [
          {
            label: `resources from "${sourceName}"`,
            minRemovedCount: 2,
            includes,
          },
        ]
      : []),
  ];
}

function countRemovals(
  { feed, closedIds }: BuildResult,
  previousResources: Resource[],
): Tally[] {
  const currentByAnyId = indexByAnyId(feed.resources);
  const closureCount = previousResources.filter(({ id }) =>
    closedIds.has(id),
  ).length;
  const areClosuresDeliberate = closureCount <= MAX_DELIBERATE_CLOSURE_COUNT;

  const talliesByLabel = new Map<string, Tally>();
  for (const previous of previousResources) {
    const current = currentByAnyId.get(previous.id);
    const isExempt = areClosuresDeliberate && closedIds.has(previous.id);
    for (const group of listGroups(previous)) {
      const tally = talliesByLabel.get(group.label) ?? {
        group,
        previousCount: 0,
        removedCount: 0,
      };
      const isKept = current !== undefined && group.includes(current);
      tally.previousCount += 1;
      tally.removedCount += isKept || isExempt ? 0 : 1;
      talliesByLabel.set(group.label, tally);
    }
  }
  return [...talliesByLabel.values()];
}

/**
 * Throws an InputError that names `filePath` if the feed loses over a fifth of
 * `previousResources`, or of those of one scope, category or source.
 */
export function assertFewRemovals(
  filePath: string,
  result: BuildResult,
  previousResources: Resource[],
): void {
  const losses = countRemovals(result, previousResources)
    .filter(
      ({ group, previousCount, removedCount }) =>
        removedCount >= group.minRemovedCount &&
        removedCount / previousCount > MAX_REMOVED_SHARE,
    )
    .sort((left, right) => right.removedCount - left.removedCount)
    .map(
      ({ group, previousCount, removedCount }) =>
        `  ${formatNumber(removedCount)} of the ${formatNumber(previousCount)} ${group.label}`,
    );
  if (losses.length > 0) {
    const message = [
      'Compared with the previous feed, this would remove over a fifth of a part of the list:',
      ...losses,
      'Check that no file or column is missing and that the ids are unchanged. If you mean to remove them, add --allow-removals.',
    ].join('\n');
    throw createFileError(filePath, message);
  }
}
