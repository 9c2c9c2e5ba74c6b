import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSpeech } from '@/components/hooks/useSpeech';
import { SpeakItemsButton } from '@/components/SpeakButton';
import { Header } from '@/components/ui/Header';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Notice, NoticeBar } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchBoxButton } from '@/components/ui/SearchBox';
import { SpeechHighlight } from '@/components/ui/SpeechHighlight';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyBanner } from '@/features/emergency/components/EmergencyBanner';
import { RightsBanner } from '@/features/guides/components/RightsBanner';
import { GpsFailureNotice } from '@/features/location/components/GpsFailureNotice';
import { LocationButton } from '@/features/location/components/LocationButton';
import { LanguageIconButton } from '@/features/settings/components/LanguageIconButton';
import { SPACING } from '@/lib/theme/metrics';
import { useCatalogStore, useSessionStore } from '@/stores/hooks';

import { CategoryGrid } from '../components/CategoryGrid';
import { StaleCatalogNotice } from '../components/StaleCatalogNotice';
import {
  createHomeSpeechItems,
  EMERGENCY_BANNER_ITEM_ID,
  RIGHTS_BANNER_ITEM_ID,
} from '../homeSpeech';
import { useCountFormatter } from '../hooks/useCountFormatter';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isNarrow } = useContentLayout();
  const speech = useSpeech();
  const formatCount = useCountFormatter();
  const categories = useCatalogStore((state) => state.categories);
  const isOffline = useSessionStore((state) => state.isOffline);
  const hasUnreadableData = useSessionStore((state) => state.hasUnreadableData);

  return (
    <Screen>
      <Header
        secondRow={
          <SearchBoxButton onPress={() => router.navigate('/search')} />
        }
      >
        <LocationButton showsRadius={!isNarrow} />
        <View style={styles.headerButtons}>
          <SpeakItemsButton
            isIconOnly
            label={t('speech.listen')}
            speech={speech}
            items={createHomeSpeechItems(categories, formatCount, language)}
          />
          <LanguageIconButton tone="header" />
        </View>
      </Header>
      {isOffline && (
        <NoticeBar icon="cloud-off-outline" message={t('common.offline')} />
      )}
      <ScrollContent>
        <SpeechHighlight
          isActive={speech.activeItemId === EMERGENCY_BANNER_ITEM_ID}
        >
          <EmergencyBanner />
        </SpeechHighlight>
        <SpeechHighlight
          isActive={speech.activeItemId === RIGHTS_BANNER_ITEM_ID}
        >
          <RightsBanner />
        </SpeechHighlight>
        <GpsFailureNotice />
        {hasUnreadableData && (
          <Notice icon="alert-outline" message={t('home.unreadableData')} />
        )}
        {!isOffline && <StaleCatalogNotice />}
        <CategoryGrid
          formatCount={formatCount}
          spokenItemId={speech.activeItemId}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', gap: SPACING.sm },
});
