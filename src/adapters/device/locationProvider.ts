import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type {
  LocationPermission,
  LocationProvider,
} from '@/adapters/locationProvider';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

/**
 * On Android, less than High may not use GPS, the only source that works
 * offline. On iOS, High waits about 10 s for ten meters, past the fix timeout.
 */
const ACCURACY =
  Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;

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
        accuracy: ACCURACY,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
