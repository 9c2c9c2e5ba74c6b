import type { Adapters } from '@/adapters/adapters';

import { lockAtLaunch, subscribeToBackgroundTimeout } from './autoLock';
import type { Stores } from './createStores';

/** Loads the user's data and restores the last location. Sets `isUserDataLoaded` before any GPS fix. */
export async function restoreSession(stores: Stores): Promise<void> {
  const isReadable = await stores.loadUserData();
  const resumeState = stores.consumeResumeState();
  stores.settingsStore.getState().applyLayoutDirection();
  await lockAtLaunch(stores, resumeState);
  if (
    isReadable &&
    !stores.settingsStore.getState().settings.hasChosenLanguage
  ) {
    stores.lockStore.getState().deleteUnusedPin();
  }

  const { refreshPermission, restoreLastChoice } =
    stores.locationStore.getState();
  // Started first, so that the first screen already has the saved location.
  const locationTasks = [restoreLastChoice(resumeState), refreshPermission()];
  stores.sessionStore.setState({
    isUserDataLoaded: true,
    hasUnreadableData: !isReadable,
    resumePath: resumeState?.path ?? null,
    nearbyParams: resumeState?.nearbyParams ?? {},
  });
  await Promise.all(locationTasks);
}

/** Forwards uncaught errors, network changes, lifecycle changes and the installed voices. Returns the unsubscribe function. */
export function subscribeToDevice(
  { appLifecycle, errorMonitor, networkMonitor, speechSynthesizer }: Adapters,
  { catalogStore, crashLog, locationStore, lockStore, sessionStore }: Stores,
): () => void {
  async function refreshVoiceLanguages(): Promise<void> {
    const voiceLanguages = await speechSynthesizer
      .listVoiceLanguages()
      .catch(() => null);
    sessionStore.setState({ voiceLanguages });
  }

  void refreshVoiceLanguages();
  const subscriptions = [
    errorMonitor.subscribe(crashLog.recordError),
    networkMonitor.subscribe((isOffline) =>
      sessionStore.setState({ isOffline }),
    ),
    // Subscribed first, so that the app is locked before it counts as active.
    subscribeToBackgroundTimeout(appLifecycle, { lockStore, sessionStore }),
    appLifecycle.subscribe((appStatus) => {
      sessionStore.setState({ appStatus });
      if (appStatus === 'active') {
        void refreshVoiceLanguages();
        void locationStore.getState().refreshPermission();
        void locationStore.getState().refreshFixIfDue();
        void catalogStore.getState().syncCatalogIfDue();
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
