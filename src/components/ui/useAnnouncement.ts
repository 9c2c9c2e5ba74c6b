import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Keeps a result count from interrupting each keystroke. */
const DEBOUNCE_MS = 500;

/** Has the screen reader say `message` whenever it changes. Null says nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) {
      return undefined;
    }

    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
