import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnglishPhraseRow } from '@/components/EnglishPhraseRow';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { formatCardRequest } from '@/lib/format/showCardText';
import { getTranslator } from '@/lib/i18n/i18n';

/** The English sentence that asks for an interpreter on a call. */
export function InterpreterRequest(): ReactElement {
  const { t } = useTranslation();
  const spokenLanguageCode = useSpokenLanguageCode();
  // People whose language the app lacks use it in English.
  const phrase =
    spokenLanguageCode === 'en'
      ? getTranslator('en')('emergency.phrases.interpreter')
      : formatCardRequest(spokenLanguageCode, 'en');

  return (
    <EnglishPhraseRow
      caption={t('resource.interpreterPrompt')}
      phrase={phrase}
    />
  );
}
