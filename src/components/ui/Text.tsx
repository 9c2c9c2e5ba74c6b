import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { Language } from '@/lib/i18n/languages';
import { getTextTraits } from '@/lib/i18n/textTraits';
import type { ColorName } from '@/lib/theme/colors';
import {
  FONT_SIZES,
  type FontSize,
  type FontWeight,
  getLineHeight,
} from '@/lib/theme/typography';

import { useMaxFontScale } from './FixedBarScope';
import { useFontFamily } from './fonts';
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
  const { languageTag, script, typeface } = getTextTraits(
    typeof children === 'string' ? children : '',
    language ?? scopeLanguage,
  );
  const fontFamily = useFontFamily(typeface, weight);

  return (
    <NativeText
      accessibilityLanguage={languageTag}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {
          color: colors[color],
          fontFamily,
          fontSize: FONT_SIZES[size],
          lineHeight: script && getLineHeight(size, script),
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
