import type { ResourceFilter } from '@/lib/query/types';

import { listCategoryIds } from './parsing/selectTopics';
import type { Topic } from './vocabulary/types';

const filterCache = new Map<string, ResourceFilter>();

/** Returns the categories and service types of `topics`. Equal filters are one object, as rows are memoized on it. */
export function getTopicFilter(topics: readonly Topic[]): ResourceFilter {
  const categoryIds = Array.from(new Set(topics.flatMap(listCategoryIds)));
  const serviceTypeIds = Array.from(
    new Set(topics.flatMap((topic) => topic.serviceTypeIds ?? [])),
  );

  const key = [...categoryIds, ...serviceTypeIds].join();
  const filter = filterCache.get(key) ?? {
    categoryIds,
    serviceTypeIds,
    spokenLanguageCode: null,
  };
  filterCache.set(key, filter);
  return filter;
}
