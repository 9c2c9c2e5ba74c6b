import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '@/adapters/appLifecycle';
import type { Language } from '@/lib/i18n/languages';
import type { ResumePath, RouteParams } from '@/lib/userData/types';

/** State that lasts until the app closes and is never stored. */
export interface SessionState {
  /** True once settings, saved items, notes and locations have loaded or failed to. */
  isUserDataLoaded: boolean;
  /** True if a stored value was unreadable at launch. */
  hasUnreadableData: boolean;
  /** Set at the launch after a language restart, until the route is open. */
  resumePath: ResumePath;
  /** A copy of the route parameters that hold Nearby's filter, for a restart. */
  nearbyParams: RouteParams;
  isOffline: boolean;
  appStatus: AppStatus;
  /** Increases at each return after over a minute in the background. */
  backgroundTimeoutCount: number;
  /** The number of components in view that the app switcher must not show. */
  privateContentCount: number;
  /** The languages that the phone can read aloud, or null if that is unknown. */
  voiceLanguages: readonly Language[] | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isUserDataLoaded: false,
    hasUnreadableData: false,
    resumePath: null,
    nearbyParams: {},
    isOffline: false,
    appStatus: 'active',
    backgroundTimeoutCount: 0,
    privateContentCount: 0,
    voiceLanguages: null,
  }));
}
