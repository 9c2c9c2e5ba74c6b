// Replaces each native module that the device adapters reach. expo-file-system
// is absent, because jest-expo loads the in-memory mock that it ships.
import { randomUUID } from 'node:crypto';
import { AppState, Linking, NativeModules } from 'react-native';

import { keyValueStore, RNCAsyncStorage } from './asyncStorage';
import { ExpoLocation, locationService } from './location';
import {
  ActionSheetManager,
  appStateMethods,
  i18nManagerMethods,
  linkingMethods,
  operatingSystem,
  ShareModule,
} from './operatingSystem';
import { appWindow, ExpoScreenCapture } from './screenCapture';
import { ExpoSecureStore, keychain } from './secureStore';
import { ExpoSMS, messagingApp } from './sms';
import { ExpoSpeech, speechEngine } from './speech';
import { ExpoSQLite } from './sqlite';

const EXPO_MODULES = {
  ExpoCrypto: { randomUUID },
  ExpoLocation,
  ExpoScreenCapture,
  ExpoSecureStore,
  ExpoSMS,
  ExpoSpeech,
  ExpoSQLite,
};

const STATEFUL_MOCKS = [
  appWindow,
  keychain,
  keyValueStore,
  locationService,
  messagingApp,
  operatingSystem,
  speechEngine,
];

const expoModulesCore = jest.requireMock('expo-modules-core');
const requireDefaultMock = expoModulesCore.requireNativeModule;
expoModulesCore.requireNativeModule = (name) =>
  name in EXPO_MODULES
    ? Object.assign(new expoModulesCore.NativeModule(), EXPO_MODULES[name])
    : requireDefaultMock(name);

Object.assign(NativeModules, {
  ActionSheetManager,
  RNCAsyncStorage,
  ShareModule,
});
Object.assign(NativeModules.I18nManager, i18nManagerMethods);

// React Native's Jest preset replaces the JavaScript of these two modules as well.
Object.assign(AppState, appStateMethods);
Object.assign(Linking, linkingMethods);

jest.mock('react-native-maps', () => jest.requireActual('./maps'));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// A build embeds app.config.ts. This one has a Google Maps key and no feed.
jest.mock('expo-constants', () => {
  const config = jest.requireActual('../../../app.config').default();
  const extra = {
    ...config.extra,
    feedUrl: undefined,
    hasGoogleMapsApiKey: true,
  };
  return { expoConfig: { ...config, extra } };
});

beforeEach(() => {
  STATEFUL_MOCKS.forEach((mock) => mock.resetState());
});
