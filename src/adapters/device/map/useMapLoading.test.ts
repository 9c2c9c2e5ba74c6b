import { act } from '@testing-library/react-native';

import {
  emitMapEvent,
  IS_ANDROID,
  NATIVE_CHICAGO,
  renderMap,
} from '@test/renderMapView';

function expireTimeouts() {
  act(() => jest.advanceTimersByTime(60_000));
}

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
