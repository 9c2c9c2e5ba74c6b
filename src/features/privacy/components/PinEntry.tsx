import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { PIN_LENGTH } from '@/lib/privacy/pin';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Keypad } from './Keypad';

interface PinEntryProps {
  title: string;
  /** Always present, so that an error does not move the keypad under the finger. */
  message: string;
  /** Draws `message` as a warning. */
  hasError: boolean;
  /** Replaces the dots and disables the keypad. */
  countdown?: string;
  onComplete: (pin: string) => void;
  /** Shown under the keypad. */
  children?: ReactNode;
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.digitCount', { digitCount, pinLength: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <Icon
          key={index}
          name={index < digitCount ? 'circle' : 'circle-outline'}
          size={20}
          color="onFill"
        />
      ))}
    </View>
  );
}

/** Collects one PIN after another, on a gradient. It uses no system keyboard, which could record them. */
export function PinEntry({
  title,
  message,
  hasError,
  countdown,
  onComplete,
  children,
}: PinEntryProps): ReactElement {
  const { colors } = useTheme();
  const { gutter, isShort } = useContentLayout();
  // A ref, because a slow phone can deliver several taps before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(`${title}. ${message}`);

  function updateDigits(digits: string): void {
    const isComplete = digits.length === PIN_LENGTH;
    digitsRef.current = isComplete ? '' : digits;
    setDigitCount(digitsRef.current.length);
    if (isComplete) {
      onComplete(digits);
    }
  }

  return (
    <FixedBarScope>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { gap: isShort ? SPACING.sm : SPACING.md, paddingHorizontal: gutter },
        ]}
      >
        {!isShort && <Icon name="lock" size={40} color="onFill" />}
        <Text
          role="heading"
          size="title"
          weight="semibold"
          color="onFill"
          isCentered
        >
          {title}
        </Text>
        {countdown === undefined ? (
          <PinDots digitCount={digitCount} />
        ) : (
          <Text size="title" weight="semibold" color="onFill">
            {countdown}
          </Text>
        )}
        <View
          style={[
            styles.message,
            hasError && { backgroundColor: colors.warningContainer },
          ]}
        >
          <Text size="small" color={hasError ? 'warning' : 'onFill'} isCentered>
            {message}
          </Text>
        </View>
        <Keypad
          isDisabled={countdown !== undefined}
          onPressDigit={(digit) => updateDigits(digitsRef.current + digit)}
          onPressDelete={() => updateDigits(digitsRef.current.slice(0, -1))}
        />
        {children}
      </ScrollView>
    </FixedBarScope>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.sm,
  },
  message: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS.control,
  },
  dots: { direction: 'ltr', flexDirection: 'row', gap: SPACING.md },
});
