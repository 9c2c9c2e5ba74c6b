import { createResumedLocation } from '@/lib/userData/currentLocation';
import type { ResumePath } from '@/lib/userData/types';

import type { LocationState } from './locationState';
import type { LockState } from './lockStore';
import type { SessionState } from './sessionStore';
import type { StoreDependencies } from './storeDependencies';

/** Stores a ResumeState for the next launch, and restarts. Never rejects. */
export async function restartWithResumeState(
  { adapters, crashLog, userData }: StoreDependencies,
  {
    currentLocation,
    radiusMiles,
    isLocked,
    nearbyParams,
  }: LocationState & LockState & SessionState,
  path: ResumePath,
): Promise<void> {
  await userData.resumeState.updateValue(() => ({
    path,
    ...createResumedLocation(currentLocation),
    radiusMiles,
    // Every change of the app's language resets the language filter.
    nearbyParams: { ...nearbyParams, speaks: '' },
    unlockedTimeMs: isLocked ? null : Date.now(),
  }));
  try {
    await adapters.appLifecycle.restartApp();
  } catch (error) {
    crashLog.recordError('restart_failed', error);
    await userData.resumeState.deleteValue();
  }
}
