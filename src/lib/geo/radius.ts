export const RADIUS_OPTIONS_MILES = [10, 25, 50, 100] as const;

export type RadiusMiles = (typeof RADIUS_OPTIONS_MILES)[number];

export const DEFAULT_RADIUS_MILES: RadiusMiles = 25;

/** Returns the next larger radius, or null if `radiusMiles` is the largest. */
export function getNextRadius(radiusMiles: RadiusMiles): RadiusMiles | null {
  return RADIUS_OPTIONS_MILES.find((option) => option > radiusMiles) ?? null;
}
