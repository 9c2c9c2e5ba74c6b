import type { TextDirection } from '@/lib/i18n/locales/types';

export interface Localization {
  /** Returns the device's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Sets the native layout flags, which take effect at the next restart. */
  setLayoutDirection(direction: TextDirection): void;
}
