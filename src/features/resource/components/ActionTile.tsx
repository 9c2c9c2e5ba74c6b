import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { type PressProps, Touchable } from '@/components/ui/Touchable';
import { BORDER_RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** Keeps "Compartir" inside half of a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.8;

interface ActionTileProps extends PressProps {
  icon: IconName;
  label: string;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
}

export function ActionTile({
  icon,
  label,
  isChecked,
  ...pressProps
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isChecked
    ? colors.primaryFill
    : colors.primaryContainer;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      {...pressProps}
      style={styles.tile}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={24} color={isChecked ? 'onFill' : 'primary'} />
      </View>
      <Text
        size="small"
        weight="medium"
        color="primary"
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
    borderRadius: BORDER_RADIUS.control,
  },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS.pill,
  },
});
