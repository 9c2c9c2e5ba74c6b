import { reduceLocationStatus } from './locationReducer';
import {
  describeFailure,
  getCurrentLocation,
  getLocateFailure,
  INITIAL_LOCATION_STATUS,
} from './locationStatus';

const HOME = { source: 'saved', savedLocationId: 'home', name: 'Home' };
const CLIENT_ZIP = { source: 'zip', zip: '48126' };
const FIX = { source: 'gps', name: 'Boston, MA' };

const selectLocation = (location) => ({ type: 'location_selected', location });
const requestFix = (trigger, requestId = 'first') => ({
  type: 'fix_requested',
  trigger,
  requestId,
});
const failFix = (failure, activeSavedLocation = null) => ({
  type: 'fix_failed',
  requestId: 'first',
  timeMs: 0,
  failure,
  activeSavedLocation,
});
const FIX_RECEIVED = {
  type: 'fix_received',
  requestId: 'first',
  timeMs: 0,
  location: FIX,
};
const TAP_CANCELED = { type: 'tap_request_canceled' };
const HOME_DELETED = {
  type: 'saved_location_deleted',
  savedLocationId: 'home',
};

function applyEvents(...events) {
  return events.reduce(reduceLocationStatus, INITIAL_LOCATION_STATUS);
}

describe('a pending request', () => {
  it('keeps the previous location in use', () => {
    const status = applyEvents(selectLocation(HOME), requestFix('tap'));

    expect(getCurrentLocation(status)).toBe(HOME);
  });

  it('hides the previous failure', () => {
    const status = applyEvents(
      requestFix('tap'),
      failFix('services_off'),
      requestFix('tap'),
    );

    expect(getLocateFailure(status)).toBeNull();
  });

  it.each([
    ['another choice', selectLocation(null)],
    ['a cancellation', TAP_CANCELED],
    ['a newer request', requestFix('tap', 'second')],
  ])('is superseded by %s', (_, event) => {
    const status = applyEvents(requestFix('tap'), event, FIX_RECEIVED);

    expect(getCurrentLocation(status)).toBeNull();
  });

  it('leaves GPS as the choice when it is canceled', () => {
    const status = applyEvents(
      requestFix('tap'),
      FIX_RECEIVED,
      requestFix('tap'),
      TAP_CANCELED,
    );

    expect(status.kind).toBe('gps_located');
  });

  it('does not return to a saved location that was deleted meanwhile', () => {
    const status = applyEvents(
      selectLocation(HOME),
      requestFix('tap'),
      HOME_DELETED,
      failFix('no_fix'),
    );

    expect(getCurrentLocation(status)).toBeNull();
  });
});

describe('a failed request', () => {
  it.each([
    ['tap', 'no_fix', 'switch_failed', HOME],
    ['tap', 'services_off', 'switch_failed', CLIENT_ZIP],
    ['tap', 'permission_denied', 'switch_failed', CLIENT_ZIP],
    ['automatic', 'services_off', 'gps_failed', HOME],
  ])(
    'with the trigger %s and %s gives %s',
    (trigger, failure, kind, location) => {
      const status = applyEvents(
        selectLocation(CLIENT_ZIP),
        requestFix(trigger),
        failFix(failure, HOME),
      );

      expect(status).toMatchObject({ kind, failure, location });
    },
  );

  it('keeps the last fix when no location is saved', () => {
    const status = applyEvents(
      requestFix('tap'),
      FIX_RECEIVED,
      requestFix('tap'),
      failFix('no_fix'),
    );

    expect(status).toMatchObject({ kind: 'gps_failed', location: FIX });
  });

  it.each([
    ['used_saved_location', 'exists', []],
    ['no_fix', 'is deleted', [HOME_DELETED]],
    [
      'used_saved_location',
      'is restored',
      [
        HOME_DELETED,
        { type: 'saved_location_restored', activeSavedLocation: HOME },
      ],
    ],
  ])('reads %s while the fallback %s', (expectedDescription, _, events) => {
    const { failure, location } = applyEvents(
      requestFix('automatic'),
      failFix('no_fix', HOME),
      ...events,
    );

    expect(describeFailure(failure, location)).toBe(expectedDescription);
  });
});
