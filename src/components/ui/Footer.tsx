import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import { useContentLayout } from './useContentLayout';

/** Keeps a screen's main button in view, under its scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();

  return (
    <View
      style={{
        paddingTop: SPACING.sm,
        paddingHorizontal: gutter,
        paddingBottom: insets.bottom + SPACING.md,
      }}
    >
      <FixedBarScope>{children}</FixedBarScope>
    </View>
  );
}
