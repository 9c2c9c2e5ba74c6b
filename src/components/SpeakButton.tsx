import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';

import {
  type Speech,
  type SpeechItem,
  useHasVoice,
  useSpeech,
} from './hooks/useSpeech';
import { Button } from './ui/Button';
import { useLanguage } from './ui/LanguageScope';

interface CommonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'size'
> {
  /** The main language of the text, if it is not the app's. */
  voiceLanguage?: Language;
}

/**
 * Reads `items` through the caller's `speech`, and becomes a Stop button
 * meanwhile. Renders nothing if the phone has no voice for `voiceLanguage`.
 */
export function SpeakItemsButton({
  speech,
  items,
  label,
  voiceLanguage,
  ...buttonProps
}: CommonProps & { speech: Speech; items: SpeechItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const hasVoice = useHasVoice(voiceLanguage ?? appLanguage);
  const { activeItemId, startSpeaking, stopSpeaking } = speech;
  const isSpeaking = activeItemId !== null;

  if (!hasVoice && !isSpeaking) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? t('speech.stop') : label}
      onPress={isSpeaking ? stopSpeaking : () => startSpeaking(items)}
    />
  );
}

/** A SpeakItemsButton for text of which no part is highlighted. */
export function SpeakButton({
  utterances,
  ...props
}: CommonProps & { utterances: TaggedText[] }): ReactElement {
  const speech = useSpeech();
  return (
    <SpeakItemsButton
      {...props}
      speech={speech}
      items={[{ id: 'text', utterances }]}
    />
  );
}
