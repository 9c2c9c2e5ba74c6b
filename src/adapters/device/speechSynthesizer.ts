import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '@/adapters/speechSynthesizer';
import { LANGUAGES } from '@/lib/i18n/languages';

import { findVoice, getVoiceOptions, listVoices } from './speechVoices';

/** Splits at spaces where possible. Android drops text over its limit with no error event. */
function splitText(text: string): string[] {
  if (text.length <= Speech.maxSpeechInputLength) {
    return text.trim() === '' ? [] : [text];
  }
  const spaceIndex = text.lastIndexOf(' ', Speech.maxSpeechInputLength - 1);
  const endIndex =
    spaceIndex === -1 ? Speech.maxSpeechInputLength : spaceIndex + 1;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

/** Resolves when `text` ends or `request` is aborted. A stop by the system aborts `request`. */
function speakText(
  text: string,
  voice: Speech.Voice,
  request: AbortController,
): Promise<void> {
  return new Promise((resolve, reject) => {
    request.signal.onabort = () => resolve();
    Speech.speak(text, {
      ...getVoiceOptions(voice),
      // On iOS, silent mode mutes the app's audio session.
      useApplicationAudioSession: false,
      onDone: () => resolve(),
      onStopped: () => request.abort(),
      onError: reject,
    });
  });
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let currentRequest: AbortController | undefined;

  function stopCurrentRequest(): Promise<void> {
    currentRequest?.abort();
    return Speech.stop();
  }

  return {
    async listVoiceLanguages() {
      const voices = await listVoices();
      return LANGUAGES.filter((language) => findVoice(voices, language));
    },

    async speakUtterances(utterances, onUtteranceStart) {
      const stopped = stopCurrentRequest();
      const request = new AbortController();
      currentRequest = request;
      const [voices] = await Promise.all([listVoices(), stopped]);
      const parts = utterances.flatMap(({ text, language }, utteranceIndex) => {
        const voice = findVoice(voices, language);
        return voice
          ? splitText(text).map((part) => ({ part, voice, utteranceIndex }))
          : [];
      });

      // Android has one voice setting for the whole engine, so parts are not queued natively.
      for (const { part, voice, utteranceIndex } of parts) {
        if (request.signal.aborted) {
          return;
        }
        onUtteranceStart(utteranceIndex);
        await speakText(part, voice, request);
      }
    },

    stopSpeaking() {
      void stopCurrentRequest();
    },
  };
}
