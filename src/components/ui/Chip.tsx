import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ColorName, Colors } from '@/lib/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** A category's color, for the icon and the selected fill. */
  accentColor?: string;
  /** A toggle is a checkbox. A menu is a button that shows its selected option. */
  kind?: 'toggle' | 'button' | 'menu';
  isSelected?: boolean;
  onPress: () => void;
}

interface ChipColors {
  backgroundColor: string;
  borderColor: string;
  content: ColorName;
}

function getChipColors(
  colors: Colors,
  isSelected: boolean,
  accentColor: string | undefined,
): ChipColors {
  if (!isSelected) {
    return {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      content: 'text',
    };
  }
  return {
    backgroundColor: accentColor ?? colors.primaryContainer,
    borderColor: accentColor ?? colors.primary,
    content: accentColor ? 'onFill' : 'onPrimaryContainer',
  };
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  accentColor,
  kind = 'toggle',
  isSelected = false,
  onPress,
}: ChipProps): ReactElement {
  const { colors, isDark } = useTheme();
  const handlePress = useDoubleTapGuard(onPress);
  const { content, ...pillColors } = getChipColors(
    colors,
    isSelected,
    accentColor,
  );
  const isToggle = kind === 'toggle';
  const leadingIcon = isToggle && isSelected ? 'check' : icon;
  // Category colors are too dark for an icon on the dark surface.
  const iconColor = isSelected || isDark ? undefined : accentColor;

  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, pillColors]}>
        {leadingIcon && (
          <Icon
            name={leadingIcon}
            size={18}
            color={content}
            customColor={iconColor}
          />
        )}
        <Text size="small" color={content}>
          {label}
        </Text>
        {kind === 'menu' && (
          <Icon name="chevron-down" size={18} color={content} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS.pill,
  },
});
