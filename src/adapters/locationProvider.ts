import type { Coordinates } from '@/lib/geo/distance';

export type LocationPermission =
  'precise' | 'approximate' | 'denied' | 'undetermined';

export interface LocationProvider {
  /** Reads the foreground permission. Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout: it may reject at once or never settle. */
  getPosition(): Promise<Coordinates>;
}
