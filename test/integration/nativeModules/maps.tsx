import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const nativeMap = {
  animateToRegion: jest.fn(),
  handleMapMount: jest.fn(),
  handleMarkerMount: jest.fn(),
};

/** Follows MapView.tsx of react-native-maps, which renders its children only after `onMapReady`. */
export default function NativeMapView({ ref, children, onMapReady, ...props }) {
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => ({
    animateToRegion: nativeMap.animateToRegion,
  }));
  useEffect(() => nativeMap.handleMapMount(), []);

  function handleMapReady() {
    setIsReady(true);
    onMapReady();
  }

  return (
    <View testID="map" {...props} onMapReady={handleMapReady}>
      {isReady && children}
    </View>
  );
}

export function Marker(props) {
  useEffect(() => nativeMap.handleMarkerMount(), []);
  return <View testID="marker" {...props} />;
}
