import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getTextDirection, type Language } from '@/lib/i18n/languages';
import type { TextDirection } from '@/lib/i18n/locales/types';
import {
  hasSpokenLanguage,
  NO_SPOKEN_LANGUAGES,
  switchSpokenLanguage,
} from '@/lib/userData/spokenLanguage';
import type { ResumePath, Settings } from '@/lib/userData/types';

import type { StoreDependencies } from './storeDependencies';

export interface SettingsState {
  settings: Settings;
  /**
   * Applies `changes` for this session even if the write fails, so that a full
   * disk cannot block onboarding. Resolves with false if the write failed.
   */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  /**
   * Stores `language`, its spoken language and `hasChosenLanguage`. If the native
   * direction must change and the write succeeded, sets the layout flags and
   * restarts at `resumePath`. `spokenLanguageCode` defaults to the one last
   * used with `language`.
   */
  changeLanguage: (
    language: Language,
    resumePath?: ResumePath,
    spokenLanguageCode?: string,
  ) => Promise<boolean>;
  /**
   * Deletes the stored settings if they cannot be rewritten without the spoken
   * languages. Resolves with false if a spoken language remains in storage.
   */
  clearSpokenLanguages: () => Promise<boolean>;
  /** Sets the native layout flags from the language. Never restarts. */
  applyLayoutDirection: () => void;
}

export function createSettingsStore(
  { adapters, userData }: StoreDependencies,
  isSyncRunning: () => boolean,
  restartApp: (resumePath: ResumePath) => Promise<void>,
): StoreApi<SettingsState> {
  /** Every write includes these, so a later write makes up for a failed one. */
  let sessionChanges: Partial<Settings> = {};
  /** The direction that the native flags hold. Null until they are first set. */
  let layoutDirection: TextDirection | null = null;

  function applySessionChanges(storedSettings: Settings): Settings {
    return { ...storedSettings, ...sessionChanges };
  }

  return createStore<SettingsState>((set, get) => {
    function publishSettings(storedSettings: Settings): void {
      const settings = applySessionChanges(storedSettings);
      if (!shallow(settings, get().settings)) {
        set({ settings });
      }
    }

    function updateSettings(changes: Partial<Settings>): Promise<boolean> {
      sessionChanges = { ...sessionChanges, ...changes };
      publishSettings(userData.settings.getValue());
      return userData.settings.updateValue(applySessionChanges);
    }

    function applyLayoutDirection(): void {
      layoutDirection = getTextDirection(get().settings.language);
      adapters.localization.setLayoutDirection(layoutDirection);
    }

    async function prepareRestart(): Promise<void> {
      applyLayoutDirection();
      // The restart aborts a running update, which must not count toward the 24-hour limit.
      if (isSyncRunning()) {
        await updateSettings({ lastSyncAttempt: null });
      }
    }

    userData.settings.subscribe(publishSettings);

    return {
      settings: userData.settings.getValue(),
      updateSettings,
      applyLayoutDirection,

      clearSpokenLanguages: async () => {
        await updateSettings(NO_SPOKEN_LANGUAGES);
        if (!hasSpokenLanguage(userData.settings.getValue())) {
          return true;
        }

        // The other settings stay in effect until a write stores them again.
        sessionChanges = get().settings;
        const isDeleted = await userData.settings.deleteValue();
        // The deletion may have freed enough space for this write.
        await userData.settings.updateValue(applySessionChanges);
        return isDeleted;
      },

      changeLanguage: async (
        language,
        resumePath = null,
        spokenLanguageCode,
      ) => {
        const previousSettings = get().settings;
        layoutDirection ??= getTextDirection(previousSettings.language);
        const isStored = await updateSettings({
          language,
          hasChosenLanguage: true,
          ...switchSpokenLanguage(previousSettings, language),
          ...(spokenLanguageCode !== undefined && { spokenLanguageCode }),
        });

        const direction = getTextDirection(get().settings.language);
        // The first launch precedes the flags, and React Native on Android
        // does not take the direction from the device's language.
        const isFirstRtlChoice =
          direction === 'rtl' && !previousSettings.hasChosenLanguage;
        if (isStored && (direction !== layoutDirection || isFirstRtlChoice)) {
          await prepareRestart();
          await restartApp(resumePath);
        }
        return isStored;
      },
    };
  });
}
