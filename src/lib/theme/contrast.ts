/** Returns the linear value, from 0 to 1, of the sRGB channel at `startIndex` in `color`. */
function getLinearChannel(color: string, startIndex: number): number {
  const channel = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
  return channel <= 0.04045
    ? channel / 12.92
    : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(colorA: string, colorB: string): number {
  const luminanceA = getRelativeLuminance(colorA);
  const luminanceB = getRelativeLuminance(colorB);
  return (
    (Math.max(luminanceA, luminanceB) + 0.05) /
    (Math.min(luminanceA, luminanceB) + 0.05)
  );
}
