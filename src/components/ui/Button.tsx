import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { type PressProps, Touchable } from './Touchable';

interface ButtonColors {
  fill: ColorName;
  content: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'primaryFill', content: 'onFill' },
  outline: { fill: 'surface', content: 'primary', border: 'border' },
  text: { fill: 'transparent', content: 'primary' },
  danger: { fill: 'dangerFill', content: 'onFill' },
  dangerOutline: { fill: 'surface', content: 'danger', border: 'border' },
  dangerText: { fill: 'transparent', content: 'danger' },
  header: { fill: 'headerControl', content: 'onFill' },
  headerText: { fill: 'transparent', content: 'onFill' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps extends PressProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'pill' | 'regular' | 'large';
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  style,
  ...pressProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content, border }: ButtonColors = VARIANT_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      {...pressProps}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && (
        <Icon name={icon} color={content} size={isLarge ? 26 : 22} />
      )}
      <Text
        size={isLarge ? 'title' : 'body'}
        weight="medium"
        color={content}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS.control,
  },
  pill: { minHeight: MIN_TOUCH_SIZE, borderRadius: BORDER_RADIUS.pill },
  regular: { minHeight: 52, minWidth: 128 },
  large: { minHeight: 64 },
});
