import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/stores/hooks';

/** Calls `onTimeout` when the app returns after over a minute in the background, before it renders. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const { sessionStore } = useStores();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(
    () =>
      sessionStore.subscribe((state, previousState) => {
        if (
          state.backgroundTimeoutCount > previousState.backgroundTimeoutCount
        ) {
          handleTimeout();
        }
      }),
    [sessionStore],
  );
}
