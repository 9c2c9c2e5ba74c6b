import { useEffect } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/adapters/mapView';
import type { Coordinates } from '@/lib/geo/distance';

import { CHICAGO_COORDINATES } from '../adapters/locationProvider';
import { readPreviewSettings } from '../previewSettings';
import { projectToScreen } from './camera';
import type { Camera } from './camera';
import { MapSurface } from './MapSurface';
import { useCamera } from './useCamera';

const mapSetting = readPreviewSettings().map;

export function PreviewMapView({
  targetRegion,
  markers,
  isDark,
  showsUserLocation,
  onRegionChange,
  onMarkerPress,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const { camera, changeCamera, handleLayout } = useCamera(
    targetRegion,
    onRegionChange,
  );

  useEffect(() => {
    if (mapSetting === 'load_failure') {
      onLoadFailure();
    }
  }, [onLoadFailure]);

  if (mapSetting === 'crash') {
    throw new Error('Simulated render crash');
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {camera !== null && (
        <MapSurface
          camera={camera}
          isDark={isDark}
          onCameraChange={changeCamera}
        >
          {showsUserLocation && (
            <div
              className="map-user-location"
              style={getPositionStyle(camera, CHICAGO_COORDINATES)}
            />
          )}
          {markers.map((marker) => (
            <button
              key={marker.id}
              type="button"
              className="map-marker"
              style={getPositionStyle(camera, marker)}
              aria-label={marker.accessibilityLabel}
              onClick={() => onMarkerPress(marker.id)}
            >
              <Image source={marker.image} />
            </button>
          ))}
        </MapSurface>
      )}
    </View>
  );
}

function getPositionStyle(
  camera: Camera,
  coordinates: Coordinates,
): CSSProperties {
  const { x, y } = projectToScreen(camera, coordinates);
  return { left: x, top: y };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
