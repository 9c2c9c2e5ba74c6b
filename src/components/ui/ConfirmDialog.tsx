import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog tone="danger" onClose={onCancel} {...dialogProps}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="outline" label={cancelLabel} onPress={onCancel} />
    </Dialog>
  );
}
