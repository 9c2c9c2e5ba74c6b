import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { CardMeaning } from '@/components/CardMeaning';
import { useResource } from '@/components/hooks/useCatalog';
import { useHasVoice } from '@/components/hooks/useSpeech';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { listSpokenLanguageOptions } from '@/components/languageOptions';
import { useSensitiveContent } from '@/components/privacy/useSensitiveContent';
import { SpeakButton } from '@/components/SpeakButton';
import { Footer } from '@/components/ui/Footer';
import { useLanguage } from '@/components/ui/LanguageScope';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  createCardUtterance,
  formatCardMeaning,
} from '@/lib/format/showCardText';
import { NAMED_LANGUAGE_CODES } from '@/lib/i18n/languageNames';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';
import { useSettingsStore } from '@/stores/hooks';

import { EnglishCard } from '../components/EnglishCard';

export function ShowCardScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const resource = useResource(id) ?? undefined;
  const spokenLanguageCode = useSpokenLanguageCode();
  const hasEnglishVoice = useHasVoice('en');
  const reportWrite = useWriteReporter();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const languageOptions = useMemo(
    () => listSpokenLanguageOptions(NAMED_LANGUAGE_CODES, language, language),
    [language],
  );
  useSensitiveContent(hasSensitiveSubject(resource ?? {}));

  return (
    <Screen>
      <BackHeader title={t('showCard.title')} />
      <ScrollContent>
        <EnglishCard
          spokenLanguageCode={spokenLanguageCode}
          resource={resource}
        />
        <CardMeaning
          text={formatCardMeaning(spokenLanguageCode, resource, language)}
        />
        <RowGroup>
          <OptionRow
            icon="translate"
            title={t('showCard.spokenLanguage')}
            options={languageOptions}
            selectedValue={spokenLanguageCode}
            onSelect={(code) =>
              reportWrite(updateSettings({ spokenLanguageCode: code }))
            }
          />
        </RowGroup>
      </ScrollContent>
      {hasEnglishVoice && (
        <Footer>
          <SpeakButton
            label={t('showCard.speak')}
            voiceLanguage="en"
            utterances={[createCardUtterance(spokenLanguageCode, resource)]}
          />
        </Footer>
      )}
    </Screen>
  );
}
