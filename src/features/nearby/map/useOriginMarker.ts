import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/adapters/mapView';
import { useLocationStore } from '@/stores/hooks';

import { ORIGIN_PIN_IMAGE } from './pinImages';

/** Returns null with no origin, and for a GPS fix that the map's own location dot marks. */
export function useOriginMarker(showsUserLocation: boolean): MapMarker | null {
  const { t } = useTranslation();
  const origin = useLocationStore((state) => state.currentLocation);

  return useMemo(() => {
    if (origin === null || (origin.source === 'gps' && showsUserLocation)) {
      return null;
    }
    return {
      id: 'origin',
      lat: origin.lat,
      lon: origin.lon,
      image: ORIGIN_PIN_IMAGE,
      accessibilityLabel: t('nearby.origin'),
    };
  }, [origin, showsUserLocation, t]);
}
