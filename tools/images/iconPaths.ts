import * as materialIcons from '@mdi/js';

const ICON_PATHS = new Map<string, unknown>(Object.entries(materialIcons));

/** Returns the SVG path of a MaterialCommunityIcons glyph, or undefined if `iconName` names none. */
export function findIconPath(iconName: string): string | undefined {
  const exportName = `mdi-${iconName}`.replaceAll(
    /-(.)/g,
    (_, letter: string) => letter.toUpperCase(),
  );
  const iconPath = ICON_PATHS.get(exportName);
  return typeof iconPath === 'string' ? iconPath : undefined;
}
