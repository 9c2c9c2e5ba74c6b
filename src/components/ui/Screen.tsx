import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** The root of a screen. Edge-to-edge windows do not resize for the keyboard, so it pads itself. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
