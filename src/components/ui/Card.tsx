import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, SHADOWS } from '@/lib/theme/colors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { useTheme } from './ThemeProvider';

const VARIANT_COLORS = {
  plain: { fill: 'surface', border: 'border' },
  primary: { fill: 'primaryContainer', border: 'primaryBorder' },
  danger: { fill: 'dangerContainer', border: 'dangerBorder' },
  note: { fill: 'noteContainer', border: 'noteBorder' },
} satisfies Record<string, { fill: ColorName; border: ColorName }>;

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_COLORS;
  isPadded?: boolean;
}

export function Card({
  variant = 'plain',
  isPadded = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border } = VARIANT_COLORS[variant];

  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: BORDER_RADIUS.card,
    boxShadow: SHADOWS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
