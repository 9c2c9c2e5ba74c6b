import type { ResumePath } from '@/lib/userData/types';

import type { LocationState } from './locationState';
import type { StoreDependencies } from './storeDependencies';

/** Stores a ResumeState for the next launch, and restarts. Never rejects. */
export async function restartWithResumeState(
  { adapters, crashLog, userData }: StoreDependencies,
  { currentLocation, radiusMiles }: LocationState,
  path: ResumePath,
): Promise<void> {
  const zip = currentLocation?.source === 'zip' ? currentLocation.zip : null;
  await userData.resumeState.updateValue(() => ({ path, zip, radiusMiles }));
  try {
    await adapters.appLifecycle.restartApp();
  } catch (error) {
    crashLog.recordError('restart_failed', error);
    await userData.resumeState.deleteValue();
  }
}
