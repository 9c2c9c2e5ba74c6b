import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/adapters/mapView';
import { PIN_SIZE_POINTS } from '@/lib/map/pins';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapPinProps {
  marker: MapMarker;
  /** Without it, the pin lies under the pins that have one. */
  onPress?: (markerId: string) => void;
}

/**
 * Each platform supports one way to draw the image. Android clips child views.
 * iOS loads the `image` prop through `RCTBridge.currentBridge`, which is nil
 * without the legacy architecture, so the pin would be invisible.
 */
export function MapPin({ marker, onPress }: MapPinProps): ReactElement {
  const markerProps = {
    coordinate: { latitude: marker.lat, longitude: marker.lon },
    accessibilityLabel: marker.accessibilityLabel,
    tracksViewChanges: false,
    zIndex: onPress ? 1 : 0,
    onPress: (): void => onPress?.(marker.id),
  };

  if (Platform.OS === 'android') {
    return (
      <Marker {...markerProps} image={marker.image} anchor={CENTER_ANCHOR} />
    );
  }
  return (
    <Marker {...markerProps}>
      <Image
        accessible
        accessibilityLabel={marker.accessibilityLabel}
        accessibilityRole={onPress ? 'button' : 'image'}
        source={marker.image}
        style={styles.image}
      />
    </Marker>
  );
}

const styles = StyleSheet.create({
  image: { width: PIN_SIZE_POINTS, height: PIN_SIZE_POINTS },
});
