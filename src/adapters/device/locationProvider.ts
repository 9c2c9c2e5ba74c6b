import * as Location from 'expo-location';

import type {
  LocationPermission,
  LocationProvider,
} from '@/adapters/locationProvider';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

function toLocationPermission({
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  switch (status) {
    case Location.PermissionStatus.GRANTED:
      return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
        ? 'approximate'
        : 'precise';
    case Location.PermissionStatus.DENIED:
      return 'denied';
    case Location.PermissionStatus.UNDETERMINED:
      return 'undetermined';
  }
}

export const locationProvider: LocationProvider = {
  async getPermission() {
    return toLocationPermission(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    return toLocationPermission(
      await Location.requestForegroundPermissionsAsync(),
    );
  },
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async getPosition() {
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    }).catch(() => null);
    const { coords } =
      recentPosition ??
      (await Location.getCurrentPositionAsync({
        // The default accuracy may not use GPS, the only source that works offline.
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
