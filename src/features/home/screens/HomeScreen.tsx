import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Notice, NoticeBar } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchBoxButton } from '@/components/ui/SearchBox';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyBanner } from '@/features/emergency/components/EmergencyBanner';
import { RightsBanner } from '@/features/guides/components/RightsBanner';
import { GpsFailureNotice } from '@/features/location/components/GpsFailureNotice';
import { LocationButton } from '@/features/location/components/LocationButton';
import { LanguageIconButton } from '@/features/settings/components/LanguageIconButton';
import { useSessionStore } from '@/stores/hooks';

import { CategoryGrid } from '../components/CategoryGrid';
import { StaleCatalogNotice } from '../components/StaleCatalogNotice';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useContentLayout();
  const isOffline = useSessionStore((state) => state.isOffline);
  const hasUnreadableData = useSessionStore((state) => state.hasUnreadableData);

  return (
    <Screen>
      <Header
        secondRow={
          <SearchBoxButton onPress={() => router.navigate('/search')} />
        }
      >
        <LocationButton showsRadius={!isStacked} />
        <LanguageIconButton tone="header" />
      </Header>
      {isOffline && (
        <NoticeBar icon="cloud-off-outline" message={t('common.offline')} />
      )}
      <ScrollContent>
        <EmergencyBanner />
        <RightsBanner />
        <GpsFailureNotice />
        {hasUnreadableData && (
          <Notice icon="alert-outline" message={t('home.unreadableData')} />
        )}
        {!isOffline && <StaleCatalogNotice />}
        <CategoryGrid />
      </ScrollContent>
    </Screen>
  );
}
