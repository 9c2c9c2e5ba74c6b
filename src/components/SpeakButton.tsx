import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaggedText } from '@/lib/i18n/localizedText';

import { useSpeech } from './hooks/useSpeech';
import { Button } from './ui/Button';

type SpeakButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'size'
> & { utterances: TaggedText[] };

/** Speaks `utterances`, and becomes a Stop button meanwhile. */
export function SpeakButton({
  label,
  utterances,
  ...buttonProps
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  const { activeUtterances, startSpeaking, stopSpeaking } = useSpeech();
  const isSpeaking = activeUtterances !== null;

  return (
    <Button
      {...buttonProps}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? t('speech.stop') : label}
      onPress={isSpeaking ? stopSpeaking : () => startSpeaking(utterances)}
    />
  );
}
