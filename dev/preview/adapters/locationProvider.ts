import type {
  LocationPermission,
  LocationProvider,
} from '@/adapters/locationProvider';
import type { Coordinates } from '@/lib/geo/distance';

import { readPreviewSettings, writePreviewSettings } from '../previewSettings';

export const CHICAGO_COORDINATES: Coordinates = { lat: 41.8837, lon: -87.6289 };

async function getPermission(): Promise<LocationPermission> {
  const { hasAnsweredLocationPrompt, locationResult } = readPreviewSettings();
  if (!hasAnsweredLocationPrompt) {
    return 'undetermined';
  }
  return locationResult === 'denied' || locationResult === 'approximate'
    ? locationResult
    : 'precise';
}

export const locationProvider: LocationProvider = {
  getPermission,
  requestPermission() {
    writePreviewSettings({ hasAnsweredLocationPrompt: true });
    return getPermission();
  },
  async hasServicesEnabled() {
    return readPreviewSettings().locationResult !== 'services_off';
  },
  getPosition() {
    return readPreviewSettings().locationResult === 'no_response'
      ? new Promise(() => {})
      : Promise.resolve(CHICAGO_COORDINATES);
  },
};
