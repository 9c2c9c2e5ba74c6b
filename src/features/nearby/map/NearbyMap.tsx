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
import { isEmergencyFilter } from '@/lib/catalog/nearbyResources';
import type { MapRegion } from '@/lib/geo/types';
import { PIN_SIZE_POINTS } from '@/lib/map/pins';
import { SHADOWS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import { useLocationStore, useSessionStore } from '@/stores/hooks';
import { isPermissionGranted } from '@/stores/locationState';

import { MapSummaryCard } from './MapSummaryCard';
import { PinSheet } from './PinSheet';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useOriginMarker } from './useOriginMarker';
import type { ResultsProps } from '../components/filterProps';

interface NearbyMapProps extends ResultsProps {
  onLoadFailure: () => void;
  onShowList: () => void;
}

export function NearbyMap({
  results,
  onChangeFilter,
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
  const camera = useMapCamera(results);
  const originMarker = useOriginMarker(showsUserLocation);
  const { markers, handleRegionChange, getMarkerAction } = useMapMarkers(
    query,
    camera.targetRegion,
  );

  function handleMarkerPress(markerId: string): void {
    const action = getMarkerAction(markerId);
    if (action?.type === 'open_resource') {
      openResource(action.resourceId);
    } else if (action?.type === 'zoom') {
      camera.moveToRegion(action.region);
    } else if (action?.type === 'list_resources') {
      setListedRegion(action.region);
    }
  }

  return (
    <View style={styles.container} onLayout={camera.handleMapLayout}>
      <MapView
        targetRegion={camera.targetRegion}
        markers={markers}
        originMarker={originMarker}
        isScreenFocused={isFocused}
        isActive={isFocused && isAppActive}
        isDark={isDark}
        showsUserLocation={showsUserLocation}
        onRegionChange={(region) => {
          camera.handleRegionChange(region);
          handleRegionChange(region);
        }}
        onMarkerPress={handleMarkerPress}
        onLoadFailure={onLoadFailure}
      />
      <View style={[styles.controls, { paddingHorizontal: gutter }]}>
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
              onPress={camera.recenterMap}
              style={styles.button}
            />
          </View>
          <View
            key={camera.moveCount}
            testID="map-clear-area"
            style={styles.clearArea}
            onLayout={camera.handleClearAreaLayout}
          />
          <MapSummaryCard
            results={results}
            region={camera.clearRegion}
            onChangeFilter={onChangeFilter}
            onShowList={onShowList}
          />
        </FixedBarScope>
      </View>
      {listedRegion && (
        <PinSheet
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
    inset: 0,
    paddingTop: SPACING.md,
    // The map provider's logo and legal link must stay visible under the controls.
    paddingBottom: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  // A pin whose center is in this area is wholly in view.
  clearArea: {
    flex: 1,
    marginVertical: PIN_SIZE_POINTS / 2,
    marginHorizontal: SPACING.sm,
    pointerEvents: 'none',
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
