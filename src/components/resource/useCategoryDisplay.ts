import { type IconName, isIconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { type CategoryId, DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { formatName } from '@/lib/format/resourceText';
import { useCatalogStore } from '@/stores/hooks';

interface CategoryDisplay {
  label: string;
  icon: IconName;
  color: string;
}

/** Returns how a category looks. A feed's icon applies only if the icon font has it. */
export function useCategoryDisplay(categoryId: CategoryId): CategoryDisplay {
  const language = useLanguage();
  const category = useCatalogStore((state) => state.categories[categoryId]);
  const icon = [category.icon, DEFAULT_CATEGORIES[categoryId].icon].find(
    isIconName,
  );

  return {
    label: formatName(category.label, language),
    icon: icon ?? 'map-marker',
    color: category.color,
  };
}
