import { type IconName, isIconName } from '@/components/ui/Icon';

export const GUIDES_ICON = 'book-open-variant';

/** Returns `name`, or GUIDES_ICON if the feed names a glyph that this release lacks. */
export function resolveGuideIcon(name: string | undefined): IconName {
  return name !== undefined && isIconName(name) ? name : GUIDES_ICON;
}
