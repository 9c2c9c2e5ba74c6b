import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { FadeInView } from './FadeInView';
import { LanguageScope, useLanguage } from './LanguageScope';
import { useOverlayRegistration } from './OverlayHost';
import { OverlaySnackbar } from './SnackbarProvider';
import { useAnnouncement } from './useAnnouncement';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface OverlayProps {
  accessibilityLabel: string;
  placement: 'bottom' | 'center';
  panelStyle: StyleProp<ViewStyle>;
  /** Hides the panel from screen readers while another overlay covers it. */
  isCovered?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal panel of a Sheet or Dialog. It stays above the keyboard, and closes
 * on a backdrop tap or Android's Back button. `children` render in OverlayHost,
 * outside the navigator, so they cannot use a screen's navigation hooks.
 */
export function Overlay({
  accessibilityLabel,
  placement,
  panelStyle,
  isCovered = false,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(windowHeight);
  const marginBottom = placement === 'center' ? insets.bottom : 0;
  const maxHeight =
    heightAboveKeyboard - insets.top - marginBottom - SPACING.xl;
  const handleDismiss = useDoubleTapGuard(onClose);
  useOverlayRegistration();
  useAnnouncement(accessibilityLabel);

  // KeyboardAvoidingView does not know of a keyboard that was open before it mounted.
  // Portal mounts `children` after this effect, so their `autoFocus` still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-hidden={isCovered}
        behavior="padding"
        style={styles.fill}
      >
        <FadeInView
          style={styles.fill}
          onLayout={(event) =>
            setHeightAboveKeyboard(event.nativeEvent.layout.height)
          }
        >
          <Modal
            visible
            overlayAccessibilityLabel={t('common.close')}
            onDismiss={handleDismiss}
            style={[styles[placement], { marginBottom }]}
            contentContainerStyle={styles.surface}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={accessibilityLabel}
              style={[styles.column, { maxHeight }]}
            >
              <OverlaySnackbar />
              {/* A portal does not inherit the LanguageScope around it. */}
              <LanguageScope
                language={language}
                style={[styles.panel, panelStyle]}
              >
                {children}
              </LanguageScope>
            </View>
          </Modal>
        </FadeInView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  column: { pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  surface: { boxShadow: 'none', elevation: 0 },
});
