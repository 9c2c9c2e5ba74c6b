import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      size="small"
      weight="medium"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
