import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { type Language, LOCALES } from '@/lib/i18n/languages';

/** The query stays pending if the speech engine never starts. */
const VOICE_QUERY_TIMEOUT_MS = 5000;

export function listVoices(): Promise<Speech.Voice[]> {
  return pTimeout(Speech.getAvailableVoicesAsync(), {
    milliseconds: VOICE_QUERY_TIMEOUT_MS,
  });
}

function listSubtags(tag: string): string[] {
  return tag.toLowerCase().split(/[-_]/);
}

/** The tag `es` matches any Spanish voice, and `es-MX` only a Mexican one. */
function matchesTag(voice: Speech.Voice, tag: string): boolean {
  const voiceSubtags = listSubtags(voice.language);
  return listSubtags(tag).every(
    (subtag, index) => subtag === voiceSubtags[index],
  );
}

/** Google's engine marks the voices that send their text to a server by name only. */
function isOfflineVoice({ identifier }: Speech.Voice): boolean {
  return !identifier.endsWith('-network');
}

/** Returns the voice that matches the earliest of the language's `voiceTags`. Offline voices come first. */
export function findVoice(
  voices: Speech.Voice[],
  language: Language,
): Speech.Voice | undefined {
  const matchingVoices = LOCALES[language].voiceTags.flatMap((tag) =>
    voices.filter((voice) => matchesTag(voice, tag)),
  );
  return matchingVoices.find(isOfflineVoice) ?? matchingVoices[0];
}

/**
 * Android parses no regional tag, so it needs the identifier. iOS gets the tag
 * alone and uses the user's voice for it, because its list includes novelty voices.
 */
export function getVoiceOptions(voice: Speech.Voice): Speech.SpeechOptions {
  return Platform.OS === 'android'
    ? { language: listSubtags(voice.language)[0], voice: voice.identifier }
    : { language: voice.language };
}
