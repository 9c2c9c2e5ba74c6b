import type { Language } from './languages';

/** Catalog text by language. English is the fallback, so it is required. */
export type LocalizedText = { en: string } & Partial<Record<Language, string>>;

/** A string and the language that it is written in. */
export interface TaggedText {
  text: string;
  language: Language;
}

/** Returns the text in `language`, or the English text if there is no translation. */
export function resolveText(
  localizedText: LocalizedText,
  language: Language,
): TaggedText {
  const text = localizedText[language];
  return text === undefined
    ? { text: localizedText.en, language: 'en' }
    : { text, language };
}
