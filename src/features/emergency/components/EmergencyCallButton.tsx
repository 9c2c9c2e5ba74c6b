import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/links/LinkProvider';
import { createPhoneLink, EMERGENCY_NUMBER } from '@/components/links/links';
import { Button } from '@/components/ui/Button';

type EmergencyCallButtonProps = Pick<
  ComponentProps<typeof Button>,
  'size' | 'variant' | 'style'
>;

/** Opens the dialer with 911. It needs neither the catalog nor a connection. */
export function EmergencyCallButton({
  size,
  variant = size === 'pill' ? 'dangerOutline' : 'danger',
  style,
}: EmergencyCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Button
      icon="phone"
      label={size === 'pill' ? EMERGENCY_NUMBER : t('emergency.call')}
      accessibilityLabel={t('emergency.call')}
      variant={variant}
      size={size}
      style={style}
      acceptsEveryTap
      onPress={() => openLink(createPhoneLink(EMERGENCY_NUMBER))}
    />
  );
}
