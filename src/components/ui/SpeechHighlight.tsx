import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_RADIUS } from '@/lib/theme/metrics';

import { useScrollIntoView } from './ScrollContent';
import { useTheme } from './ThemeProvider';

interface SpeechHighlightProps {
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Outlines its children while they are read aloud, and scrolls the enclosing ScrollContent to them. */
export function SpeechHighlight({
  isActive,
  style,
  children,
}: SpeechHighlightProps): ReactElement {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();

  useEffect(() => {
    if (isActive && viewRef.current) {
      scrollIntoView?.(viewRef.current);
    }
  }, [isActive, scrollIntoView]);

  return (
    <View ref={viewRef} style={style}>
      {children}
      {isActive && (
        <View
          testID="speech-highlight"
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: colors.primary },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 3,
    borderRadius: BORDER_RADIUS.card,
    pointerEvents: 'none',
  },
});
