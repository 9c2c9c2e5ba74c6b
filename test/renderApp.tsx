import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ANSWER_DELAY_MS } from '@/features/search/hooks/useDebouncedAnswer';
import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { LANGUAGES } from '@/lib/i18n/languages';
import { resolveZipLocation } from '@/lib/userData/currentLocation';
import { AppProvider } from '@/stores/AppProvider';
import { createStores } from '@/stores/createStores';

import { createFeed } from './factories/resource';
import { SAMPLE_RESOURCES } from './factories/sampleCatalog';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { FakeMapView } from './fakes/FakeMapView';
import { advanceTime, dispatchEvent, flushUpdates } from './userActions';

/** Nine days after the `publishedAt` of `createFeed`, so that catalog is not stale. */
const SYSTEM_TIME = new Date('2026-12-10T12:00:00Z');

/** The adapters that replace the sample catalog and ZIP codes with the real ones. */
export const BUNDLED_DATA = { loadBundledFeed, zipLookup: bundledZipLookup };

/** Returns the fakes of a fresh install, and starts the fake clock. */
export function createAppAdapters({
  resources = SAMPLE_RESOURCES,
  isOffline = false,
  deviceLanguage = 'en',
  voiceLanguages = LANGUAGES,
  ...adapterOverrides
} = {}) {
  jest.useFakeTimers({ now: SYSTEM_TIME });
  const adapters = createFakeAdapters({
    loadBundledFeed: () => createFeed({ resources }),
    MapView: FakeMapView,
    ...adapterOverrides,
  });
  adapters.networkMonitor.setOffline(isOffline);
  adapters.localization.languageCodes = [deviceLanguage];
  adapters.speechSynthesizer.voiceLanguages = voiceLanguages;
  return adapters;
}

/**
 * Returns the fakes of a phone that has finished onboarding. `zip` becomes the
 * active saved location, unless it is null. `savedItems` holds `{ resource, label }`
 * and `notes` holds `{ resource, text }`. Other options go to `createAppAdapters`.
 */
export async function createSeededAdapters({
  language = 'en',
  settings = {},
  zip = '60601',
  savedItems = [],
  notes = [],
  pin = null,
  ...adapterOptions
} = {}) {
  const adapters = createAppAdapters(adapterOptions);
  const { settingsStore, locationStore, lockStore, savedStore } =
    createStores(adapters);
  const { saveResource, setLabel, saveNote } = savedStore.getState();

  await settingsStore.getState().updateSettings({
    language,
    hasChosenLanguage: true,
    onboardingDone: true,
    ...settings,
  });
  if (zip !== null) {
    await locationStore
      .getState()
      .addSavedLocation(resolveZipLocation(adapters.zipLookup.findByZip(zip)));
  }
  for (const { resource, label = '' } of savedItems) {
    await saveResource(resource);
    await setLabel(resource.id, label);
  }
  for (const { resource, text } of notes) {
    await saveNote(resource, text);
  }
  if (pin !== null) {
    await lockStore.getState().enableLock(pin);
  }
  return adapters;
}

/** Mounts the real routes and returns before any data has loaded. */
export function mountApp(adapters, path = '/') {
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProvider adapters={adapters}>{children}</AppProvider>
    ),
  });
}

/** Mounts the real routes, and resolves with `adapters` once the catalog has loaded. */
export async function launchApp(adapters, path) {
  mountApp(adapters, path);
  await flushUpdates();
  return adapters;
}

/** Launches the app at `path`. Other options go to `createSeededAdapters`. */
export async function renderApp({ path, ...options } = {}) {
  return launchApp(await createSeededAdapters(options), path);
}

export function renderFreshInstall({ path, ...options } = {}) {
  return launchApp(createAppAdapters(options), path);
}

export function renderLocationSetup(options) {
  return renderApp({
    zip: null,
    settings: { onboardingDone: false },
    ...options,
  });
}

export function renderNearby(options) {
  return renderApp({ path: '/nearby', ...options });
}

/** Opens Search offline and types `query`. */
export async function renderSearch(query, options) {
  const adapters = await renderApp({
    path: '/search',
    isOffline: true,
    ...options,
  });
  await dispatchEvent(screen.getByRole('searchbox'), 'changeText', query);
  await advanceTime(ANSWER_DELAY_MS);
  return adapters;
}

/** Opens Resource detail on a catalog that holds only `resource`. */
export function renderResourceDetail(resource, options) {
  return renderApp({
    path: `/resource/${resource.id}`,
    resources: [resource],
    ...options,
  });
}

/** Discards all state in memory, and launches again on the storage of `adapters`. */
export async function restartApp(adapters, path) {
  screen.unmount();
  await launchApp(adapters, path);
}
