import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Hint, type HintProps } from './Hint';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the input while there is no error. */
  hint?: HintProps;
  errorMessage: string | null;
  counter?: ReactNode;
}

/** An input with its label above it and its error or hint under it. */
export function TextField({
  label,
  hint,
  errorMessage,
  counter,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        size="small"
        weight="medium"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      <View style={styles.footer}>
        {errorMessage ? (
          <Hint icon="alert-circle" color="danger" text={errorMessage} />
        ) : (
          hint && <Hint {...hint} />
        )}
        {counter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  input: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: BORDER_RADIUS.control,
  },
  // The input scrolls beyond maxHeight, so its cursor and error stay above the keyboard.
  multiline: { minHeight: 160, maxHeight: 220, textAlignVertical: 'top' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
