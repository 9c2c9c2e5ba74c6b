import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { CategoryId } from '@/lib/catalog/categories';

import { useCategoryDisplay } from './useCategoryDisplay';

interface CategoryIconProps {
  categoryId: CategoryId;
  size?: number;
}

export function CategoryIcon({
  categoryId,
  size = 44,
}: CategoryIconProps): ReactElement {
  const { icon, color } = useCategoryDisplay(categoryId);
  return <IconTile icon={icon} size={size} solidColor={color} />;
}
