import type { Script, Typeface } from '@/lib/i18n/locales/types';

export type FontWeight = 'regular' | 'medium' | 'semibold';

/** One family per weight, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILIES: Record<Typeface, Record<FontWeight, string>> = {
  readexPro: {
    regular: 'ReadexPro_400Regular',
    medium: 'ReadexPro_500Medium',
    semibold: 'ReadexPro_600SemiBold',
  },
  vazirmatn: {
    regular: 'Vazirmatn_400Regular',
    medium: 'Vazirmatn_500Medium',
    semibold: 'Vazirmatn_600SemiBold',
  },
};

export const FONT_SIZES = {
  tab: 12,
  small: 14,
  body: 16,
  large: 18,
  title: 20,
  headline: 24,
  display: 32,
};

export type FontSize = keyof typeof FONT_SIZES;

/** Large sizes grow less than body text, so that a long word fits a 320-point screen. */
export const MAX_FONT_SCALES: Record<FontSize, number> = {
  tab: 1.15,
  small: 2,
  body: 2,
  large: 1.8,
  title: 1.6,
  headline: 1.4,
  display: 1.2,
};

/** The limit for headers and filters, which do not scroll and must leave room for content. */
export const MAX_FIXED_BAR_FONT_SCALE = 1.3;

export function getLineHeight(size: FontSize, script: Script): number {
  // Below 1.5, the dots under Arabic letters are clipped.
  return Math.ceil(FONT_SIZES[size] * (script === 'arabic' ? 1.55 : 1.35));
}
