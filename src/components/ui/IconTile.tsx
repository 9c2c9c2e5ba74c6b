import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { type Tone, TONES } from './tones';

export const ICON_TILE_SIZE = 36;

const ICON_TO_TILE_RATIO = 0.58;

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** A category's color: the tile is solid, with a white icon. */
  solidColor?: string;
}

export function IconTile({
  icon,
  size = ICON_TILE_SIZE,
  tone = 'primary',
  solidColor,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const backgroundColor = solidColor ?? colors[fill];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_TO_TILE_RATIO)}
        color={solidColor ? 'onFill' : content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS.control,
  },
});
