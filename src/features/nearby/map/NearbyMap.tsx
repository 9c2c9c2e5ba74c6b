import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { openResource } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import {
  isEmergencyFilter,
  type NearbyResources,
} from '@/lib/catalog/nearbyResources';
import type { MapRegion } from '@/lib/geo/types';
import { SHADOWS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import { useLocationStore, useSessionStore } from '@/stores/hooks';
import { isPermissionGranted } from '@/stores/locationState';

import { MapSummaryCard } from './MapSummaryCard';
import { SharedAddressSheet } from './SharedAddressSheet';
import { useMapMarkers } from './useMapMarkers';
import { useTargetRegion } from './useTargetRegion';

interface NearbyMapProps {
  results: NearbyResources;
  onLoadFailure: () => void;
  onShowList: () => void;
}

export function NearbyMap({
  results,
  onLoadFailure,
  onShowList,
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { gutter } = useContentLayout();
  const { MapView } = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useSessionStore((state) => state.appStatus === 'active');
  const showsUserLocation = useLocationStore((state) =>
    isPermissionGranted(state.permission),
  );
  const { query } = results.local;
  const [listedRegion, setListedRegion] = useState<MapRegion | null>(null);
  const { targetRegion, moveToRegion, recenterMap } = useTargetRegion(results);
  const { markers, handleRegionChange, getMarkerAction } = useMapMarkers(
    query,
    targetRegion,
  );

  function handleMarkerPress(markerId: string): void {
    const action = getMarkerAction(markerId);
    if (action?.type === 'open_resource') {
      openResource(action.resourceId);
    } else if (action?.type === 'zoom') {
      moveToRegion(action.region);
    } else if (action?.type === 'list_resources') {
      setListedRegion(action.region);
    }
  }

  return (
    <View style={styles.container}>
      <MapView
        targetRegion={targetRegion}
        markers={markers}
        isScreenFocused={isFocused}
        isActive={isFocused && isAppActive}
        isDark={isDark}
        showsUserLocation={showsUserLocation}
        onRegionChange={handleRegionChange}
        onMarkerPress={handleMarkerPress}
        onLoadFailure={onLoadFailure}
      />
      <View style={[styles.controls, { start: gutter, end: gutter }]}>
        <FixedBarScope>
          <View style={styles.buttons}>
            {isEmergencyFilter(results.filter) && (
              <EmergencyCallButton size="pill" style={styles.button} />
            )}
            <Button
              variant="outline"
              size="pill"
              icon="crosshairs-gps"
              label={t('nearby.recenter')}
              onPress={recenterMap}
              style={styles.button}
            />
          </View>
          <MapSummaryCard results={results} onShowList={onShowList} />
        </FixedBarScope>
      </View>
      {listedRegion && (
        <SharedAddressSheet
          query={{ ...query, region: listedRegion }}
          onClose={() => setListedRegion(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: {
    position: 'absolute',
    top: SPACING.md,
    // The map provider's logo and legal link must stay visible under the controls.
    bottom: SPACING.xxl,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  button: { boxShadow: SHADOWS.floating },
});
