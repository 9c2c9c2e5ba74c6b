import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MapView } from './MapView';

const mockAnimateToRegion = jest.fn();
const mockHandleMapMount = jest.fn();
const mockHandleMarkerMount = jest.fn();

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    useEffect(() => mockHandleMapMount(), []);
    return <View testID="map" {...props} />;
  }

  function Marker(props) {
    useEffect(() => mockHandleMarkerMount(), []);
    return <View testID="marker" {...props} />;
  }

  return { __esModule: true, default: NativeMapView, Marker };
});

const IS_ANDROID = Platform.OS === 'android';
const CHICAGO = { lat: 41.88, lon: -87.63, latDelta: 1, lonDelta: 2 };
const NATIVE_CHICAGO = {
  latitude: 41.88,
  longitude: -87.63,
  latitudeDelta: 1,
  longitudeDelta: 2,
};

function createMarker(id) {
  return { id, lat: 41.88, lon: -87.63, image: 7, accessibilityLabel: id };
}

function renderMap() {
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

function emitMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByTestId('map'), eventName, ...eventArguments);
}

function expireTimeouts() {
  act(() => jest.advanceTimersByTime(60_000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('markers', () => {
  it('draws a pin with the image prop on Android and a child view on iOS', () => {
    renderMap();

    expect(screen.getByTestId('marker').props.image).toBe(
      IS_ANDROID ? 7 : undefined,
    );
    expect(screen.queryByRole('button')?.props.source).toBe(
      IS_ANDROID ? undefined : 7,
    );
  });

  it('reports the id of a pressed marker', () => {
    const { onMarkerPress } = renderMap();

    fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('clinic');
  });

  it.each([
    ['every marker when one is added', ['clinic', 'library'], 2],
    ['no marker when the set is equal', ['clinic'], 0],
  ])('mounts %s', (_title, markerIds, expectedMountCount) => {
    const { updateProps } = renderMap();
    mockHandleMarkerMount.mockClear();

    updateProps({ markers: markerIds.map(createMarker) });

    expect(mockHandleMarkerMount).toHaveBeenCalledTimes(expectedMountCount);
  });

  it('keeps its markers while inactive', () => {
    const { updateProps } = renderMap();

    updateProps({ isActive: false, markers: [] });

    expect(screen.getAllByTestId('marker')).toHaveLength(1);
  });

  it('applies deferred markers on becoming active', () => {
    const { updateProps } = renderMap();
    updateProps({ isActive: false, markers: [] });

    updateProps({ isActive: true, markers: [] });

    expect(screen.queryByTestId('marker')).toBeNull();
  });
});

describe('camera', () => {
  it('starts at targetRegion with no animation', () => {
    renderMap();

    emitMapEvent('mapReady');
    emitMapEvent('layout');

    expect(screen.getByTestId('map')).toHaveProp(
      'initialRegion',
      NATIVE_CHICAGO,
    );
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it.each([
    [0, ['mapReady'], true],
    [0, ['layout'], true],
    [0, ['mapReady', 'layout'], false],
    [1, ['mapReady', 'layout'], true],
    [1, ['layout', 'mapReady', 'mapReady'], true],
  ])(
    'moves %i times to a new targetRegion after %j with isActive %s',
    (expectedMoveCount, eventNames, isActive) => {
      const { updateProps } = renderMap();
      updateProps({ targetRegion: { ...CHICAGO }, isActive });

      eventNames.forEach((eventName) => emitMapEvent(eventName));

      expect(mockAnimateToRegion).toHaveBeenCalledTimes(expectedMoveCount);
    },
  );

  it.each([2, -358])(
    'reports a native longitudeDelta of %i as 2 degrees',
    (longitudeDelta) => {
      const { onRegionChange } = renderMap();

      emitMapEvent('regionChangeComplete', {
        ...NATIVE_CHICAGO,
        longitudeDelta,
      });

      expect(onRegionChange).toHaveBeenCalledWith(CHICAGO);
    },
  );
});

it('creates a new map when the theme changes', () => {
  const { updateProps } = renderMap();

  updateProps({ isDark: true });

  expect(mockHandleMapMount).toHaveBeenCalledTimes(2);
  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});

describe('load failure', () => {
  it('is reported when the map never becomes ready', () => {
    const { onLoadFailure } = renderMap();

    expireTimeouts();

    expect(onLoadFailure).toHaveBeenCalledTimes(1);
  });

  it('is reported for missing tiles on Android only', () => {
    const { onLoadFailure } = renderMap();
    emitMapEvent('mapReady');

    expireTimeouts();

    expect(onLoadFailure).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  });

  it.each([
    ['tiles load', ['mapLoaded']],
    [
      'the user pans',
      ['regionChangeStart', NATIVE_CHICAGO, { isGesture: true }],
    ],
  ])(
    'is not reported after %s, even if the map is reattached',
    (_title, event) => {
      const { onLoadFailure } = renderMap();
      emitMapEvent('mapReady');
      emitMapEvent(...event);
      emitMapEvent('mapReady');

      expireTimeouts();

      expect(onLoadFailure).not.toHaveBeenCalled();
    },
  );

  it('is not reported while inactive', () => {
    const { onLoadFailure, updateProps } = renderMap();
    updateProps({ isActive: false });

    expireTimeouts();

    expect(onLoadFailure).not.toHaveBeenCalled();
  });
});
