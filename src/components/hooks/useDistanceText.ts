import { useLanguage } from '@/components/ui/LanguageScope';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import { type DistanceStyle, formatDistance } from '@/lib/format/distance';
import { useLocationStore } from '@/stores/hooks';

/** Returns the distance to `listedResource` as text, or null if it has none. */
export function useDistanceText(
  listedResource: ListedResource | undefined,
  style: DistanceStyle,
): string | null {
  const language = useLanguage();
  const isOriginApproximate = useLocationStore(
    (state) => state.currentLocation?.isApproximate ?? false,
  );

  return listedResource
    ? formatDistance(listedResource, { style, isOriginApproximate, language })
    : null;
}
