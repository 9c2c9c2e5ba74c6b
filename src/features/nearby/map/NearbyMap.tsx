import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { openResource } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { useLanguage } from '@/components/ui/LanguageScope';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { Resource } from '@/lib/catalog/types';
import { resolveText } from '@/lib/i18n/localizedText';
import type { ListedResource, ResourceFilter } from '@/lib/query/types';
import { SHADOWS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';
import { useLocationStore, useSessionStore } from '@/stores/hooks';
import { isPermissionGranted } from '@/stores/locationState';

import { MapSummaryCard } from './MapSummaryCard';
import { SharedAddressSheet } from './SharedAddressSheet';
import { useMapMarkers } from './useMapMarkers';
import { useTargetRegion } from './useTargetRegion';

interface NearbyMapProps {
  listedResources: ListedResource[];
  filter: ResourceFilter;
  onLoadFailure: () => void;
  onShowList: () => void;
}

export function NearbyMap({
  listedResources,
  filter,
  onLoadFailure,
  onShowList,
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const { gutter } = useContentLayout();
  const { MapView } = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useSessionStore((state) => state.appStatus === 'active');
  const showsUserLocation = useLocationStore((state) =>
    isPermissionGranted(state.permission),
  );
  const [resourcesAtPin, setResourcesAtPin] = useState<
    readonly ListedResource[] | null
  >(null);
  const { targetRegion, moveToRegion, recenterMap } =
    useTargetRegion(listedResources);
  const { markers, handleRegionChange, getMarkerAction } = useMapMarkers({
    listedResources,
    selectedCategoryIds: filter.categoryIds,
    targetRegion,
    getResourceLabel: useCallback(
      (resource: Resource) => resolveText(resource.name, language).text,
      [language],
    ),
    getClusterLabel: useCallback(
      (count: number) => t('nearby.resourceCount', { count }),
      [t],
    ),
  });

  function handleMarkerPress(markerId: string): void {
    const action = getMarkerAction(markerId);
    if (action?.type === 'open_resource') {
      openResource(action.resourceId);
    } else if (action?.type === 'zoom') {
      moveToRegion(action.region);
    } else if (action?.type === 'list_resources') {
      setResourcesAtPin(action.listedResources);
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
          <Button
            variant="outline"
            size="pill"
            icon="crosshairs-gps"
            label={t('nearby.recenter')}
            onPress={recenterMap}
            style={styles.recenter}
          />
          <MapSummaryCard
            listedResources={listedResources}
            filter={filter}
            onShowList={onShowList}
          />
        </FixedBarScope>
      </View>
      {resourcesAtPin && (
        <SharedAddressSheet
          listedResources={resourcesAtPin}
          filter={filter}
          onClose={() => setResourcesAtPin(null)}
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
  recenter: { alignSelf: 'flex-end', boxShadow: SHADOWS.floating },
});
