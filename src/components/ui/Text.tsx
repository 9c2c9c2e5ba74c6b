import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { containsArabicScript } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';
import type { ColorName } from '@/lib/theme/colors';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  type FontSize,
  type FontWeight,
  getLineHeight,
} from '@/lib/theme/typography';

import { useMaxFontScale } from './FixedBarScope';
import { useLanguage } from './LanguageScope';
import { useTheme } from './ThemeProvider';

interface TextProps extends NativeTextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** The language of the text, if it is not that of the surrounding screen. */
  language?: Language;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered = false,
  language,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const scopeLanguage = useLanguage();
  const maxFontScale = useMaxFontScale(size);
  const { children } = textProps;
  // A note or a query can be Arabic whatever the app's language.
  const isArabic =
    typeof children === 'string' && containsArabicScript(children);
  const textLanguage = isArabic ? 'ar' : (language ?? scopeLanguage);

  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize: FONT_SIZES[size],
          lineHeight: getLineHeight(size, textLanguage),
          // In Text, 'left' is the start edge, and iOS mirrors only an explicit value.
          textAlign: isCentered ? 'center' : 'left',
          flexShrink: 1,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
