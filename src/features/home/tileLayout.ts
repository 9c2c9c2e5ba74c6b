import { getCellWidth } from '@/components/ui/Grid';
import { FONT_SIZES } from '@/lib/theme/typography';

export interface TileLayout {
  columnCount: number;
  iconPosition: 'start' | 'top';
  labelSize: 'body' | 'small';
}

/** The width of the longest word in a category label, "Resettlement", in ems. */
const LONGEST_WORD_EMS = 6.6;

/** The part of a tile's width that its border, padding and icon take. */
const NON_TEXT_WIDTHS = { start: 66, top: 18 };

const PREFERRED_LAYOUTS: TileLayout[] = [
  { columnCount: 2, iconPosition: 'start', labelSize: 'body' },
  { columnCount: 2, iconPosition: 'start', labelSize: 'small' },
  { columnCount: 2, iconPosition: 'top', labelSize: 'body' },
];

const SINGLE_COLUMN_LAYOUT: TileLayout = {
  columnCount: 1,
  iconPosition: 'start',
  labelSize: 'body',
};

/** Returns the most compact layout in which no category label breaks inside a word. */
export function getTileLayout(
  contentWidth: number,
  fontScale: number,
): TileLayout {
  const layout = PREFERRED_LAYOUTS.find(
    ({ columnCount, iconPosition, labelSize }) =>
      getCellWidth(contentWidth, columnCount) - NON_TEXT_WIDTHS[iconPosition] >=
      LONGEST_WORD_EMS * FONT_SIZES[labelSize] * fontScale,
  );
  return layout ?? SINGLE_COLUMN_LAYOUT;
}
