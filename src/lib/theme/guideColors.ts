import Color from 'color';

/** The colors that an editor can give a guide. Each is dark enough for a white icon. */
export const GUIDE_COLORS = {
  blue: '#1E40AF',
  sky: '#0369A1',
  teal: '#0F766E',
  green: '#15803D',
  brown: '#B45309',
  orange: '#C2410C',
  pink: '#BE185D',
  purple: '#7C3AED',
  gray: '#475569',
};

export type GuideColor = keyof typeof GUIDE_COLORS;

export const GUIDE_COLOR_NAMES = Object.keys(GUIDE_COLORS) as GuideColor[];

/** Returns the translucent fill of a guide's tile, and the color of the icon on it. */
export function getGuideTint(
  colorName: GuideColor,
  isDark: boolean,
): { fill: string; content: string } {
  const color = Color(GUIDE_COLORS[colorName]);
  return {
    fill: color.alpha(isDark ? 0.3 : 0.11).string(),
    content: (isDark ? color.lightness(76) : color).hex(),
  };
}

/** The rights card is read through a window, so it keeps these in the dark theme. */
export const RIGHTS_CARD_COLORS = {
  background: '#FFFFFF',
  text: '#0F172A',
  divider: '#E1E4E8',
  band: GUIDE_COLORS.blue,
};
