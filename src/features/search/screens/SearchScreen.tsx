import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';

import { SearchContent } from '../components/SearchContent';

/** The query lives only in this screen's state, so leaving the screen erases it. */
export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useContentLayout();
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText);
  const searchBox = (
    <SearchBox query={typedText} onChangeQuery={setTypedText} />
  );

  return (
    <Screen>
      <BackHeader
        title={isNarrow ? t('search.title') : undefined}
        secondRow={
          isNarrow && <View style={styles.searchRow}>{searchBox}</View>
        }
      >
        {!isNarrow && searchBox}
        <EmergencyCallButton size="pill" />
      </BackHeader>
      <SearchContent query={query} onSelectSuggestion={setTypedText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row' },
});
