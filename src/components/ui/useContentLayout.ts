import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

/** Below this width in unscaled points, a long word does not fit between an icon and a button. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** The content width of a 360-point phone is just above this. */
const MIN_REGULAR_WIDTH = 320;

const MIN_TALL_WINDOW_HEIGHT = 720;

interface ContentLayout {
  /** The horizontal padding that centers the content column. */
  gutter: number;
  contentWidth: number;
  /** The factor that applies to body text. */
  fontScale: number;
  /** True if a row of several labeled controls does not fit. */
  isNarrow: boolean;
  /** True if large text needs the full width, so that rows must stack their parts. */
  isStacked: boolean;
  /** True if illustrations and extras must shrink or be hidden, to keep the main content in view. */
  isShort: boolean;
}

export function useContentLayout(): ContentLayout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALES.body);
  const contentWidth = Math.min(width - 2 * SPACING.lg, MAX_CONTENT_WIDTH);

  return {
    gutter: (width - contentWidth) / 2,
    contentWidth,
    fontScale,
    isNarrow: contentWidth / fontScale < MIN_REGULAR_WIDTH,
    isStacked: contentWidth / fontScale < MIN_SIDE_BY_SIDE_WIDTH,
    isShort: height / fontScale < MIN_TALL_WINDOW_HEIGHT,
  };
}
