import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
} from 'react';

import {
  type FontSize,
  MAX_FIXED_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
} from '@/lib/theme/typography';

const FontScaleLimitContext = createContext(Infinity);

export function useMaxFontScale(size: FontSize): number {
  return Math.min(MAX_FONT_SCALES[size], use(FontScaleLimitContext));
}

/** Limits the text of a bar that does not scroll to MAX_FIXED_BAR_FONT_SCALE. */
export function FixedBarScope({ children }: PropsWithChildren): ReactElement {
  return (
    <FontScaleLimitContext value={MAX_FIXED_BAR_FONT_SCALE}>
      {children}
    </FontScaleLimitContext>
  );
}
