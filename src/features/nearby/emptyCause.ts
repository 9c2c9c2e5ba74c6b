import type { IconName } from '@/components/ui/Icon';
import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';
import { RADIUS_OPTIONS_MILES } from '@/lib/geo/radius';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';

interface EmptyCause {
  icon: IconName;
  title: string;
  actionLabel: string;
  /** Has results in the same radius. */
  relaxedFilter: ResourceFilter;
}

const CAUSE_TEXTS = {
  closed: {
    icon: 'clock-outline',
    titleKey: 'nearby.emptyClosed',
    actionKey: 'nearby.clearOpenToday',
  },
  language: {
    icon: 'account-voice',
    titleKey: 'nearby.emptyLanguage',
    actionKey: 'nearby.clearLanguage',
  },
  serviceType: {
    icon: 'map-search-outline',
    titleKey: 'nearby.emptyServiceType',
    actionKey: 'nearby.clearServiceTypes',
  },
  combination: {
    icon: 'tune-variant',
    titleKey: 'nearby.emptyCombination',
    actionKey: 'nearby.removeFilters',
  },
} as const;

/** Returns null unless a filter hides every resource that the selected categories have in the radius. */
export function describeEmptyCause({
  relaxation,
  unknownResources,
  filter: { spokenLanguageCode },
  context: { language },
}: NearbyResources): EmptyCause | null {
  if (relaxation === null || relaxation.cause === 'category') {
    return null;
  }

  const t = getTranslator(language);
  if (relaxation.cause === 'unknown') {
    return (
      unknownResources && {
        icon: 'help-circle-outline',
        title: t(`nearby.emptyUnknown.${unknownResources.field}`),
        actionLabel: t('nearby.showResults', {
          resourceCount: t('nearby.resourceCount', {
            count: unknownResources.resourceCount,
          }),
        }),
        relaxedFilter: relaxation.filter,
      }
    );
  }

  const { icon, titleKey, actionKey } = CAUSE_TEXTS[relaxation.cause];
  return {
    icon,
    title: t(titleKey, {
      language: getLanguageName(spokenLanguageCode ?? language, language),
    }),
    actionLabel: t(actionKey),
    relaxedFilter: relaxation.filter,
  };
}

/** Returns true if some radius that the user can select has a result. */
export function isClosestInReach({ closest }: NearbyResources): boolean {
  const maxRadiusMiles = Math.max(...RADIUS_OPTIONS_MILES);
  return closest.some(
    ({ distanceMiles }) => (distanceMiles ?? Infinity) <= maxRadiusMiles,
  );
}
