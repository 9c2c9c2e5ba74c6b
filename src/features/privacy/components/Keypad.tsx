import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  isDisabled: boolean;
  onPressDigit: (digit: string) => void;
  onPressDelete: () => void;
}

export function Keypad({
  isDisabled,
  onPressDigit,
  onPressDelete,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useContentLayout();
  const keySize = isShort ? 56 : 72;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        acceptsEveryTap
        disabled={isDisabled}
        onPress={() => onPressDigit(digit)}
        style={[keyStyle, { backgroundColor: colors.headerControl }]}
      >
        <Text size="headline" weight="medium" color="onFill" language="en">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.keypad,
        { gap: isShort ? SPACING.sm : SPACING.md },
        isDisabled && styles.disabled,
      ]}
    >
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {renderDigit('0')}
        <Touchable
          aria-label={t('lock.deleteDigit')}
          acceptsEveryTap
          disabled={isDisabled}
          onPress={onPressDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} color="onFill" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone's keypad is not mirrored in right-to-left languages.
  keypad: { direction: 'ltr' },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xl },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS.pill,
  },
});
