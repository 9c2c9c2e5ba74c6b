import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ResumePath } from '@/lib/userData/types';

/** State that lasts until the app closes and is never stored. */
export interface SessionState {
  /** True once settings, saved items, notes and locations have loaded or failed to. */
  isUserDataLoaded: boolean;
  /** True if a stored value was unreadable at launch. */
  hasUnreadableData: boolean;
  /** Set at the launch after a language restart, until the route is open. */
  resumePath: ResumePath;
  isOffline: boolean;
  isForeground: boolean;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isUserDataLoaded: false,
    hasUnreadableData: false,
    resumePath: null,
    isOffline: false,
    isForeground: true,
  }));
}
