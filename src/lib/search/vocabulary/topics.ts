import type { CategoryId } from '@/lib/catalog/categories';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';

import { type Topic, TOPICS } from './topicTable';

export type TopicId = keyof typeof TOPICS;

// The filter removes nothing; it narrows the type of the keys with no cast.
export const TOPIC_IDS = Object.keys(TOPICS).filter((id): id is TopicId =>
  Object.hasOwn(TOPICS, id),
);

export function getTopic(topicId: TopicId): Topic {
  return TOPICS[topicId];
}

export function isNeed(topicId: TopicId): boolean {
  const { isDanger, isContext } = getTopic(topicId);
  return !isDanger && !isContext;
}

/** Orders topics as TOPICS lists them. */
export function compareTopicIds(left: TopicId, right: TopicId): number {
  return TOPIC_IDS.indexOf(left) - TOPIC_IDS.indexOf(right);
}

export function listServiceTypeIds(
  topicIds: readonly TopicId[],
): ServiceTypeId[] {
  return [
    ...new Set(topicIds.flatMap((id) => getTopic(id).serviceTypeIds ?? [])),
  ];
}

/** Returns the topic's own category first. */
export function listTopicCategoryIds(topicId: TopicId): CategoryId[] {
  const { categoryIds = [], serviceTypeIds = [] } = getTopic(topicId);
  return [
    ...categoryIds,
    ...serviceTypeIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]),
  ];
}
