import type { ReactElement } from 'react';

import { isolateLeftToRight } from '@/lib/i18n/bidi';

import { useHasVoice, useSpeech } from './hooks/useSpeech';
import { Icon, type IconName } from './ui/Icon';
import { useLanguage } from './ui/LanguageScope';
import { Row } from './ui/Row';

interface EnglishPhraseRowProps {
  phrase: string;
  /** Explains `phrase` in the app's language. */
  caption?: string;
  icon?: IconName;
}

/** An English sentence for the user to say. A tap plays it, if the phone has an English voice. */
export function EnglishPhraseRow({
  phrase,
  ...rowProps
}: EnglishPhraseRowProps): ReactElement {
  const appLanguage = useLanguage();
  const hasVoice = useHasVoice('en');
  const { activeItemId, startSpeaking, stopSpeaking } = useSpeech();
  const isSpeaking = activeItemId !== null;
  const toggleSpeech = isSpeaking
    ? stopSpeaking
    : (): void =>
        startSpeaking([
          { id: 'phrase', utterances: [{ text: phrase, language: 'en' }] },
        ]);

  return (
    <Row
      {...rowProps}
      label={isolateLeftToRight(phrase, appLanguage)}
      language="en"
      trailing={
        hasVoice && (
          <Icon name={isSpeaking ? 'stop' : 'volume-high'} size={26} />
        )
      }
      onPress={hasVoice ? toggleSpeech : undefined}
    />
  );
}
