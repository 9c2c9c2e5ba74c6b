import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';

interface IconHaloProps {
  icon: IconName;
  iconSize: number;
}

/** A large icon in two tinted circles: the illustration of an empty state. */
export function IconHalo({ icon, iconSize }: IconHaloProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.outer, { backgroundColor: colors.primaryHalo }]}>
      <View
        style={[
          styles.inner,
          {
            width: iconSize * 2,
            height: iconSize * 2,
            backgroundColor: colors.primaryContainer,
          },
        ]}
      >
        <Icon name={icon} size={iconSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outer: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS.pill,
  },
  inner: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS.pill,
  },
});
