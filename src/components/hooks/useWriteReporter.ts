import { useTranslation } from 'react-i18next';

import {
  type SnackbarContent,
  useSnackbar,
} from '@/components/ui/SnackbarProvider';
import { getTranslator } from '@/lib/i18n/i18n';
import { useStores } from '@/stores/hooks';

type ReportWrite = (
  write: Promise<boolean>,
  successContent?: SnackbarContent,
) => void;

const WRITE_FAILURE_KEYS = {
  storage_failed: 'common.writeFailed',
  value_too_large: 'saved.limitReached',
} as const;

/** Returns a function that explains the most recent failed write to the user. */
export function useWriteFailureMessage(): () => string {
  const { settingsStore, getLastWriteFailure } = useStores();

  return () => {
    // The write itself may have changed the language.
    const t = getTranslator(settingsStore.getState().settings.language);
    return t(WRITE_FAILURE_KEYS[getLastWriteFailure()]);
  };
}

/** Returns a function that tells the user how a store's write ended. A failure is always shown. */
export function useWriteReporter(): ReportWrite {
  const getFailureMessage = useWriteFailureMessage();
  const showSnackbar = useSnackbar();

  return (write, successContent) => {
    void write.then((isStored) => {
      if (!isStored) {
        showSnackbar({ message: getFailureMessage() });
      } else if (successContent) {
        showSnackbar(successContent);
      }
    });
  };
}

interface Deletion {
  write: Promise<boolean>;
  message: string;
  undo: () => Promise<boolean>;
}

/** Returns a function that reports a deletion and offers Undo. */
export function useDeletionReporter(): (deletion: Deletion) => void {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();

  return ({ write, message, undo }) =>
    reportWrite(write, {
      message,
      isPrivate: true,
      action: { label: t('common.undo'), onPress: () => reportWrite(undo()) },
    });
}
