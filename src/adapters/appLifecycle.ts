/**
 * `inactive` occurs on iOS only: the app is on screen but receives no input,
 * as in the app switcher or under Control Center or a system prompt.
 */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls `listener` on each change of status. Returns the unsubscribe function. */
  subscribe(listener: (appStatus: AppStatus) => void): () => void;
  hideSplashScreen(): void;
  /** Reloads the JS bundle. */
  restartApp(): Promise<void>;
}
