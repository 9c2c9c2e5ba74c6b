import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

import { type Link, LINK_ICONS } from './links';
import { LinkTarget } from './LinkTarget';

interface LinkFailureDialogProps {
  link: Link;
  onClose: () => void;
}

export function LinkFailureDialog({
  link,
  onClose,
}: LinkFailureDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      icon={LINK_ICONS[link.kind]}
      title={t(`linkFailure.${link.kind}.title`)}
      message={t(`linkFailure.${link.kind}.message`)}
      onClose={onClose}
      detail={<LinkTarget link={link} />}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
