import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasVoice, useSpeech } from '@/components/hooks/useSpeech';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';

const PHRASE_ICONS = {
  language: 'translate',
  interpreter: 'translate',
  ambulance: 'ambulance',
  fire: 'fire',
  police: 'police-badge-outline',
} satisfies Record<string, IconName>;

type PhraseId = keyof typeof PHRASE_ICONS;

export function EmergencyPhrases(): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const spokenLanguageCode = useSpokenLanguageCode();
  const hasVoice = useHasVoice('en');
  const { activeItemId, startSpeaking, stopSpeaking } = useSpeech();
  const phraseIds: PhraseId[] = [
    spokenLanguageCode === 'en' ? 'interpreter' : 'language',
    'ambulance',
    'fire',
    'police',
  ];

  function formatPhrase(phraseId: PhraseId, language: Language): string {
    return getTranslator(language)(`emergency.phrases.${phraseId}`, {
      language: getLanguageName(spokenLanguageCode, language),
    });
  }

  return (
    <RowGroup title={t('emergency.whatToSay')}>
      {phraseIds.map((phraseId) => {
        const text = formatPhrase(phraseId, 'en');
        const isSpeaking = activeItemId === phraseId;
        const toggleSpeech = isSpeaking
          ? stopSpeaking
          : (): void =>
              startSpeaking([
                { id: phraseId, utterances: [{ text, language: 'en' }] },
              ]);
        return (
          <Row
            key={phraseId}
            icon={PHRASE_ICONS[phraseId]}
            caption={
              appLanguage === 'en'
                ? undefined
                : formatPhrase(phraseId, appLanguage)
            }
            label={isolateLeftToRight(text, appLanguage)}
            language="en"
            trailing={
              hasVoice && (
                <Icon name={isSpeaking ? 'stop' : 'volume-high'} size={26} />
              )
            }
            onPress={hasVoice ? toggleSpeech : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
