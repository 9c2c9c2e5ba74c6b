import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type { Adapters } from '@/adapters/adapters';
import { readAppConfig } from '@/adapters/device/appConfig';
import { appLifecycle } from '@/adapters/device/appLifecycle';
import { localization } from '@/adapters/device/localization';
import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { FEED_PATH } from '../../endpoints';
import { PreviewMapView } from '../map/PreviewMapView';
import { readPreviewSettings, writePreviewSettings } from '../previewSettings';
import { openDatabaseDirectory } from './databaseDirectory';
import { errorMonitor } from './errorMonitor';
import { externalApps } from './externalApps';
import { locationProvider } from './locationProvider';
import { feedClient, networkMonitor } from './network';
import { createPreviewSpeechSynthesizer } from './speechSynthesizer';
import { keyValueStorage, openFileDirectory } from './storage';

export async function createPreviewAdapters(): Promise<Adapters> {
  const { canLoadCatalog, isFeedConfigured, map } = readPreviewSettings();
  const catalogDirectory = await openDatabaseDirectory('catalog');
  // Metro caches the app config of a web bundle, so its checksum can be stale.
  const bundledFeedChecksum = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    JSON.stringify(loadBundledFeed()),
  );

  return {
    appConfig: {
      ...readAppConfig(),
      feedUrl: isFeedConfigured ? window.location.origin + FEED_PATH : null,
      isMapAvailable: map !== 'unavailable',
    },
    appLifecycle,
    catalogDirectory: canLoadCatalog
      ? catalogDirectory
      : { ...catalogDirectory, openDatabase: () => new Promise(() => {}) },
    crashLogDirectory: await openFileDirectory('crash-log'),
    errorMonitor,
    externalApps,
    feedClient,
    keyValueStorage,
    localization: {
      ...localization,
      setLayoutDirection: (layoutDirection) =>
        writePreviewSettings({ layoutDirection }),
    },
    locationProvider,
    networkMonitor,
    // A browser has no keychain.
    secureStorage: keyValueStorage,
    speechSynthesizer: createPreviewSpeechSynthesizer(),
    zipLookup: bundledZipLookup,
    createUuid: randomUUID,
    getBundledFeedChecksum: () => bundledFeedChecksum,
    loadBundledFeed,
    setNativeAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? '' : appearance;
    },
    // A browser has no app switcher.
    setScreenProtection: () => Promise.resolve(),
    MapView: PreviewMapView,
  };
}
