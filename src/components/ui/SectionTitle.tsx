import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';
import { useContentLayout } from './useContentLayout';

/** With less unscaled width than this beside the buttons, the title takes a line of its own. */
const MIN_TITLE_WIDTH = 64;

interface SectionTitleProps {
  title: string | null;
  /** Buttons at the end of the line. */
  children?: ReactNode;
}

export function SectionTitle({
  title,
  children,
}: SectionTitleProps): ReactElement {
  const { fontScale } = useContentLayout();

  return (
    <View style={styles.line}>
      {title !== null && (
        <Text
          role="heading"
          size="small"
          weight="medium"
          color="textSecondary"
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </Text>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: {
    flexGrow: 1,
    // Yoga ignores the basis of a row's only child that both grows and shrinks.
    flexShrink: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
  },
});
