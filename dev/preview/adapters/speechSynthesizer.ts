import { createSpeechSynthesizer } from '@/adapters/device/speechSynthesizer';
import type { SpeechSynthesizer } from '@/adapters/speechSynthesizer';

import { readPreviewSettings } from '../previewSettings';

/** With the `available` voice setting, speech is silent and lasts until it is stopped. */
export function createPreviewSpeechSynthesizer(): SpeechSynthesizer {
  const browserSynthesizer = createSpeechSynthesizer();
  let endSilentSpeech: (() => void) | undefined;

  // A browser starts to load its voices at the first query.
  window.speechSynthesis.getVoices();

  return {
    async hasVoice(language) {
      const { voice } = readPreviewSettings();
      if (voice !== 'browser') {
        return voice === 'available';
      }
      // expo-speech never answers in a browser that has no voice at all.
      return (
        window.speechSynthesis.getVoices().length > 0 &&
        browserSynthesizer.hasVoice(language)
      );
    },
    speakUtterances(utterances) {
      endSilentSpeech?.();
      if (readPreviewSettings().voice === 'browser') {
        return browserSynthesizer.speakUtterances(utterances);
      }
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
