import { createStore, type StoreApi } from 'zustand/vanilla';

/** State that lasts until the app closes and is never stored. */
export interface SessionState {
  /** True once settings, saved items, notes and locations have loaded or failed to. */
  isUserDataLoaded: boolean;
  /** True if a stored value was unreadable at launch. */
  hasUnreadableData: boolean;
  isOffline: boolean;
  isForeground: boolean;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isUserDataLoaded: false,
    hasUnreadableData: false,
    isOffline: false,
    isForeground: true,
  }));
}
