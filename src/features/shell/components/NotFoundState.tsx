import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
    >
      <Button
        icon="home"
        label={t('notFound.goHome')}
        onPress={() => router.dismissTo('/')}
      />
    </EmptyState>
  );
}
