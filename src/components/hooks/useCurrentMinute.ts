import { useSyncExternalStore } from 'react';

import {
  getMinuteStartMs,
  subscribeToMinutes,
} from '@/lib/schedule/minuteClock';
import { useSessionStore } from '@/stores/hooks';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Returns the start of the current minute. Renders again each minute, and on a return from the background. */
export function useCurrentMinute(): Date {
  // The system suspends timers in the background, so a return needs a new one.
  const isInBackground = useSessionStore(
    (state) => state.appStatus === 'background',
  );
  const timeMs = useSyncExternalStore(
    isInBackground ? skipSubscription : subscribeToMinutes,
    getMinuteStartMs,
  );
  return new Date(timeMs);
}
