import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/ui/Screen';

import { RightsCard } from '../components/RightsCard';

export function RightsCardScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('rightsCard.title')} />
      <RightsCard />
    </Screen>
  );
}
