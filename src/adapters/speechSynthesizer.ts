import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';

export interface SpeechSynthesizer {
  /** Resolves with the app's languages that have a voice. Rejects if the speech engine does not answer. */
  listVoiceLanguages(): Promise<readonly Language[]>;
  /**
   * Stops any current speech, then speaks `utterances` in order, each with a
   * voice of its own language, and skips those that have none. Resolves when
   * they end or are stopped, and rejects if the speech engine fails.
   */
  speakUtterances(
    utterances: TaggedText[],
    onUtteranceStart: (utteranceIndex: number) => void,
  ): Promise<void>;
  stopSpeaking(): void;
}
