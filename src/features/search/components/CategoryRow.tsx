import type { ReactElement } from 'react';

import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { CategoryId } from '@/lib/catalog/categories';

interface CategoryRowProps {
  categoryId: CategoryId;
  /** Replaces the category's own label. */
  label?: string;
  /** Replaces the category's own icon. */
  icon?: IconName;
  onPress: () => void;
}

/** A row with an icon tile in a category's color. */
export function CategoryRow({
  categoryId,
  label,
  icon,
  onPress,
}: CategoryRowProps): ReactElement {
  const category = useCategoryDisplay(categoryId);

  return (
    <Row
      icon={icon ?? category.icon}
      iconColor={category.color}
      label={label ?? category.label}
      hasChevron
      onPress={onPress}
    />
  );
}
