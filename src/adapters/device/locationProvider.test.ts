import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 41.88, longitude: -87.63 } };

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'precise'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'precise'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'undetermined' }, 'undetermined'],
])('reads %j as %s with no prompt', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  await expect(locationProvider.getPermission()).resolves.toBe(expected);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('uses a recent position with no new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  const position = await locationProvider.getPosition();

  expect(position).toEqual({ lat: 41.88, lon: -87.63 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([
  ['is absent', () => Promise.resolve(null)],
  ['cannot be read', () => Promise.reject(new Error('Unavailable'))],
])(
  'requests a GPS fix with no dialog when a recent position %s',
  async (_title, getLastKnownPosition) => {
    Location.getLastKnownPositionAsync.mockImplementation(getLastKnownPosition);
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    const position = await locationProvider.getPosition();

    expect(position).toEqual({ lat: 41.88, lon: -87.63 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: {
        ios: Location.Accuracy.Balanced,
        android: Location.Accuracy.High,
      }[Platform.OS],
      mayShowUserSettingsDialog: false,
    });
  },
);
