import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { usePrivateContent } from '@/components/privacy/usePrivateContent';
import { useLockStore } from '@/stores/hooks';

import { LockScreen } from '../screens/LockScreen';

/** The routes that the app switcher never shows. Others decide by their content. */
const PRIVATE_ROUTE_NAMES = ['search', 'saved', 'note/[id]'];

interface ScreenGuardProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

function isAvailableWhileLocked({
  name,
  params = {},
}: ScreenGuardProps['route']): boolean {
  return (
    // Each tab has its own guard, so the navigator keeps the selected tab and its filter.
    name === '(tabs)' ||
    name === 'rights-card' ||
    // With an id, the card names a resource.
    (name === 'show-card' && !('id' in params))
  );
}

/**
 * Wraps every screen. While the app is locked it unmounts the screen and keeps its
 * route, so that the user continues there, or at the target of a link, after the PIN.
 */
export function ScreenGuard({
  route,
  children,
}: ScreenGuardProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isLocked = useLockStore((state) => state.isLocked);
  usePrivateContent(PRIVATE_ROUTE_NAMES.includes(route.name));

  if (!isLocked || isAvailableWhileLocked(route)) {
    return children;
  }
  return isFocused ? <LockScreen /> : null;
}
