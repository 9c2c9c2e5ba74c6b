import type { CategoryId } from '@/lib/catalog/categories';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';

import topics from '../tables/topics.json';

/** Something that a user asks for. docs/search.md describes each field. */
interface Topic {
  serviceTypeIds?: ServiceTypeId[];
  categoryIds?: CategoryId[];
  isGeneral?: boolean;
  isDanger?: boolean;
  accompaniesDanger?: boolean;
  isAnsweredRemotely?: boolean;
  isContext?: boolean;
  isProperNoun?: boolean;
}

export type TopicId = keyof typeof topics;

export const TOPIC_IDS = Object.keys(topics) as TopicId[];

/** A test checks the ids that JSON cannot type. */
export const TOPICS = topics as Record<TopicId, Topic>;

export function listServiceTypeIds(topicId: TopicId): ServiceTypeId[] {
  return TOPICS[topicId].serviceTypeIds ?? [];
}

/** Returns the topic's own category first. */
export function listCategoryIds(topicId: TopicId): CategoryId[] {
  return (
    TOPICS[topicId].categoryIds ??
    listServiceTypeIds(topicId).map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id])
  );
}
