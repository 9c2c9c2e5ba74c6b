import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useState,
} from 'react';

import type { MessageAction } from './ActionMessage';
import { Snackbar } from './Snackbar';

export interface SnackbarContent {
  message: string;
  action?: MessageAction;
}

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

/** Shows one snackbar at a time. A new one replaces the last and restarts the timeout. */
export function SnackbarProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [shownCount, setShownCount] = useState(0);

  const showSnackbar = useCallback<ShowSnackbar>((nextContent) => {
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
          onClose={() => setContent(null)}
        />
      )}
    </SnackbarContext>
  );
}
