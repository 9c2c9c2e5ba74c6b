import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import { Gradient } from './Gradient';
import { Text } from './Text';
import { useContentLayout } from './useContentLayout';

interface HeaderProps {
  /** The first row: a title or other content, and its buttons. */
  children: ReactNode;
  secondRow?: ReactNode;
}

export function Header({ children, secondRow }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();

  return (
    <Gradient
      style={[
        styles.header,
        Boolean(secondRow) && styles.twoRowHeader,
        { paddingTop: insets.top + SPACING.sm, paddingHorizontal: gutter },
      ]}
    >
      <FixedBarScope>
        <View style={styles.row}>{children}</View>
        {secondRow}
      </FixedBarScope>
    </Gradient>
  );
}

export function HeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      size="title"
      weight="semibold"
      color="onFill"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  twoRowHeader: { paddingBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
