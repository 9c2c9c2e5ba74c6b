import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';

/** A few words such as a distance, a city or an opening status. */
export interface Fact {
  label: string;
  color: ColorName;
}

export interface FactLineProps {
  facts: Fact[];
  badges: BadgeProps[];
}

export function FactLine({ facts, badges }: FactLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {facts.map(({ label, color }, index) => (
        <Text
          key={index}
          size="small"
          weight={color === 'textSecondary' ? 'regular' : 'medium'}
          color={color}
        >
          {label}
        </Text>
      ))}
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
