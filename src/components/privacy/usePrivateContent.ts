import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useStores } from '@/stores/hooks';

/** Hides the app from the app switcher while `isPrivate` is true and the calling screen is in view. */
export function usePrivateContent(isPrivate: boolean): void {
  const { sessionStore } = useStores();
  const isShown = useIsFocused() && isPrivate;

  useEffect(() => {
    if (!isShown) {
      return undefined;
    }

    function addToCount(increment: number): void {
      sessionStore.setState((state) => ({
        privateContentCount: state.privateContentCount + increment,
      }));
    }
    addToCount(1);
    return () => addToCount(-1);
  }, [isShown, sessionStore]);
}
