import { containsArabicScript } from './bidi';
import { type Language, LOCALES } from './languages';
import type { Script, Typeface } from './locales/types';

/** The letters and digits that Persian, Pashto, Urdu and Kurdish add to Arabic. Readex Pro lacks them. */
const EXTENDED_ARABIC_PATTERN = /[\u0672-\u06ff]/;

/** The scripts of South and Southeast Asia, whose stacked marks need the line height of the system's font. */
const STACKED_SCRIPT_PATTERN = /[\u0900-\u109f\u1780-\u17ff\ua900-\ua92f]/;

interface TextTraits {
  /** The BCP 47 tag for screen readers, if one of the app's languages fits. */
  languageTag: string | undefined;
  /** Undefined for a script that only the system's font draws. */
  script: Script | undefined;
  typeface: Typeface;
}

/** Returns how to draw and read `text`. A note or a query can be in any script whatever `language` is. */
export function getTextTraits(text: string, language: Language): TextTraits {
  const { tag, script, typeface } = LOCALES[language];
  if (STACKED_SCRIPT_PATTERN.test(text)) {
    return { languageTag: undefined, script: undefined, typeface };
  }
  if (!containsArabicScript(text)) {
    return { languageTag: tag, script, typeface };
  }

  const textTypeface = EXTENDED_ARABIC_PATTERN.test(text)
    ? 'vazirmatn'
    : typeface;
  return {
    languageTag: script === 'arabic' ? tag : findArabicScriptTag(textTypeface),
    script: 'arabic',
    typeface: textTypeface,
  };
}

function findArabicScriptTag(typeface: Typeface): string | undefined {
  return Object.values(LOCALES).find(
    (locale) => locale.script === 'arabic' && locale.typeface === typeface,
  )?.tag;
}
