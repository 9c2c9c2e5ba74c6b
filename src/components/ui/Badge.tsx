import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text size="small" color={content} weight="medium">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 20,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: BORDER_RADIUS.control,
  },
});
