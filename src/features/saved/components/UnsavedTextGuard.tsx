import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '@/components/ui/DiscardDialog';

interface UnsavedTextGuardProps {
  hasUnsavedText: boolean;
  onDiscard: () => void;
}

/** Asks before any way of going back: a button, Android's Back or the iOS swipe. */
export function UnsavedTextGuard({
  hasUnsavedText,
  onDiscard,
}: UnsavedTextGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    // A reset hides a sensitive screen, so it cannot wait. The draft keeps the text.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <DiscardDialog
        onConfirm={() => {
          onDiscard();
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
