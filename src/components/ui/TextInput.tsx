import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getTextTraits } from '@/lib/i18n/textTraits';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { FONT_SIZES, getLineHeight } from '@/lib/theme/typography';

import { useMaxFontScale } from './FixedBarScope';
import { useFontFamily } from './fonts';
import { useIsRightToLeft, useLanguage } from './LanguageScope';
import { useTheme } from './ThemeProvider';
import { useMarkedInput } from './useMarkedInput';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  value: string;
  onChangeText: (text: string) => void;
  /** Shows large centered digits, left to right in every language. */
  isNumeric?: boolean;
}

/** A bare input with the app's font, colors and direction. Autofill is off, so no other app keeps the text. */
export function TextInput({
  value,
  onChangeText,
  isNumeric = false,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const maxFontScale = useMaxFontScale(isNumeric ? 'headline' : 'body');
  // In TextInput, unlike Text, `textAlign` is physical.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  const { typeface } = getTextTraits(value, useLanguage());
  const fontFamily = useFontFamily(typeface, isNumeric ? 'medium' : 'regular');
  const markedInputProps = useMarkedInput(value, onChangeText);

  return (
    <NativeTextInput
      autoComplete="off"
      importantForAutofill="no"
      inputMode={isNumeric ? 'numeric' : 'text'}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      style={[
        styles.input,
        { color: colors.text, fontFamily, textAlign },
        inputProps.multiline && styles.multiline,
        isNumeric && styles.numeric,
        style,
      ]}
      {...inputProps}
      {...markedInputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontSize: FONT_SIZES.body,
  },
  // iOS draws a single line off center if it has a lineHeight.
  multiline: {
    // People type in Arabic script whatever the app's language.
    lineHeight: getLineHeight('body', 'arabic'),
  },
  numeric: {
    fontSize: FONT_SIZES.headline,
    letterSpacing: 4,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
