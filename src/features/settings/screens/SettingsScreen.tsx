import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, HeaderTitle } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { CatalogGroup } from '../components/CatalogGroup';
import { LocationsGroup } from '../components/LocationsGroup';
import { PreferencesGroup } from '../components/PreferencesGroup';
import { PrivacyGroup } from '../components/PrivacyGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header>
        <HeaderTitle title={t('tabs.settings')} />
      </Header>
      <ScrollContent>
        <PreferencesGroup />
        <LocationsGroup />
        <CatalogGroup />
        <PrivacyGroup />
        <RowGroup>
          <Row
            icon="information-outline"
            label={t('about.title')}
            hasChevron
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
