import type { Language } from '@/lib/i18n/languages';
import type { TaggedText } from '@/lib/i18n/localizedText';

export interface SpeechSynthesizer {
  /** Never rejects: a failed voice query counts as no voice. */
  hasVoice(language: Language): Promise<boolean>;
  /**
   * Stops any current speech, then speaks `utterances` in order, each with the
   * voice of its language. Resolves when they end or are stopped, and rejects
   * if the speech engine fails.
   */
  speakUtterances(utterances: TaggedText[]): Promise<void>;
  stopSpeaking(): void;
}
