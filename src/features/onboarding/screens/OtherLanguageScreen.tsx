import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { SpeakButton } from '@/components/SpeakButton';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { EnglishCard } from '@/features/resource/components/EnglishCard';
import { moveToFront } from '@/lib/collections/lists';
import { createCardUtterance } from '@/lib/format/showCardText';
import { getEndonym, NAMED_LANGUAGE_CODES } from '@/lib/i18n/languageNames';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import { useSettingsStore } from '@/stores/hooks';

import { LanguageButton } from '../components/LanguageButton';

/** Gives a speaker of a language that the app lacks the interpreter card, then the choice of an app language. */
export function OtherLanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const appLanguage = useLanguage();
  const reportWrite = useWriteReporter();
  const changeLanguage = useSettingsStore((state) => state.changeLanguage);

  function selectLanguage(language: Language): void {
    reportWrite(changeLanguage(language, null, code));
    router.dismissTo('/location-setup');
  }

  if (!NAMED_LANGUAGE_CODES.includes(code)) {
    return <Redirect href="/language" />;
  }

  return (
    <Screen>
      <BackHeader title={getEndonym(code)}>
        <EmergencyCallButton size="pill" />
      </BackHeader>
      <ScrollContent>
        <Hint icon="account-voice" text={t('languages.cardHint')} />
        <EnglishCard spokenLanguageCode={code} resource={undefined} />
        <SpeakButton
          label={t('showCard.speak')}
          voiceLanguage="en"
          utterances={[createCardUtterance(code, undefined)]}
        />
        <Text role="heading" weight="medium" isCentered>
          {t('languages.continueIn')}
        </Text>
        {moveToFront(LANGUAGES, [appLanguage]).map((language) => (
          <LanguageButton
            key={language}
            language={language}
            isDefault={language === appLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
