import { type ReactElement, useState } from 'react';

import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import { Chip } from '@/components/ui/Chip';
import { CATEGORY_IDS, type CategoryId } from '@/lib/catalog/categories';
import { moveToFront, toggleValue } from '@/lib/collections/lists';

import type { FilterProps } from './filterProps';

function CategoryChip({
  categoryId,
  filter,
  onChangeFilter,
}: FilterProps & { categoryId: CategoryId }): ReactElement {
  const { label, icon, color } = useCategoryDisplay(categoryId);

  return (
    <Chip
      label={label}
      icon={icon}
      accentColor={color}
      isSelected={filter.categoryIds.includes(categoryId)}
      onPress={() =>
        onChangeFilter({
          ...filter,
          categoryIds: toggleValue(filter.categoryIds, categoryId),
        })
      }
    />
  );
}

/** The categories selected at mount come first, so they are in view. No chip moves after that. */
export function CategoryChips(props: FilterProps): ReactElement[] {
  const [orderedIds] = useState(() =>
    moveToFront(CATEGORY_IDS, props.filter.categoryIds),
  );

  return orderedIds.map((categoryId) => (
    <CategoryChip key={categoryId} categoryId={categoryId} {...props} />
  ));
}
