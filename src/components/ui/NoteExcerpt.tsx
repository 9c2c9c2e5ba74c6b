import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

/** One line of the user's note, in the note's color. */
export function NoteExcerpt({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.excerpt, { backgroundColor: colors.noteContainer }]}>
      <Icon name="note-text-outline" size={16} color="textSecondary" />
      <Text size="small" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
});
