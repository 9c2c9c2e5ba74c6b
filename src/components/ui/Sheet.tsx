import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { DiscardDialog } from './DiscardDialog';
import { FixedBarScope } from './FixedBarScope';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useDisclosure } from './useDisclosure';

const SetHasUnsavedTextContext = createContext<
  ((hasUnsavedText: boolean) => void) | null
>(null);

/** Makes the enclosing Sheet ask before it closes, for as long as `hasUnsavedText` is true. */
export function useSheetCloseGuard(hasUnsavedText: boolean): void {
  const setHasUnsavedText = use(SetHasUnsavedTextContext);
  useEffect(
    () => setHasUnsavedText?.(hasUnsavedText),
    [hasUnsavedText, setHasUnsavedText],
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Called before `onClose` when the user agrees to lose unsaved text. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  onDiscard,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const discardDialog = useDisclosure();
  const requestClose = hasUnsavedText ? discardDialog.open : onClose;

  function discardText(): void {
    onDiscard?.();
    onClose();
  }

  return (
    <>
      <Overlay
        accessibilityLabel={title}
        placement="bottom"
        isCovered={discardDialog.isOpen}
        panelStyle={[styles.panel, { backgroundColor: colors.background }]}
        onClose={requestClose}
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
            onPress={requestClose}
          />
        </View>
        <ScrollView
          style={styles.scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <SetHasUnsavedTextContext value={setHasUnsavedText}>
            {children}
          </SetHasUnsavedTextContext>
        </ScrollView>
      </Overlay>
      {discardDialog.isOpen && (
        <DiscardDialog onConfirm={discardText} onCancel={discardDialog.close} />
      )}
    </>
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
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
