import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useOpenLink } from './LinkProvider';
import { createPhoneLink } from './links';

const HELP_LINE_NUMBER = '211';

/** Opens the dialer with the line that knows of local help beyond the catalog. */
export function HelpLineButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('nearby.callHelpLine')}
      onPress={() => openLink(createPhoneLink(HELP_LINE_NUMBER))}
    />
  );
}
