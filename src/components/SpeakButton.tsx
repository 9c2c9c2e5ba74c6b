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
import { IconButton } from './ui/IconButton';
import { useLanguage } from './ui/LanguageScope';

interface CommonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'size'
> {
  /** The main language of the text, if it is not the app's. */
  voiceLanguage?: Language;
  /** Draws a round header button with no visible label. */
  isIconOnly?: boolean;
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
  isIconOnly = false,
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

  const icon = isSpeaking ? 'stop' : 'volume-high';
  const currentLabel = isSpeaking ? t('speech.stop') : label;
  const toggleSpeech = isSpeaking
    ? stopSpeaking
    : (): void => startSpeaking(items);

  return isIconOnly ? (
    <IconButton
      tone="header"
      icon={icon}
      accessibilityLabel={currentLabel}
      onPress={toggleSpeech}
    />
  ) : (
    <Button
      {...buttonProps}
      icon={icon}
      label={currentLabel}
      onPress={toggleSpeech}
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
