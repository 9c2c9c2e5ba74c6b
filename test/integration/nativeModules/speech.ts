import { Platform } from 'react-native';

let pendingUtterance = null;

function endUtterance(eventName) {
  const utterance = pendingUtterance;
  pendingUtterance = null;
  utterance?.emitter.emit(eventName, { id: utterance.id });
}

export const speechEngine = {
  resetState() {
    pendingUtterance = null;
    this.voiceTags = ['en-US', 'es-ES', 'es-MX', 'ar-001'];
    /** The text and options of each `speak` call. */
    this.utterances = [];
    /** Android's state after the activity was destroyed. */
    this.isShutDown = false;
  },
  isSpeaking: () => pendingUtterance !== null,
  finishUtterance: () => endUtterance('Exponent.speakingDone'),
};

/** Follows SpeechModule.kt and SpeechModule.swift of expo-speech. */
export const ExpoSpeech = {
  maxSpeechInputLength: Platform.OS === 'android' ? 4000 : undefined,
  async getVoices() {
    if (speechEngine.isShutDown) {
      throw new Error('Unable to get voices');
    }
    return speechEngine.voiceTags.map((tag) => ({
      identifier: `${tag}-voice`,
      name: tag,
      quality: 'Default',
      language: tag,
    }));
  },
  async speak(id, text, options) {
    speechEngine.utterances.push({ text, ...options });
    pendingUtterance = { id, emitter: this };
  },
  async stop() {
    endUtterance('Exponent.speakingStopped');
  },
};
