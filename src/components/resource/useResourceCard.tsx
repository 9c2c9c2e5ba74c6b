import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { useOpenLink } from '@/components/links/LinkProvider';
import { openResource } from '@/components/navigation';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ListCardProps } from '@/components/ui/ListCard';
import { getDisplayCategoryId } from '@/lib/catalog/displayCategory';
import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import { formatServiceStates } from '@/lib/format/resourceFields';
import { formatName } from '@/lib/format/resourceText';
import { formatServiceSummary } from '@/lib/format/serviceSummary';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';
import type { ListedResource, ResourceFilter } from '@/lib/query/types';
import { useCatalogStore } from '@/stores/hooks';

import { CategoryIcon } from './CategoryIcon';
import { listResourceBadges } from './resourceBadges';
import { getCallLink, getWebsiteLink } from './resourceLinks';

/** Returns the states or the city of a resource that has no distance to show. */
function formatArea(resource: Resource, language: Language): string | null {
  const area = formatServiceStates(resource) || formatCityState(resource);
  return resource.nationwide || area === ''
    ? null
    : isolateLeftToRight(area, language);
}

/** Returns the Call button, or the Website button for a resource with no phone. */
function useContactButtons(
  resource: Resource,
  name: string,
): IconButtonProps[] {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const callLink = getCallLink(resource);
  const link = callLink ?? getWebsiteLink(resource);
  if (link === null) {
    return [];
  }

  return [
    {
      icon: callLink ? 'phone' : 'web',
      accessibilityLabel: callLink
        ? t('resource.callName', { name })
        : t('resource.websiteName', { name }),
      acceptsEveryTap: link.isUrgent,
      onPress: () => void openLink(link),
    },
  ];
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
