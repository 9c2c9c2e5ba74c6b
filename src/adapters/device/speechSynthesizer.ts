import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '@/adapters/speechSynthesizer';
import { applyTimeout } from '@/lib/async/timeout';
import type { TaggedText } from '@/lib/i18n/localizedText';

const VOICE_QUERY_TIMEOUT_MS = 5000;

/** Resolves with no voices if the query fails, or if the speech engine never starts. */
function getVoices(): Promise<Speech.Voice[]> {
  return applyTimeout(
    Speech.getAvailableVoicesAsync(),
    VOICE_QUERY_TIMEOUT_MS,
  ).catch(() => []);
}

/** Splits at spaces where possible. Android drops text over its limit with no error event. */
function splitUtterance({ text, language }: TaggedText): TaggedText[] {
  if (text.length <= Speech.maxSpeechInputLength) {
    return text.trim() === '' ? [] : [{ text, language }];
  }
  const spaceIndex = text.lastIndexOf(' ', Speech.maxSpeechInputLength - 1);
  const endIndex =
    spaceIndex === -1 ? Speech.maxSpeechInputLength : spaceIndex + 1;
  return [
    { text: text.slice(0, endIndex), language },
    ...splitUtterance({ text: text.slice(endIndex), language }),
  ];
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  /** Drops the remaining utterances of the latest request and resolves it. */
  let finishRequest: (() => void) | undefined;

  function stopCurrentRequest(): Promise<void> {
    finishRequest?.();
    return Speech.stop();
  }

  return {
    async hasVoice(language) {
      const voices = await getVoices();
      return voices.some(
        (voice) => voice.language.split(/[-_]/)[0] === language,
      );
    },

    speakUtterances(utterances) {
      const stopped = stopCurrentRequest();
      let queue = utterances.flatMap(splitUtterance);

      return new Promise((resolve, reject) => {
        function finishQueue(): void {
          queue = [];
          resolve();
        }

        // Android has one language setting for the whole engine, so utterances are not queued natively.
        function speakNextUtterance(): void {
          const utterance = queue.shift();
          if (utterance === undefined) {
            resolve();
            return;
          }
          Speech.speak(utterance.text, {
            language: utterance.language,
            onDone: speakNextUtterance,
            onStopped: finishQueue,
            onError: reject,
          });
        }

        finishRequest = finishQueue;
        stopped.then(speakNextUtterance).catch(reject);
      });
    },

    stopSpeaking() {
      void stopCurrentRequest();
    },
  };
}
