import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[!isMotionReduced && styles.fadeIn, style]}
      {...viewProps}
    />
  );
}

const styles = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: 160 },
});
