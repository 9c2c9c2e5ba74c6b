import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '@/components/ui/DiscardDialog';

/** Asks before any way of leaving the screen: a button, Android's Back or the iOS swipe. */
export function UnsavedTextGuard({
  hasUnsavedText,
}: {
  hasUnsavedText: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
