import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER_RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { type Tone, TONES } from './tones';
import { type PressProps, Touchable } from './Touchable';

export interface IconButtonProps extends PressProps {
  icon: IconName;
  accessibilityLabel: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  accessibilityLabel,
  tone = 'primary',
  ...pressProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      {...pressProps}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS.pill,
  },
});
