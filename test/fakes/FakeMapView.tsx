import { Pressable, View } from 'react-native';

/**
 * Shows each marker as a button. The view carries the remaining props, so a test
 * can read `targetRegion` or fire `regionChange` and `loadFailure` on it.
 */
export function FakeMapView({ markers, onMarkerPress, ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
    </View>
  );
}
