import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openNearby } from '@/components/navigation';
import { Button } from '@/components/ui/Button';

export function FindHelpButton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      icon="map-marker"
      label={t('saved.findHelp')}
      onPress={() => openNearby()}
    />
  );
}
