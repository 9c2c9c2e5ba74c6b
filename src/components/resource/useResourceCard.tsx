import { useCurrentMinute } from '@/components/hooks/useCurrentMinute';
import { useDistanceText } from '@/components/hooks/useDistanceText';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { openResource } from '@/components/navigation';
import type { Fact } from '@/components/ui/FactLine';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ListCardProps } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import { getDisplayService } from '@/lib/format/displayService';
import { formatServiceStates } from '@/lib/format/resourceFields';
import { getRowStatusText } from '@/lib/format/resourceHours';
import { formatName } from '@/lib/format/resourceText';
import { isolateLeftToRight, isolateTaggedText } from '@/lib/i18n/bidi';
import { resolveText } from '@/lib/i18n/localizedText';
import { useCatalogStore } from '@/stores/hooks';

import {
  listCostBadges,
  listLanguageBadges,
  listStatusFacts,
} from './resourceBadges';
import { ServiceIcon } from './ServiceIcon';
import { useContactButtons } from './useContactButtons';

/** Returns the city or the states of `resource`, or an empty string if it serves all of `userState`. */
function formatArea(resource: Resource, userState?: string | null): string {
  const servesUserState =
    resource.nationwide ||
    resource.serviceStates?.some((state) => state === userState);
  return servesUserState
    ? ''
    : formatServiceStates(resource) || formatCityState(resource);
}

/** Returns the distance if there is one, and the area unless the resource is within the radius. */
function useLocationFacts(listedResource: ListedResource): Fact[] {
  const { resource, distanceMiles } = listedResource;
  const { origin, radiusMiles, language } = useQueryContext();
  const distanceText = useDistanceText(listedResource, 'short');
  const isWithinRadius = distanceMiles !== null && distanceMiles <= radiusMiles;
  const area = isWithinRadius ? '' : formatArea(resource, origin?.state);
  const facts: Fact[] = [
    { label: distanceText ?? '', color: 'primary' },
    { label: isolateLeftToRight(area, language), color: 'text' },
  ];
  return facts.filter(({ label }) => label !== '');
}

/** Returns a resource's card. `filter` selects the service and language to show. */
export function useResourceCard(
  listedResource: ListedResource,
  filter: ResourceFilter,
  { isLocationHidden = false } = {},
): ListCardProps {
  const { resource } = listedResource;
  const language = useLanguage();
  const now = useCurrentMinute();
  const categories = useCatalogStore((state) => state.categories);
  const spokenLanguageCode = useSpokenLanguageCode();
  const locationFacts = useLocationFacts(listedResource);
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
    titleLanguage: resolveText(resource.name, language).language,
    subtitle: isolateTaggedText(service.label, language),
    facts: isLocationHidden ? statusFacts : [...locationFacts, ...statusFacts],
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
