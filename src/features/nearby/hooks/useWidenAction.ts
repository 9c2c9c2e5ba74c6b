import { useTranslation } from 'react-i18next';

import type { MessageAction } from '@/components/ui/ActionMessage';
import { getNextRadius } from '@/lib/geo/radius';
import { useLocationStore } from '@/stores/hooks';

/** Returns the action that selects the next radius, or null with no location or at the largest. */
export function useWidenAction(): MessageAction | null {
  const { t } = useTranslation();
  const setRadius = useLocationStore((state) => state.setRadius);
  const nextRadius = useLocationStore(
    (state) => state.currentLocation && getNextRadius(state.radiusMiles),
  );
  if (nextRadius === null) {
    return null;
  }

  const radius = t('radius.long', { count: nextRadius });
  return {
    label: t('nearby.widen', { radius }),
    onPress: () => setRadius(nextRadius),
  };
}
