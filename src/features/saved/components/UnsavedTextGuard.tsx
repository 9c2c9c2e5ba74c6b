import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before any way of leaving the screen: a button, Android's Back or the iOS swipe. */
export function UnsavedTextGuard({
  hasUnsavedText,
}: {
  hasUnsavedText: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        icon="note-alert-outline"
        title={t('note.discardTitle')}
        message={t('note.discardMessage')}
        confirmLabel={t('note.discard')}
        cancelLabel={t('note.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
