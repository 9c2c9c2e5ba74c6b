import type { CategoryId } from '@/lib/catalog/categories';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';

import type { KeywordMatch } from './keywordMatches';
import type { SearchEntry } from './searchIndex';
import { TOPIC_IDS, type TopicId, TOPICS } from './vocabulary/topics';
import type { Topic } from './vocabulary/types';

/** Fewer local resources that serve every topic would hide too many that serve one. */
const MIN_INTERSECTION_COUNT = 3;

function getTopic(topicId: TopicId): Topic {
  return TOPICS[topicId];
}

/** Returns the topics of danger; if there are none, the needs; if there are none, one context topic. */
export function selectTopics(matches: readonly KeywordMatch[]): Topic[] {
  const topicIds = new Set(matches.map((match) => match.topicId));
  const topics = Array.from(topicIds, getTopic);

  const dangerTopics = topics.filter((topic) => topic.isDanger);
  if (dangerTopics.length > 0) {
    return dangerTopics;
  }

  const needTopics = topics.filter((topic) => !topic.isContext);
  if (needTopics.length > 0) {
    return needTopics;
  }

  const contextTopicId = TOPIC_IDS.find((topicId) => topicIds.has(topicId));
  return contextTopicId === undefined ? [] : [getTopic(contextTopicId)];
}

export function listTopicCategoryIds(topics: readonly Topic[]): CategoryId[] {
  return topics.flatMap(({ categoryIds = [], serviceTypeIds = [] }) => [
    ...categoryIds,
    ...serviceTypeIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]),
  ]);
}

export function listTopicResourceIds(topics: readonly Topic[]): string[] {
  return topics.flatMap((topic) => topic.resourceIds ?? []);
}

function hasAny(values: readonly string[], set: ReadonlySet<string>): boolean {
  for (const value of values) {
    if (set.has(value)) {
      return true;
    }
  }
  return false;
}

/** Returns a predicate that is true for a resource that serves any of `topics`. */
function createTopicPredicate(
  topics: readonly Topic[],
): (entry: { resource: Resource }) => boolean {
  const wholeCategoryIds = new Set(
    topics.flatMap((topic) => topic.categoryIds ?? []),
  );
  const serviceTypeIds = new Set(
    topics.flatMap((topic) => topic.serviceTypeIds ?? []),
  );
  const relatedCategoryIds = new Set(listTopicCategoryIds(topics));
  const resourceIds = new Set(listTopicResourceIds(topics));

  return ({ resource }) => {
    if (resource.nationwide && resourceIds.has(resource.id)) {
      return true;
    }
    return resource.serviceTypeIds === undefined
      ? hasAny(resource.categoryIds, relatedCategoryIds)
      : hasAny(resource.serviceTypeIds, serviceTypeIds) ||
          (wholeCategoryIds.size > 0 &&
            hasAny(resource.categoryIds, wholeCategoryIds));
  };
}

/** Returns a predicate for the entries that serve all `topics` or, if few nearby do, any of them. */
export function createCombinedTopicPredicate(
  entries: readonly SearchEntry[],
  topics: readonly Topic[],
): (entry: SearchEntry) => boolean {
  const servesAny = createTopicPredicate(topics);
  if (topics.length === 1) {
    return servesAny;
  }

  const predicates = topics.map((topic) => createTopicPredicate([topic]));
  const servesAll = (entry: SearchEntry): boolean =>
    servesAny(entry) && predicates.every((predicate) => predicate(entry));
  const intersectionCount = entries.filter(
    (entry) => entry.section === 'local' && servesAll(entry),
  ).length;

  return intersectionCount < MIN_INTERSECTION_COUNT
    ? servesAny
    : (entry) =>
        entry.section === 'nationwide' ? servesAny(entry) : servesAll(entry);
}
