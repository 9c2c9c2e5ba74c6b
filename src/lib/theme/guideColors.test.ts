import Color from 'color';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { getGuideTint, GUIDE_COLOR_NAMES } from './guideColors';

describe.each([
  ['light', false, LIGHT_COLORS],
  ['dark', true, DARK_COLORS],
])('%s theme', (_themeName, isDark, colors) => {
  it.each(GUIDE_COLOR_NAMES)(
    'has a contrast of 3 for a %s icon on its tile',
    (colorName) => {
      const { fill, content } = getGuideTint(colorName, isDark);
      const background = Color(colors.surface).mix(
        Color(fill).alpha(1),
        Color(fill).alpha(),
      );

      expect(Color(content).contrast(background)).toBeGreaterThanOrEqual(3);
    },
  );
});
