import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaggedText } from '@/lib/i18n/localizedText';

import { useHasVoice } from './hooks/useSpeech';
import { SpeakButton } from './SpeakButton';
import { Footer } from './ui/Footer';

/** Plays a card's English `utterance`. Renders nothing if the phone has no English voice. */
export function SayInEnglishFooter({
  utterance,
}: {
  utterance: TaggedText;
}): ReactElement | null {
  const { t } = useTranslation();
  const hasEnglishVoice = useHasVoice('en');

  return hasEnglishVoice ? (
    <Footer>
      <SpeakButton
        label={t('showCard.speak')}
        voiceLanguage="en"
        utterances={[utterance]}
      />
    </Footer>
  ) : null;
}
