import type { AppLifecycle } from '@/adapters/appLifecycle';
import { hasBackgroundTimeoutExpired } from '@/lib/privacy/backgroundTimeout';
import type { ResumeState } from '@/lib/userData/types';

import type { Stores } from './createStores';

/** Locks the app at launch, unless it restarted itself a moment ago while unlocked. */
export async function lockAtLaunch(
  { lockStore }: Stores,
  resumeState: ResumeState | null,
): Promise<void> {
  const { loadLock, lockApp } = lockStore.getState();
  await loadLock();

  const unlockedTimeMs = resumeState?.unlockedTimeMs ?? null;
  if (
    unlockedTimeMs === null ||
    hasBackgroundTimeoutExpired(unlockedTimeMs, Date.now())
  ) {
    lockApp();
  }
}

/** On a return after the background timeout, counts it and locks the app. Returns the unsubscribe function. */
export function subscribeToBackgroundTimeout(
  appLifecycle: AppLifecycle,
  { lockStore, sessionStore }: Pick<Stores, 'lockStore' | 'sessionStore'>,
): () => void {
  let backgroundStartTimeMs: number | null = null;

  return appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'background') {
      backgroundStartTimeMs ??= Date.now();
    } else if (appStatus === 'active' && backgroundStartTimeMs !== null) {
      if (hasBackgroundTimeoutExpired(backgroundStartTimeMs, Date.now())) {
        sessionStore.setState((state) => ({
          backgroundTimeoutCount: state.backgroundTimeoutCount + 1,
        }));
        lockStore.getState().lockApp();
      }
      backgroundStartTimeMs = null;
    }
  });
}
