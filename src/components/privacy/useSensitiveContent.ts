import { useBackgroundTimeout } from './useBackgroundTimeout';
import { useBrowsingReset } from './useBrowsingReset';
import { usePrivateContent } from './usePrivateContent';

/**
 * Protects a screen about abuse while `isSensitive` is true. The app switcher does not show it,
 * and after the background timeout the app returns to Home, also from a screen above this one.
 */
export function useSensitiveContent(isSensitive: boolean): void {
  const resetBrowsing = useBrowsingReset();
  usePrivateContent(isSensitive);

  useBackgroundTimeout(() => {
    if (isSensitive) {
      resetBrowsing('index');
    }
  });
}
