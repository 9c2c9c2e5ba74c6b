import { Platform } from 'react-native';

const CHICAGO = { latitude: 41.8853, longitude: -87.6216 };

export const locationService = {
  resetState() {
    this.isEnabled = true;
    this.permissionStatus = 'undetermined';
    /** The status that the user chooses in the system prompt. */
    this.promptAnswer = 'granted';
    this.promptCount = 0;
    this.isApproximate = false;
  },
};

function getPermissionResponse() {
  const { isEnabled, isApproximate, permissionStatus } = locationService;
  // iOS reports the global switch as a denial.
  const status =
    Platform.OS === 'ios' && !isEnabled ? 'denied' : permissionStatus;
  const granted = status === 'granted';
  const androidAccuracy = isApproximate ? 'coarse' : 'fine';
  return {
    status,
    granted,
    expires: 'never',
    ...Platform.select({
      android: {
        canAskAgain: true,
        android: { accuracy: granted ? androidAccuracy : 'none' },
      },
      ios: {
        canAskAgain: status !== 'denied',
        ios: {
          scope: granted ? 'whenInUse' : 'none',
          accuracy: isApproximate ? 'reduced' : 'full',
        },
      },
    }),
  };
}

/** Follows LocationModule.kt and LocationModule.swift of expo-location. */
export const ExpoLocation = {
  getForegroundPermissionsAsync: async () => getPermissionResponse(),
  async requestForegroundPermissionsAsync() {
    const { granted, canAskAgain } = getPermissionResponse();
    if (!granted && canAskAgain) {
      locationService.promptCount += 1;
      locationService.permissionStatus = locationService.promptAnswer;
    }
    return getPermissionResponse();
  },
  hasServicesEnabledAsync: async () => locationService.isEnabled,
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    if (!locationService.isEnabled || !getPermissionResponse().granted) {
      throw new Error('Current location is unavailable');
    }
    return { coords: CHICAGO, timestamp: Date.now() };
  },
};
