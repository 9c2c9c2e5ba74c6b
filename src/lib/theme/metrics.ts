export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const BORDER_RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

/** The vertical padding that fits five list rows or ten Home tiles on a 390 x 844 screen. */
export const DENSE_CARD_PADDING = 6;

/** Content stays in a centered column of this width on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
