export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
  hideSplashScreen(): void;
  /** Reloads the JS bundle. */
  restartApp(): Promise<void>;
}
