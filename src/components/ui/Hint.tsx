import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  isCentered?: boolean;
}

/** A line of small supporting text with an icon. */
export function Hint({
  icon,
  text,
  color = 'textSecondary',
  isCentered = false,
}: HintProps): ReactElement {
  return (
    <View style={[styles.hint, isCentered && styles.centered]}>
      <Icon name={icon} size={18} color={color} />
      <Text size="small" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  centered: { justifyContent: 'center' },
});
