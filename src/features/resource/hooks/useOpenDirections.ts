import { useOpenLink } from '@/components/links/LinkProvider';
import { getDirectionsLink } from '@/components/resource/resourceLinks';
import type { Resource } from '@/lib/catalog/types';
import type { TravelMode } from '@/lib/userData/types';

export function useOpenDirections(
  resource: Resource,
): (travelMode: TravelMode) => void {
  const openLink = useOpenLink();

  return (travelMode) => {
    const link = getDirectionsLink(resource, travelMode);
    if (link !== null) {
      void openLink(link);
    }
  };
}
