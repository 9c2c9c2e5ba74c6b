import { useDistanceText } from '@/components/hooks/useDistanceText';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { openResource } from '@/components/navigation';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ListCardProps } from '@/components/ui/ListCard';
import { getDisplayCategoryId } from '@/lib/catalog/displayCategory';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import { formatServiceStates } from '@/lib/format/resourceFields';
import { formatName } from '@/lib/format/resourceText';
import { formatServiceSummary } from '@/lib/format/serviceSummary';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';
import { useCatalogStore } from '@/stores/hooks';

import { CategoryIcon } from './CategoryIcon';
import { listResourceBadges } from './resourceBadges';
import { useContactButtons } from './useContactButtons';

/** Returns the states or the city of a resource that has no distance to show. */
function formatArea(resource: Resource, language: Language): string | null {
  const area = formatServiceStates(resource) || formatCityState(resource);
  return resource.nationwide || area === ''
    ? null
    : isolateLeftToRight(area, language);
}

/** Returns a resource's card. `filter` selects the icon, services and language to emphasize. */
export function useResourceCard(
  listedResource: ListedResource,
  filter: ResourceFilter,
): ListCardProps {
  const { resource } = listedResource;
  const language = useLanguage();
  const categories = useCatalogStore((state) => state.categories);
  const spokenLanguageCode = useSpokenLanguageCode();
  const distanceText = useDistanceText(listedResource, 'short');
  const title = formatName(resource.name, language);
  const buttons = useContactButtons(resource, title);
  const categoryId = getDisplayCategoryId(resource, filter.categoryIds);

  return {
    icon: <CategoryIcon categoryId={categoryId} />,
    title,
    subtitle: formatServiceSummary(resource, filter, categories, language),
    highlight: distanceText ?? formatArea(resource, language),
    badges: listResourceBadges(
      resource,
      filter.spokenLanguageCode ?? spokenLanguageCode,
      language,
    ),
    buttons,
    onPress: () => openResource(resource.id),
  };
}
