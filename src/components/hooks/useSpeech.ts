import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { SpeechSynthesizer } from '@/adapters/speechSynthesizer';
import { useLanguage } from '@/components/ui/LanguageScope';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { getLanguageName } from '@/lib/i18n/languageNames';
import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';
import { useSessionStore } from '@/stores/hooks';

interface Speech {
  /** What is being spoken, or null if no speech is active. */
  activeUtterances: TaggedText[] | null;
  startSpeaking: (utterances: TaggedText[]) => void;
  stopSpeaking: () => void;
}

async function findLanguageWithoutVoice(
  speechSynthesizer: SpeechSynthesizer,
  utterances: TaggedText[],
): Promise<Language | undefined> {
  for (const language of new Set(utterances.map((part) => part.language))) {
    if (!(await speechSynthesizer.hasVoice(language))) {
      return language;
    }
  }
  return undefined;
}

/** Reads text aloud while the screen is in view, and reports a missing voice or a failure. */
export function useSpeech(): Speech {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const { speechSynthesizer } = useAdapters();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const isForeground = useSessionStore((state) => state.isForeground);
  const [activeUtterances, setActiveUtterances] = useState<TaggedText[] | null>(
    null,
  );

  if (activeUtterances !== null && !(isFocused && isForeground)) {
    setActiveUtterances(null);
  }

  const speakUtterances = useEffectEvent(
    async (utterances: TaggedText[], signal: AbortSignal): Promise<void> => {
      const missingLanguage = await findLanguageWithoutVoice(
        speechSynthesizer,
        utterances,
      );
      if (signal.aborted) {
        return;
      }

      if (missingLanguage) {
        const language = getLanguageName(missingLanguage, appLanguage);
        showSnackbar({ message: t('speech.noVoice', { language }) });
      } else {
        showSnackbar({ message: t('speech.volumeHint') });
        await speechSynthesizer
          .speakUtterances(utterances)
          .catch(() => showSnackbar({ message: t('speech.failed') }));
      }
    },
  );

  useEffect(() => {
    if (activeUtterances === null) {
      return undefined;
    }

    const abortController = new AbortController();
    const { signal } = abortController;
    void speakUtterances(activeUtterances, signal).then(() => {
      if (!signal.aborted) {
        setActiveUtterances(null);
      }
    });
    return () => {
      abortController.abort();
      speechSynthesizer.stopSpeaking();
    };
  }, [activeUtterances, speechSynthesizer]);

  return {
    activeUtterances,
    startSpeaking: setActiveUtterances,
    stopSpeaking: () => setActiveUtterances(null),
  };
}
