import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { EmergencyCallButton } from './EmergencyCallButton';

export function EmergencyCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="danger" isPadded>
      <Text role="heading" size="large" weight="medium" color="danger">
        {t('emergency.question')}
      </Text>
      <EmergencyCallButton size="large" />
      <Text size="small" color="danger">
        {t('emergency.services')}{' '}
        <Text size="small" weight="semibold" color="danger">
          {t('emergency.callAdvice')}
        </Text>
      </Text>
    </Card>
  );
}
