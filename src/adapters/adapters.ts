import type { ComponentType } from 'react';

import type { Feed } from '@/lib/catalog/types';
import type { ZipLookup } from '@/lib/geo/types';
import type { Appearance } from '@/lib/userData/types';

import type { AppConfig } from './appConfig';
import type { AppLifecycle } from './appLifecycle';
import type { DatabaseDirectory } from './databaseDirectory';
import type { ErrorMonitor } from './errorMonitor';
import type { ExternalApps } from './externalApps';
import type { FeedClient } from './feedClient';
import type { FileDirectory } from './fileDirectory';
import type { KeyValueStorage } from './keyValueStorage';
import type { Localization } from './localization';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor } from './networkMonitor';
import type { SecureStorage } from './secureStorage';
import type { SpeechSynthesizer } from './speechSynthesizer';

/** Every device capability that the app uses. An entry point supplies them. */
export interface Adapters {
  appConfig: AppConfig;
  appLifecycle: AppLifecycle;
  catalogDirectory: DatabaseDirectory;
  crashLogDirectory: FileDirectory;
  errorMonitor: ErrorMonitor;
  externalApps: ExternalApps;
  feedClient: FeedClient;
  keyValueStorage: KeyValueStorage;
  localization: Localization;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
  speechSynthesizer: SpeechSynthesizer;
  zipLookup: ZipLookup;
  createUuid: () => string;
  /** Differs whenever the result of `loadBundledFeed` does, and costs nothing to read. */
  getBundledFeedChecksum: () => string;
  loadBundledFeed: () => Feed;
  /** Applies the appearance setting to system dialogs and other native views. */
  setNativeAppearance: (appearance: Appearance) => void;
  /** Hides the app's content from the system's app switcher, or shows it again. */
  setScreenProtection: (isProtected: boolean) => Promise<void>;
  MapView: ComponentType<MapViewProps>;
}
