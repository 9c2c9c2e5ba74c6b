import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import type { Adapters } from '@/adapters/adapters';
import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { getBundledFeedChecksum, readAppConfig } from './appConfig';
import { appLifecycle } from './appLifecycle';
import { createDatabaseDirectory } from './databaseDirectory';
import { createErrorMonitor } from './errorMonitor';
import { externalApps } from './externalApps';
import { createFeedClient } from './feedClient';
import { createFileDirectory } from './fileDirectory';
import { keyValueStorage } from './keyValueStorage';
import { localization } from './localization';
import { locationProvider } from './locationProvider';
import { MapView } from './map/MapView';
import { setNativeAppearance } from './nativeAppearance';
import { networkMonitor } from './networkMonitor';
import { setScreenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import { createSpeechSynthesizer } from './speechSynthesizer';

export function createDeviceAdapters(): Adapters {
  return {
    appConfig: readAppConfig(),
    appLifecycle,
    // Not in the cache directory, which the system may purge.
    catalogDirectory: createDatabaseDirectory(
      new Directory(Paths.document, 'catalog'),
    ),
    // Not in the document directory, which iOS backs up.
    crashLogDirectory: createFileDirectory(
      new Directory(Paths.cache, 'crash-log'),
    ),
    errorMonitor: createErrorMonitor(),
    externalApps,
    feedClient: createFeedClient(),
    keyValueStorage,
    localization,
    locationProvider,
    networkMonitor,
    secureStorage,
    speechSynthesizer: createSpeechSynthesizer(),
    zipLookup: bundledZipLookup,
    createUuid: randomUUID,
    getBundledFeedChecksum,
    loadBundledFeed,
    setNativeAppearance,
    setScreenProtection,
    MapView,
  };
}
