import './nativeModules/install';

import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { createDeviceAdapters } from '@/adapters/device/createDeviceAdapters';
import { createStores } from '@/stores/createStores';
import { createFeed } from '@test/factories/resource';
import { ABUSE_HOTLINE, SAMPLE_RESOURCES } from '@test/factories/sampleCatalog';
import { launchApp } from '@test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
});

/** Launches the real routes on the real device adapters, with the sample catalog bundled. */
export async function launchOnDevice(path) {
  const loadBundledFeed = () =>
    createFeed({ resources: [...SAMPLE_RESOURCES, ABUSE_HOTLINE] });
  await launchApp({ ...createDeviceAdapters(), loadBundledFeed }, path);
}

/** Launches at `path` on a phone that finished onboarding with no location. */
export async function launchAfterOnboarding(path, language = 'en') {
  const { settingsStore } = createStores(createDeviceAdapters());
  await settingsStore.getState().updateSettings({
    language,
    hasChosenLanguage: true,
    onboardingDone: true,
  });
  await launchOnDevice(path);
}

/** Discards the adapters and the stores, and keeps the state of the native modules. */
export async function relaunchOnDevice(path) {
  screen.unmount();
  await launchOnDevice(path);
}
