import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/adapters/useRequiredContext';

import type { MessageAction } from './ActionMessage';
import { Snackbar } from './Snackbar';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const DURATION_MS = 8000;

/** A screen reader reaches the snackbar's action last. */
const SCREEN_READER_DURATION_MS = 60_000;

export interface SnackbarContent {
  message: string;
  action?: MessageAction;
}

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(
    SnackbarContext,
    'useSnackbar requires a SnackbarProvider ancestor',
  );
}

/** Shows one snackbar at a time. A new one replaces the last and restarts the timeout. */
export function SnackbarProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [shownCount, setShownCount] = useState(0);

  const showSnackbar = useCallback<ShowSnackbar>((nextContent) => {
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    setContent(nextContent);
    setShownCount((count) => count + 1);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {content && (
        <Snackbar
          key={shownCount}
          {...content}
          durationMs={
            isScreenReaderEnabled && content.action
              ? SCREEN_READER_DURATION_MS
              : DURATION_MS
          }
          onClose={() => setContent(null)}
        />
      )}
    </SnackbarContext>
  );
}
