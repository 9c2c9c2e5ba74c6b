import { useSyncExternalStore } from 'react';

import { getRemainingDelayMs } from '@/lib/privacy/pin';
import { useLockStore } from '@/stores/hooks';

function subscribeToSeconds(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, 1000);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds until the next PIN is accepted. */
export function useRetryDelay(): number {
  const pinFailures = useLockStore((state) => state.pinFailures);

  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.ceil(getRemainingDelayMs(pinFailures, Date.now()) / 1000),
  );
}
