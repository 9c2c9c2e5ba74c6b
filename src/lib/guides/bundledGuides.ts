import type { Guide } from './types';

/** Returns the guides that ship in the app. A test validates them, so the app does not. */
export function loadBundledGuides(): Guide[] {
  // An import would evaluate every language's guides at launch.
  return require('@assets/data/guides.json');
}
