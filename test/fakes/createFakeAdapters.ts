import { createFeed } from '@test/factories/resource';

import { createFakeDatabaseDirectory } from './fakeDatabaseDirectory';
import {
  createFakeAppLifecycle,
  createFakeErrorMonitor,
  createFakeExternalApps,
  createFakeFeedClient,
  createFakeLocalization,
  createFakeNetworkMonitor,
  createFakeSpeechSynthesizer,
} from './fakeDevice';
import {
  createFakeLocationProvider,
  createFakeZipLookup,
} from './fakeLocation';
import {
  createFakeFileDirectory,
  createFakeKeyValueStorage,
} from './fakeStorage';

/**
 * Returns the adapters of a fresh install on an online English phone in Chicago.
 * `overrides.appConfig` may be partial. New stores on the same adapters simulate a restart.
 */
export function createFakeAdapters(overrides = {}) {
  let uuidCount = 0;
  return {
    appLifecycle: createFakeAppLifecycle(),
    catalogDirectory: createFakeDatabaseDirectory(),
    crashLogDirectory: createFakeFileDirectory(),
    errorMonitor: createFakeErrorMonitor(),
    externalApps: createFakeExternalApps(),
    feedClient: createFakeFeedClient(),
    keyValueStorage: createFakeKeyValueStorage(),
    localization: createFakeLocalization(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    secureStorage: createFakeKeyValueStorage(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    zipLookup: createFakeZipLookup(),
    createUuid: () => `uuid-${++uuidCount}`,
    getBundledFeedChecksum: () => 'first-release',
    loadBundledFeed: () => createFeed(),
    setNativeAppearance: jest.fn(),
    setScreenProtection: jest.fn(async () => {}),
    MapView: () => null,
    ...overrides,
    appConfig: {
      appVersion: '1.0.0',
      feedUrl: 'https://feed.example/catalog.json',
      editorEmail: null,
      publisher: null,
      partner: null,
      isMapAvailable: true,
      ...overrides.appConfig,
    },
  };
}
