import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useGuide } from '@/components/guides/useGuides';
import { LanguageScope, useLanguage } from '@/components/ui/LanguageScope';
import { Screen } from '@/components/ui/Screen';

import { MissingGuideScreen } from './MissingGuideScreen';
import { GuideDetail } from '../components/GuideDetail';
import { LanguageSwitch } from '../components/LanguageSwitch';

export function GuideScreen(): ReactElement {
  const appLanguage = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const guide = useGuide(id);
  const [showsEnglish, setShowsEnglish] = useState(false);
  if (!guide) {
    return <MissingGuideScreen isLoading={guide === undefined} />;
  }

  const language = showsEnglish ? 'en' : appLanguage;
  const isTranslated = appLanguage !== 'en' && appLanguage in guide.texts;
  return (
    <Screen>
      {/* The key stops speech in the previous language. */}
      <LanguageScope key={language} language={language} style={styles.scope}>
        <GuideDetail
          guide={guide}
          languageSwitch={
            isTranslated && (
              <LanguageSwitch
                targetLanguage={showsEnglish ? appLanguage : 'en'}
                onPress={() => setShowsEnglish(!showsEnglish)}
              />
            )
          }
        />
      </LanguageScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
});
