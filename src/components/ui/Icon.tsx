import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';

import { useIsRightToLeft } from './LanguageScope';
import { useTheme } from './ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const DIRECTIONAL_ICON_NAMES: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-right',
  'format-list-bulleted',
  'send',
];

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from the catalog, which replaces `color`. */
  customColor?: string;
}

/** A decorative icon. Directional icons are mirrored in a right-to-left layout. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
  customColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored =
    useIsRightToLeft() && DIRECTIONAL_ICON_NAMES.includes(name);

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={customColor ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
