import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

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
  /** True if the app switcher must not show `message`. */
  isPrivate?: boolean;
}

interface SnackbarState {
  /** `id` differs between two snackbars with equal text. */
  content: (SnackbarContent & { id: number }) | null;
  overlayCount: number;
  showSnackbar: (content: SnackbarContent) => void;
  hideSnackbar: () => void;
  /** Counts an open sheet or dialog until the returned function is called. */
  registerOverlay: () => () => void;
}

function createSnackbarStore(): StoreApi<SnackbarState> {
  let shownCount = 0;

  return createStore<SnackbarState>((set, get) => ({
    content: null,
    overlayCount: 0,
    showSnackbar: (content) => {
      // The keyboard would cover the snackbar.
      Keyboard.dismiss();
      shownCount += 1;
      set({ content: { ...content, id: shownCount } });
    },
    hideSnackbar: () => set({ content: null }),
    registerOverlay: () => {
      set({ overlayCount: get().overlayCount + 1 });
      return () => set({ overlayCount: get().overlayCount - 1 });
    },
  }));
}

const SnackbarContext = createContext<StoreApi<SnackbarState> | null>(null);

function useSnackbarStore(): StoreApi<SnackbarState> {
  return useRequiredContext(
    SnackbarContext,
    'useSnackbarStore requires a SnackbarProvider ancestor',
  );
}

export function useSnackbar(): SnackbarState['showSnackbar'] {
  return useSnackbarStore().getState().showSnackbar;
}

export function useHideSnackbar(): () => void {
  return useSnackbarStore().getState().hideSnackbar;
}

export function useIsSnackbarPrivate(): boolean {
  return useStore(
    useSnackbarStore(),
    (state) => state.content?.isPrivate ?? false,
  );
}

/** The snackbar over the screens, while no sheet or dialog is open. */
export function FloatingSnackbar(): ReactElement | null {
  const { content, overlayCount, hideSnackbar } = useStore(useSnackbarStore());
  if (content === null || overlayCount > 0) {
    return null;
  }

  return (
    <Snackbar
      key={content.id}
      {...content}
      placement="floating"
      onClose={hideSnackbar}
    />
  );
}

/**
 * Replaces the floating snackbar, which would cover an overlay's controls. It
 * shows only a message that arrives while the overlay is open.
 */
export function OverlaySnackbar(): ReactElement | null {
  const { content, hideSnackbar, registerOverlay } =
    useStore(useSnackbarStore());
  const [earlierContent] = useState(content);
  useEffect(registerOverlay, [registerOverlay]);

  if (content === null || content === earlierContent) {
    return null;
  }
  return (
    <Snackbar
      key={content.id}
      {...content}
      placement="inline"
      onClose={hideSnackbar}
    />
  );
}

/** Shows one snackbar at a time. A new one replaces the last and restarts the timeout. */
export function SnackbarProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [store] = useState(createSnackbarStore);
  const { content, hideSnackbar } = useStore(store);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    const timeoutId = setTimeout(
      hideSnackbar,
      isScreenReaderEnabled && content.action
        ? SCREEN_READER_DURATION_MS
        : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [content, hideSnackbar, isScreenReaderEnabled]);

  return <SnackbarContext value={store}>{children}</SnackbarContext>;
}
