import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import type { TextProps } from 'react-native';

import { interceptProps } from './interceptProps';

/** Applies the system text size, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  // A resize replaces the metrics. This listener runs before any component's.
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    interceptProps(component, (props: TextProps) =>
      scaleText(props, fontScale),
    );
  }
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  // Icons set allowFontScaling to false.
  if (props.allowFontScaling === false) {
    return props;
  }

  // A maxFontSizeMultiplier of 0 means no limit.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
