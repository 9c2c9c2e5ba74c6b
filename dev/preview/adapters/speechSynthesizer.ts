import { createSpeechSynthesizer } from '@/adapters/device/speechSynthesizer';
import type { SpeechSynthesizer } from '@/adapters/speechSynthesizer';
import { LANGUAGES } from '@/lib/i18n/languages';

import { readPreviewSettings } from '../previewSettings';

/** With the `available` voice setting, speech is silent and stays at its first utterance until it is stopped. */
export function createPreviewSpeechSynthesizer(): SpeechSynthesizer {
  const browserSynthesizer = createSpeechSynthesizer();
  let endSilentSpeech: (() => void) | undefined;

  return {
    async listVoiceLanguages() {
      const { voice } = readPreviewSettings();
      if (voice === 'browser') {
        // The query times out in a browser that has no voice at all.
        return browserSynthesizer.listVoiceLanguages().catch(() => []);
      }
      return voice === 'available' ? LANGUAGES : [];
    },
    speakUtterances(utterances, onUtteranceStart) {
      endSilentSpeech?.();
      if (readPreviewSettings().voice === 'browser') {
        return browserSynthesizer.speakUtterances(utterances, onUtteranceStart);
      }
      onUtteranceStart(0);
      return new Promise((resolve) => {
        endSilentSpeech = resolve;
      });
    },
    stopSpeaking() {
      endSilentSpeech?.();
      browserSynthesizer.stopSpeaking();
    },
  };
}
