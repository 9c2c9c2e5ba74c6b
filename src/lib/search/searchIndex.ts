import type { Steps } from '@/lib/async/steps';
import type { CategoriesById } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';
import type { QueryContext } from '@/lib/query/types';

export interface SearchIndex {
  resources: readonly Resource[];
  categories: CategoriesById;
  context: QueryContext;
}

export function* buildSearchIndex(
  resources: readonly Resource[],
  categories: CategoriesById,
  context: QueryContext,
): Steps<SearchIndex> {
  yield;
  return { resources, categories, context };
}
