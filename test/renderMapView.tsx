import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MapView } from '@/adapters/device/map/MapView';

jest.mock('react-native-maps', () =>
  jest.requireActual('@test/integration/nativeModules/maps'),
);

export const IS_ANDROID = Platform.OS === 'android';
export const CHICAGO = { lat: 41.88, lon: -87.63, latDelta: 1, lonDelta: 2 };
export const NATIVE_CHICAGO = {
  latitude: 41.88,
  longitude: -87.63,
  latitudeDelta: 1,
  longitudeDelta: 2,
};

export function createMarker(id) {
  return { id, lat: 41.88, lon: -87.63, image: 7, accessibilityLabel: id };
}

export function renderMap() {
  const props = {
    targetRegion: CHICAGO,
    markers: [createMarker('clinic')],
    isScreenFocused: true,
    isActive: true,
    isDark: false,
    showsUserLocation: false,
    onRegionChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onLoadFailure: jest.fn(),
  };
  render(<MapView {...props} />);
  return {
    ...props,
    updateProps: (overrides) =>
      screen.rerender(<MapView {...props} {...overrides} />),
  };
}

export function emitMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByTestId('map'), eventName, ...eventArguments);
}

export function renderReadyMap() {
  const map = renderMap();
  emitMapEvent('mapReady');
  return map;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
