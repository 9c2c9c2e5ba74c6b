import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnglishPhraseRow } from '@/components/EnglishPhraseRow';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import type { IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { RowGroup } from '@/components/ui/RowGroup';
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
      {phraseIds.map((phraseId) => (
        <EnglishPhraseRow
          key={phraseId}
          icon={PHRASE_ICONS[phraseId]}
          caption={
            appLanguage === 'en'
              ? undefined
              : formatPhrase(phraseId, appLanguage)
          }
          phrase={formatPhrase(phraseId, 'en')}
        />
      ))}
    </RowGroup>
  );
}
