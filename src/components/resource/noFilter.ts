import type { ResourceFilter } from '@/lib/query/types';

export const NO_FILTER: ResourceFilter = {
  categoryIds: [],
  serviceTypeIds: [],
  spokenLanguageCode: null,
};
