import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

/** Keeps "Compartir" inside half of a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.8;

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  isChecked,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const color = isChecked ? 'onPrimaryContainer' : 'primary';

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: isChecked ? colors.primaryContainer : colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        size="small"
        weight="medium"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS.control,
  },
});
