import { getCellWidth } from '@/components/ui/Grid';
import { FONT_SIZES } from '@/lib/theme/typography';

export interface TileLayout {
  columnCount: number;
  iconPosition: 'start' | 'top';
  iconSize: number;
  labelSize: 'title' | 'body' | 'small';
}

/** The width of the longest word in a category label, "Resettlement", in ems. */
const LONGEST_WORD_EMS = 6.6;

/** The width that a tile's border, padding and icon take, in icon sizes. */
const NON_TEXT_WIDTH_FACTORS = { start: 1.65, top: 0.45 };

const PREFERRED_LAYOUTS: TileLayout[] = [
  { columnCount: 2, iconPosition: 'start', iconSize: 72, labelSize: 'title' },
  { columnCount: 2, iconPosition: 'start', iconSize: 40, labelSize: 'body' },
  { columnCount: 2, iconPosition: 'start', iconSize: 40, labelSize: 'small' },
  { columnCount: 2, iconPosition: 'top', iconSize: 40, labelSize: 'body' },
];

const SINGLE_COLUMN_LAYOUT: TileLayout = {
  columnCount: 1,
  iconPosition: 'start',
  iconSize: 40,
  labelSize: 'body',
};

/** Returns the first preferred layout in which no category label breaks inside a word. */
export function getTileLayout(
  contentWidth: number,
  fontScale: number,
): TileLayout {
  const layout = PREFERRED_LAYOUTS.find(
    ({ columnCount, iconPosition, iconSize, labelSize }) =>
      getCellWidth(contentWidth, columnCount) -
        NON_TEXT_WIDTH_FACTORS[iconPosition] * iconSize >=
      LONGEST_WORD_EMS * FONT_SIZES[labelSize] * fontScale,
  );
  return layout ?? SINGLE_COLUMN_LAYOUT;
}
