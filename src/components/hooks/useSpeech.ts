import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useLanguage } from '@/components/ui/LanguageScope';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';
import { useSessionStore, useStores } from '@/stores/hooks';

/** A step, row or tile: what a screen highlights while its utterances are read. */
export interface SpeechItem {
  id: string;
  utterances: TaggedText[];
}

export interface Speech {
  /** The id of the item being read, or null if no speech is active. */
  activeItemId: string | null;
  startSpeaking: (items: SpeechItem[]) => void;
  stopSpeaking: () => void;
}

interface Playback {
  items: SpeechItem[];
  activeItemId: string | undefined;
}

/** Returns false once the phone is known to have no voice for `language`. */
export function useHasVoice(language: Language): boolean {
  return useSessionStore(
    ({ voiceLanguages }) => voiceLanguages?.includes(language) ?? true,
  );
}

/** Reads items aloud while the screen is in view, and reports a missing voice or a failure. */
export function useSpeech(): Speech {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const { speechSynthesizer } = useAdapters();
  const { restartApp } = useStores();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const isInBackground = useSessionStore(
    (state) => state.appStatus === 'background',
  );
  const [playback, setPlayback] = useState<Playback | null>(null);

  if (playback !== null && (!isFocused || isInBackground)) {
    setPlayback(null);
  }

  function getStartMessage(
    utterances: TaggedText[],
    voiceLanguages: readonly Language[],
  ): string {
    const skippedUtterance = utterances.find(
      ({ language }) => !voiceLanguages.includes(language),
    );
    return skippedUtterance
      ? t('speech.partsSkipped', {
          language: getLanguageName(skippedUtterance.language, appLanguage),
        })
      : t('speech.volumeHint');
  }

  const speakItems = useEffectEvent(
    async (items: SpeechItem[], signal: AbortSignal): Promise<void> => {
      const voiceLanguages = await speechSynthesizer
        .listVoiceLanguages()
        .catch(() => null);
      if (signal.aborted) {
        return;
      }
      if (voiceLanguages === null) {
        // Android shuts the engine down with the activity, and only a restart creates another.
        showSnackbar({
          message: t('speech.engineStopped'),
          action: {
            label: t('speech.restart'),
            onPress: () => void restartApp(null),
          },
        });
        return;
      }

      const utterances = items.flatMap((item) => item.utterances);
      const itemIds = items.flatMap((item) =>
        item.utterances.map(() => item.id),
      );
      showSnackbar({ message: getStartMessage(utterances, voiceLanguages) });
      await speechSynthesizer
        .speakUtterances(utterances, (utteranceIndex) =>
          setPlayback((current) =>
            current?.items === items
              ? { items, activeItemId: itemIds[utteranceIndex] }
              : current,
          ),
        )
        .catch(() => showSnackbar({ message: t('speech.failed') }));
    },
  );

  const activeItems = playback?.items;
  useEffect(() => {
    if (activeItems === undefined) {
      return undefined;
    }

    const abortController = new AbortController();
    let hasEnded = false;
    void speakItems(activeItems, abortController.signal).then(() => {
      hasEnded = true;
      setPlayback((current) =>
        current?.items === activeItems ? null : current,
      );
    });
    return () => {
      abortController.abort();
      // After this request has ended, the synthesizer may be serving another component.
      if (!hasEnded) {
        speechSynthesizer.stopSpeaking();
      }
    };
  }, [activeItems, speechSynthesizer]);

  return {
    activeItemId: playback?.activeItemId ?? null,
    startSpeaking: (items) =>
      setPlayback({ items, activeItemId: items[0]?.id }),
    stopSpeaking: () => setPlayback(null),
  };
}
