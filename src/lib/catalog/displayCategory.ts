import type { CategoryId } from './categories';
import type { Resource } from './types';

/** Returns the first category of `resource` among `selectedCategoryIds`, or else its main one. */
export function getDisplayCategoryId(
  resource: Pick<Resource, 'categoryIds'>,
  selectedCategoryIds: readonly CategoryId[],
): CategoryId {
  return (
    resource.categoryIds.find((id) => selectedCategoryIds.includes(id)) ??
    resource.categoryIds[0]
  );
}
