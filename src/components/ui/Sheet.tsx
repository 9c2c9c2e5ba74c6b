import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      accessibilityLabel={title}
      placement="bottom"
      panelStyle={[styles.panel, { backgroundColor: colors.background }]}
      onClose={onClose}
    >
      <View style={styles.titleBar}>
        <FixedBarScope>
          <Text role="heading" size="title" weight="semibold">
            {title}
          </Text>
        </FixedBarScope>
        <IconButton
          icon="close"
          tone="neutral"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopStartRadius: BORDER_RADIUS.sheet,
    borderTopEndRadius: BORDER_RADIUS.sheet,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingStart: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
