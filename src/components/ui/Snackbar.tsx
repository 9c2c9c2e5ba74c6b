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
  durationMs: number;
  onClose: () => void;
}

/** A short message that closes itself. */
export function Snackbar({
  message,
  action,
  durationMs,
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
      duration={durationMs}
      onDismiss={onClose}
      wrapperStyle={{ bottom: BOTTOM_OFFSET, paddingHorizontal: gutter }}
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
  snackbar: { margin: 0, borderRadius: BORDER_RADIUS.control },
  content: { justifyContent: 'center', marginVertical: SPACING.xs },
});
