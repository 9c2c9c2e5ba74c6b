import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useNearbyResources } from '@/components/hooks/useNearbyResources';
import { ResourceList } from '@/components/resource/ResourceList';
import { useScopeSections } from '@/components/resource/useScopeSections';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { NO_FILTER, type ResourceFilter } from '@/lib/catalog/queryTypes';

import { EmergencyAdvice } from '../components/EmergencyAdvice';

const EMERGENCY_FILTER: ResourceFilter = {
  ...NO_FILTER,
  categoryIds: ['emergency'],
};

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { nationwide, statewide, local, closest } = useScopeSections(
    useNearbyResources(EMERGENCY_FILTER),
  );

  return (
    <Screen>
      <BackHeader title={t('emergency.title')}>
        <HeaderButton
          icon="card-text-outline"
          label={t('languages.interpreterCard')}
          onPress={() => router.navigate('/show-card')}
        />
      </BackHeader>
      <ResourceList
        header={<EmergencyAdvice />}
        sections={[nationwide, statewide, local, closest]}
        filter={EMERGENCY_FILTER}
      />
    </Screen>
  );
}
