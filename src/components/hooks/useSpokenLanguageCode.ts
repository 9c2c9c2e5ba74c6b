import { useSettingsStore } from '@/stores/hooks';

/** Returns the language that the user named for the show card, or else the app's. */
export function useSpokenLanguageCode(): string {
  return useSettingsStore(
    ({ settings }) => settings.spokenLanguageCode ?? settings.language,
  );
}
