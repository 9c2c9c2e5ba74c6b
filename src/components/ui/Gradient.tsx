import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useIsRightToLeft } from './LanguageScope';
import { useTheme } from './ThemeProvider';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

/**
 * The brand gradient. It is horizontal, so stacked gradients join with no seam,
 * and darkest at the end edge, where translucent buttons need the contrast.
 */
export function Gradient(viewProps: ViewProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();

  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={isRightToLeft ? RIGHT_EDGE : LEFT_EDGE}
      end={isRightToLeft ? LEFT_EDGE : RIGHT_EDGE}
      {...viewProps}
    />
  );
}
