import type { Language } from '@/lib/i18n/languages';
import type { Settings } from '@/lib/userData/types';

export interface SettingsState {
  settings: Settings;
  /**
   * Applies `changes` for this session even if the write fails, so that a full
   * disk cannot block onboarding. Resolves with false if the write failed.
   */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  /**
   * Stores `language` and sets `hasChosenLanguage`. If the direction changes and
   * the write succeeded, stores `resumePath`, sets the layout flags and restarts.
   */
  changeLanguage: (
    language: Language,
    resumePath?: Settings['resumePath'],
  ) => Promise<boolean>;
}
