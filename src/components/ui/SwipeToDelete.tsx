import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { FixedBarScope } from './FixedBarScope';
import { Icon } from './Icon';
import { useIsRightToLeft } from './LanguageScope';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button at the end edge. The caller must also offer a way with no gesture. */
export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        <Touchable
          tabIndex={-1}
          onPress={onDelete}
          style={[styles.button, { backgroundColor: colors.dangerFill }]}
        >
          <Icon name="trash-can-outline" color="onFill" />
          <FixedBarScope>
            <Text size="small" weight="medium" color="onFill">
              {t('common.delete')}
            </Text>
          </FixedBarScope>
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <Swipeable
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRightToLeft ? renderAction : undefined}
        renderRightActions={isRightToLeft ? undefined : renderAction}
        onSwipeableWillOpen={() => setIsOpen(true)}
        onSwipeableCloseStartDrag={() => setIsOpen(false)}
        onSwipeableWillClose={() => setIsOpen(false)}
        // Swipeable positions its actions by the native flag, which can differ from the language.
        containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      >
        <View style={{ direction: isRightToLeft ? 'rtl' : 'ltr' }}>
          {children}
        </View>
      </Swipeable>
      {/* Swipeable's empty right container covers a left action and takes its taps, so a copy lies on top. */}
      {isRightToLeft && isOpen && (
        <View style={styles.topAction}>{renderAction()}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.xs },
  topAction: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    flexDirection: 'row',
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 88,
    paddingHorizontal: SPACING.md,
    borderRadius: BORDER_RADIUS.card,
  },
});
