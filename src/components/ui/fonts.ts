import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { type FontSource, isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Typeface } from '@/lib/i18n/locales/types';
import { FONT_FAMILIES, type FontWeight } from '@/lib/theme/typography';

const FONT_SOURCES: Record<Typeface, Record<string, FontSource>> = {
  readexPro: {
    [FONT_FAMILIES.readexPro.regular]: ReadexPro_400Regular,
    [FONT_FAMILIES.readexPro.medium]: ReadexPro_500Medium,
    [FONT_FAMILIES.readexPro.semibold]: ReadexPro_600SemiBold,
  },
  vazirmatn: {
    [FONT_FAMILIES.vazirmatn.regular]: Vazirmatn_400Regular,
    [FONT_FAMILIES.vazirmatn.medium]: Vazirmatn_500Medium,
    [FONT_FAMILIES.vazirmatn.semibold]: Vazirmatn_600SemiBold,
  },
};

/** The typeface of English, which every launch loads. */
const BASE_TYPEFACE: Typeface = 'readexPro';

export const BASE_FONT_SOURCES = FONT_SOURCES[BASE_TYPEFACE];

type TypefaceStatus = 'loading' | 'loaded' | 'failed';

/** Loads `typeface` on its first use. */
export function useTypefaceStatus(typeface: Typeface): TypefaceStatus {
  const [results, setResults] = useState<
    Partial<Record<Typeface, TypefaceStatus>>
  >({});
  const isAvailable =
    typeface === BASE_TYPEFACE ||
    Object.keys(FONT_SOURCES[typeface]).every(isLoaded);

  useEffect(() => {
    if (!isAvailable) {
      loadAsync(FONT_SOURCES[typeface]).then(
        () => setResults({ [typeface]: 'loaded' }),
        () => setResults({ [typeface]: 'failed' }),
      );
    }
  }, [isAvailable, typeface]);

  return isAvailable ? 'loaded' : (results[typeface] ?? 'loading');
}

/** Returns undefined, which selects the system's font, unless `typeface` has loaded. */
export function useFontFamily(
  typeface: Typeface,
  weight: FontWeight,
): string | undefined {
  return useTypefaceStatus(typeface) === 'loaded'
    ? FONT_FAMILIES[typeface][weight]
    : undefined;
}
