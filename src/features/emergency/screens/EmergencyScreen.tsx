import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { ResourceList } from '@/components/resource/ResourceList';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { useCatalogStore } from '@/stores/hooks';

import { EmergencyGuide } from '../components/EmergencyGuide';
import {
  createEmergencySections,
  EMERGENCY_FILTER,
} from '../emergencySections';

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const resources = useCatalogStore((state) => state.resources);
  const context = useQueryContext();
  const sections = useMemo(
    () => createEmergencySections(resources, context),
    [resources, context],
  );

  return (
    <Screen>
      <BackHeader title={t('emergency.title')}>
        <HeaderButton
          icon="card-text-outline"
          label={t('showCard.action')}
          onPress={() => router.navigate('/show-card')}
        />
      </BackHeader>
      <ResourceList
        header={<EmergencyGuide />}
        sections={sections}
        filter={EMERGENCY_FILTER}
      />
    </Screen>
  );
}
