import { useCurrentMinute } from '@/components/hooks/useCurrentMinute';
import { useDistanceText } from '@/components/hooks/useDistanceText';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { openResource } from '@/components/navigation';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ListCardProps } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import { getDisplayService } from '@/lib/format/displayService';
import { joinParts } from '@/lib/format/list';
import { formatServiceStates } from '@/lib/format/resourceFields';
import { getRowStatusText } from '@/lib/format/resourceHours';
import { formatName } from '@/lib/format/resourceText';
import { isolateLeftToRight, isolateTaggedText } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';
import { useCatalogStore, useLocationStore } from '@/stores/hooks';

import {
  listCostBadges,
  listLanguageBadges,
  listStatusFacts,
} from './resourceBadges';
import { ServiceIcon } from './ServiceIcon';
import { useContactButtons } from './useContactButtons';

/** Returns the states or the city of `resource`. */
function formatArea(resource: Resource, language: Language): string | null {
  const area = formatServiceStates(resource) || formatCityState(resource);
  return resource.nationwide || area === ''
    ? null
    : isolateLeftToRight(area, language);
}

/** Returns the distance if there is one, and the area unless the resource is within the radius. */
function useLocationText(listedResource: ListedResource): string {
  const { resource, distanceMiles } = listedResource;
  const language = useLanguage();
  const distanceText = useDistanceText(listedResource, 'short');
  const isWithinRadius = useLocationStore(
    ({ radiusMiles }) => distanceMiles !== null && distanceMiles <= radiusMiles,
  );
  return joinParts(
    [distanceText, !isWithinRadius && formatArea(resource, language)],
    ' · ',
  );
}

/** Returns a resource's card. `filter` selects the service and language to show. */
export function useResourceCard(
  listedResource: ListedResource,
  filter: ResourceFilter,
): ListCardProps {
  const { resource } = listedResource;
  const language = useLanguage();
  const now = useCurrentMinute();
  const categories = useCatalogStore((state) => state.categories);
  const spokenLanguageCode = useSpokenLanguageCode();
  const locationText = useLocationText(listedResource);
  const title = formatName(resource.name, language);
  const buttons = useContactButtons(resource, title);
  const service = getDisplayService(resource, { filter, categories, language });
  const statusFacts = listStatusFacts(
    getRowStatusText(resource, now, language),
    language,
  );

  return {
    icon: <ServiceIcon service={service} />,
    title,
    subtitle: isolateTaggedText(service.label, language),
    facts: locationText
      ? [{ label: locationText, color: 'primary' }, ...statusFacts]
      : statusFacts,
    badges: [
      ...listCostBadges(resource, language),
      ...listLanguageBadges(
        resource,
        filter.spokenLanguageCode ?? spokenLanguageCode,
        language,
      ),
    ],
    buttons,
    onPress: () => openResource(resource.id),
  };
}
