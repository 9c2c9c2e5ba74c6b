import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LanguageScope } from '@/components/ui/LanguageScope';
import { OverlayHost } from '@/components/ui/OverlayHost';
import {
  FloatingSnackbar,
  SnackbarProvider,
} from '@/components/ui/SnackbarProvider';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function UiProviders({ children }) {
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <ThemeProvider isDark={false}>
        <LanguageScope language="en">
          <SnackbarProvider>
            <OverlayHost>{children}</OverlayHost>
            <FloatingSnackbar />
          </SnackbarProvider>
        </LanguageScope>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

/** Renders design system components with no routes or stores, and starts the fake clock. */
export function renderUi(element) {
  jest.useFakeTimers();
  render(element, { wrapper: UiProviders });
}
