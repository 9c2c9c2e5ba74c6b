import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Hides the screens from screen readers while the calling overlay is mounted. */
export function useOverlayRegistration(): void {
  const setOverlayCount = use(SetOverlayCountContext);

  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
}

/**
 * Shows sheets and dialogs above `children`. Paper confines only VoiceOver to
 * a modal, so `children` are hidden here to confine TalkBack too.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
