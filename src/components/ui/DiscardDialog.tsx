import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before typed text is lost. */
export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      icon="note-alert-outline"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      {...props}
    />
  );
}
