import Color from 'color';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The backgrounds on which the components draw each text color. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceMuted',
    'noteContainer',
    'primaryContainer',
  ],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  primary: ['background', 'surface', 'noteContainer'],
  onPrimaryContainer: ['primaryContainer'],
  onFill: ['headerStart', 'headerEnd', 'primaryFill', 'dangerFill'],
  headerEnd: ['onFill'],
  danger: ['background', 'surface', 'dangerContainer'],
  warning: ['warningContainer'],
  success: ['background', 'successContainer'],
  onSnackbar: ['snackbar'],
  snackbarAction: ['snackbar'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([textName, backgroundNames]) =>
    backgroundNames.map((backgroundName) => [textName, backgroundName]),
);

/** Returns the `#RRGGBB` result of drawing `rgbaColor` over `hexColor`. */
function blendColors(rgbaColor, hexColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  const channels = Buffer.from(hexColor.slice(1), 'hex').map((channel, index) =>
    Math.round([red, green, blue][index] * alpha + channel * (1 - alpha)),
  );
  return `#${channels.toString('hex')}`;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)(
    'has a contrast of 4.5 for %s on %s',
    (textName, backgroundName) => {
      expect(
        Color(colors[textName]).contrast(Color(colors[backgroundName])),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it("has a contrast of 4.5 for onFill on a control at the header's end edge", () => {
    const background = blendColors(colors.headerControl, colors.headerEnd);

    expect(
      Color(colors.onFill).contrast(Color(background)),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.values(DEFAULT_CATEGORIES))(
    'has a contrast of 4.5 for onFill on category $id',
    ({ color }) => {
      expect(
        Color(colors.onFill).contrast(Color(color)),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
