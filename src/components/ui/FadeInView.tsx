import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

// Reanimated skips the animation when the system asks for reduced motion.
const FADE_IN = FadeIn.duration(160);

export function FadeInView(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={FADE_IN} {...viewProps} />;
}
