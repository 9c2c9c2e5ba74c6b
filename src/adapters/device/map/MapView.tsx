import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '@/adapters/mapView';
import type { MapRegion } from '@/lib/geo/types';

import { MapPin } from './MapPin';
import { useMapLoading } from './useMapLoading';
import { useVersionedValue } from './useVersionedValue';

const CAMERA_ANIMATION_MS = 350;

/** Where the camera came to rest, and the `targetRegion` at that time. */
interface CameraPosition {
  visibleRegion: MapRegion;
  targetRegion: MapRegion;
}

function toNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lon,
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

function toMapRegion(region: Region): MapRegion {
  const { longitudeDelta } = region;
  return {
    lat: region.latitude,
    lon: region.longitude,
    latDelta: region.latitudeDelta,
    // Android reports east minus west, which is negative across the antimeridian.
    lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

function MapInstance({
  startRegion,
  targetRegion,
  markers,
  originMarker,
  isActive,
  isDark,
  showsUserLocation,
  onRegionChange,
  onMarkerPress,
  onLoadFailure,
}: MapViewProps & { startRegion: MapRegion }): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const appliedRegionRef = useRef(targetRegion);
  const [initialRegion] = useState(() => toNativeRegion(startRegion));
  const [hasLayout, setHasLayout] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { isReady, handleMapReady, cancelTileTimeout } = useMapLoading(
    isActive,
    onLoadFailure,
  );

  // On Android, react-native-maps 1.27.2 corrupts its marker list on a mid-list
  // insertion, so the version in each key replaces the whole set, and only
  // while the map is active.
  const { value: markerSet, version: markerSetVersion } = useVersionedValue(
    useMemo(() => ({ markers, originMarker }), [markers, originMarker]),
    isActive,
  );

  // Android drops a camera move that precedes readiness or layout.
  const canMoveCamera = isActive && isReady && hasLayout;
  useEffect(() => {
    if (canMoveCamera && appliedRegionRef.current !== targetRegion) {
      appliedRegionRef.current = targetRegion;
      mapRef.current?.animateToRegion(
        toNativeRegion(targetRegion),
        isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
      );
    }
  }, [canMoveCamera, isMotionReduced, targetRegion]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={handleMapReady}
      onMapLoaded={cancelTileTimeout}
      onRegionChangeStart={(_region, { isGesture }) => {
        // Each pan or pinch postpones onMapLoaded.
        if (isGesture) {
          cancelTileTimeout();
        }
      }}
      onRegionChangeComplete={(region) => onRegionChange(toMapRegion(region))}
    >
      {markerSet.originMarker && (
        <MapPin key={markerSetVersion} marker={markerSet.originMarker} />
      )}
      {markerSet.markers.map((marker) => (
        <MapPin
          key={`${markerSetVersion}:${marker.id}`}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </NativeMapView>
  );
}

/** Apple Maps on iOS and Google Maps on Android. Mount it only if `appConfig.isMapAvailable`. */
export function MapView(props: MapViewProps): ReactElement {
  const { targetRegion, isScreenFocused, onRegionChange } = props;
  const [lastPosition, setLastPosition] = useState<CameraPosition | null>(null);
  // Android reads userInterfaceStyle only when it creates the map.
  const { value: isDark, version: themeVersion } = useVersionedValue(
    props.isDark,
    props.isActive,
  );

  // Android detaches an unfocused screen. A reattached map restores its old
  // markers over the new ones and leaks a renderer, so a new map replaces it.
  const isMounted = isScreenFocused || Platform.OS !== 'android';
  const startRegion =
    lastPosition?.targetRegion === targetRegion
      ? lastPosition.visibleRegion
      : targetRegion;

  function handleRegionChange(visibleRegion: MapRegion): void {
    setLastPosition({ visibleRegion, targetRegion });
    onRegionChange(visibleRegion);
  }

  return (
    <View style={styles.container}>
      {isMounted && (
        <MapInstance
          key={themeVersion}
          {...props}
          isDark={isDark}
          startRegion={startRegion}
          onRegionChange={handleRegionChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, direction: 'ltr' },
});
