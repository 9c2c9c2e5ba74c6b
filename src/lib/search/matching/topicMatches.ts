import type { SearchEntry } from '../indexing/searchEntry';
import { createServiceMask, masksOverlap } from '../indexing/serviceMask';
import type { Topic } from '../vocabulary/types';

/** Fewer local resources that serve every topic would hide too many that serve one. */
const MIN_INTERSECTION_COUNT = 3;

/** Returns the ids of the nationwide resources made for `topics`, each once. */
export function listTopicResourceIds(topics: readonly Topic[]): string[] {
  return Array.from(
    new Set(topics.flatMap((topic) => topic.resourceIds ?? [])),
  );
}

/** Returns a predicate that is true for an entry that serves any of `topics`. */
function createTopicPredicate(
  topics: readonly Topic[],
): (entry: SearchEntry) => boolean {
  const resourceIds = listTopicResourceIds(topics);
  const mask = createServiceMask(
    topics.flatMap((topic) => topic.categoryIds ?? []),
    topics.flatMap((topic) => topic.serviceTypeIds ?? []),
  );
  return (entry) =>
    masksOverlap(entry.serviceMask, mask) ||
    (entry.section === 'nationwide' && resourceIds.includes(entry.resource.id));
}

/** Returns the entries that serve all `topics` or, if few nearby do, any of them. */
export function filterByTopics(
  entries: readonly SearchEntry[],
  topics: readonly Topic[],
): SearchEntry[] {
  const union = entries.filter(createTopicPredicate(topics));
  if (topics.length === 1) {
    return union;
  }

  const predicates = topics.map((topic) => createTopicPredicate([topic]));
  const intersection = union.filter(
    (entry) =>
      entry.section === 'nationwide' ||
      predicates.every((predicate) => predicate(entry)),
  );
  const localCount = intersection.filter(
    ({ section }) => section === 'local',
  ).length;
  return localCount >= MIN_INTERSECTION_COUNT ? intersection : union;
}
