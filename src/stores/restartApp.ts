import type { ResumePath } from '@/lib/userData/types';

import type { LocationState } from './locationState';
import type { SessionState } from './sessionStore';
import type { StoreDependencies } from './storeDependencies';

/** Stores a ResumeState for the next launch, and restarts. Never rejects. */
export async function restartWithResumeState(
  { adapters, crashLog, userData }: StoreDependencies,
  { currentLocation, radiusMiles }: LocationState,
  { nearbyParams }: SessionState,
  path: ResumePath,
): Promise<void> {
  const zip = currentLocation?.source === 'zip' ? currentLocation.zip : null;
  await userData.resumeState.updateValue(() => ({
    path,
    zip,
    radiusMiles,
    // Every change of the app's language resets the language filter.
    nearbyParams: { ...nearbyParams, speaks: '' },
  }));
  try {
    await adapters.appLifecycle.restartApp();
  } catch (error) {
    crashLog.recordError('restart_failed', error);
    await userData.resumeState.deleteValue();
  }
}
