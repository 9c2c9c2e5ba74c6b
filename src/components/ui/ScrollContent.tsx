import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { FadeInView } from './FadeInView';
import { useContentLayout } from './useContentLayout';

const FRAME_MS = 16;

type ScrollIntoView = (view: View) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a function that scrolls the enclosing ScrollContent to `view`, or null outside one. */
export function useScrollIntoView(): ScrollIntoView | null {
  return use(ScrollIntoViewContext);
}

interface ScrollContentProps {
  /** Full-width content that scrolls above the column. */
  hero?: ReactNode;
  /** Called while scrolling, with true once most of `hero` is out of view. */
  onHeroHiddenChange?: (isHidden: boolean) => void;
  children: ReactNode;
}

/** The scrolling column of a screen that has no long list. */
export function ScrollContent({
  hero,
  onHeroHiddenChange,
  children,
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heroHeightRef = useRef(0);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (view) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({
            y: y - SPACING.xxl,
            animated: !isMotionReduced,
          }),
        );
      }
    },
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={FRAME_MS}
      onScroll={({ nativeEvent }) =>
        onHeroHiddenChange?.(
          nativeEvent.contentOffset.y > heroHeightRef.current / 2,
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.container}>
        <View
          onLayout={({ nativeEvent }) => {
            heroHeightRef.current = nativeEvent.layout.height;
          }}
        >
          {hero}
        </View>
        <FadeInView
          style={[
            styles.column,
            {
              paddingHorizontal: gutter,
              paddingBottom: insets.bottom + SPACING.lg,
            },
          ]}
        >
          <ScrollIntoViewContext value={scrollIntoView}>
            {children}
          </ScrollIntoViewContext>
        </FadeInView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
});
