import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/lib/i18n/languages';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  label: string;
  language?: Language;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({
  label,
  language,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text size="small" color={content} language={language}>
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
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: BORDER_RADIUS.control,
  },
});
