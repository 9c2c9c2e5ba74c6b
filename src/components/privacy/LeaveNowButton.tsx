import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useBrowsingReset } from './useBrowsingReset';
import { useSensitiveContent } from './useSensitiveContent';

/** Goes to Home and erases the way back. Mounting it marks the screen as sensitive. */
export function LeaveNowButton(): ReactElement {
  const { t } = useTranslation();
  const resetBrowsing = useBrowsingReset();
  useSensitiveContent(true);

  return (
    <Button
      variant="header"
      size="pill"
      icon="exit-run"
      label={t('privacy.leaveNow')}
      onPress={() => resetBrowsing('index')}
    />
  );
}
