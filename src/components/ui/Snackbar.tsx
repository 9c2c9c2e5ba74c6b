import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { ActionMessage, type MessageAction } from './ActionMessage';
import { FixedBarScope } from './FixedBarScope';
import { useContentLayout } from './useContentLayout';

/** Clears the tab bar, and a screen's bottom button. */
const BOTTOM_OFFSET = 76;

interface SnackbarProps {
  message: string;
  action?: MessageAction;
  /** An inline snackbar takes its own space and covers nothing. */
  placement: 'floating' | 'inline';
  onClose: () => void;
}

/** A short message. SnackbarProvider holds its timeout. */
export function Snackbar({
  message,
  action,
  placement,
  onClose,
}: SnackbarProps): ReactElement {
  const { gutter } = useContentLayout();
  const closingAction = action && {
    label: action.label,
    onPress: (): void => {
      onClose();
      action.onPress();
    },
  };

  return (
    <PaperSnackbar
      visible
      duration={Infinity}
      onDismiss={onClose}
      wrapperStyle={[styles[placement], { paddingHorizontal: gutter }]}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <FixedBarScope>
        <ActionMessage
          message={message}
          color="onSnackbar"
          action={closingAction}
          actionColor="snackbarAction"
        />
      </FixedBarScope>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  floating: { bottom: BOTTOM_OFFSET },
  inline: { position: 'relative', paddingBottom: SPACING.sm },
  snackbar: { margin: 0, borderRadius: BORDER_RADIUS.control },
  content: { justifyContent: 'center', marginVertical: SPACING.xs },
});
