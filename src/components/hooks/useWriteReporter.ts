import { useTranslation } from 'react-i18next';

import {
  type SnackbarContent,
  useSnackbar,
} from '@/components/ui/SnackbarProvider';

type ReportWrite = (
  write: Promise<boolean>,
  successContent?: SnackbarContent,
) => void;

/** Returns a function that tells the user how a store's write ended. A failure is always shown. */
export function useWriteReporter(): ReportWrite {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return (write, successContent) => {
    void write.then((isStored) => {
      if (!isStored) {
        showSnackbar({ message: t('common.writeFailed') });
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
      action: { label: t('common.undo'), onPress: () => reportWrite(undo()) },
    });
}
