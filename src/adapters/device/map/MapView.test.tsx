import { fireEvent, screen } from '@testing-library/react-native';

import { nativeMap } from '@test/integration/nativeModules/maps';
import {
  CHICAGO,
  createMarker,
  emitMapEvent,
  IS_ANDROID,
  NATIVE_CHICAGO,
  renderMap,
  renderReadyMap,
} from '@test/renderMapView';

describe('markers', () => {
  it('draws a pin with the image prop on Android and a child view on iOS', () => {
    renderReadyMap();

    expect(screen.getByTestId('marker').props.image).toBe(
      IS_ANDROID ? 7 : undefined,
    );
    expect(screen.queryByRole('button')?.props.source).toBe(
      IS_ANDROID ? undefined : 7,
    );
  });

  it('reports the id of a pressed marker', () => {
    const { onMarkerPress } = renderReadyMap();

    fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('clinic');
  });

  it.each([
    ['every marker when one is added', ['clinic', 'library'], 2],
    ['no marker when the set is equal', ['clinic'], 0],
  ])('mounts %s', (_title, markerIds, expectedMountCount) => {
    const { updateProps } = renderReadyMap();
    nativeMap.handleMarkerMount.mockClear();

    updateProps({ markers: markerIds.map(createMarker) });

    expect(nativeMap.handleMarkerMount).toHaveBeenCalledTimes(
      expectedMountCount,
    );
  });

  it('keeps its markers while inactive', () => {
    const { updateProps } = renderReadyMap();

    updateProps({ isActive: false, markers: [] });

    expect(screen.getAllByTestId('marker')).toHaveLength(1);
  });

  it('applies deferred markers on becoming active', () => {
    const { updateProps } = renderReadyMap();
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
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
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

      expect(nativeMap.animateToRegion).toHaveBeenCalledTimes(
        expectedMoveCount,
      );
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

describe('after the screen was unfocused', () => {
  const PANNED_REGION = { ...NATIVE_CHICAGO, latitude: 42 };

  function panAndRefocus(nextProps) {
    const { updateProps } = renderReadyMap();
    emitMapEvent('regionChangeComplete', PANNED_REGION);
    updateProps({ isScreenFocused: false, isActive: false });
    updateProps(nextProps);
  }

  it('creates a new map on Android only', () => {
    panAndRefocus({});

    expect(nativeMap.handleMapMount).toHaveBeenCalledTimes(IS_ANDROID ? 2 : 1);
  });

  it.each([
    ['where the user left it', {}, PANNED_REGION],
    [
      'at a targetRegion that changed',
      { targetRegion: { ...CHICAGO, lat: 30 } },
      { ...NATIVE_CHICAGO, latitude: 30 },
    ],
  ])('starts that new map %s', (_title, nextProps, expectedRegion) => {
    panAndRefocus(nextProps);

    expect(screen.getByTestId('map')).toHaveProp(
      'initialRegion',
      IS_ANDROID ? expectedRegion : NATIVE_CHICAGO,
    );
  });
});

it('creates a new map when the theme changes', () => {
  const { updateProps } = renderMap();

  updateProps({ isDark: true });

  expect(nativeMap.handleMapMount).toHaveBeenCalledTimes(2);
  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});
