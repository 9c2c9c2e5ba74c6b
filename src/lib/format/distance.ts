import type { ListedResource } from '@/lib/catalog/queryTypes';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

export type DistanceStyle = 'short' | 'long';

interface DistanceOptions {
  style: DistanceStyle;
  isOriginApproximate: boolean;
  language: Language;
}

/** Returns "0.8 mi" or "0.8 miles away", or null for a resource with no distance. */
export function formatDistance(
  { resource, distanceMiles }: ListedResource,
  { style, isOriginApproximate, language }: DistanceOptions,
): string | null {
  if (distanceMiles === null) {
    return null;
  }

  const t = getTranslator(language);
  const miles = distanceMiles
    .toFixed(1)
    .replace('.', t('distance.decimalSeparator'));
  if (!isOriginApproximate && !resource.isLocationApproximate) {
    return t(`distance.${style}`, { miles });
  }
  // A ZIP centroid is 0 miles from itself, which says nothing about the street address.
  return distanceMiles === 0
    ? t('distance.sameArea')
    : t(`distance.${style}Approximate`, { miles });
}
