import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/lib/theme/colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function createPaperTheme(
  { isDark, colors }: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      surfaceVariant: colors.primaryContainer,
      backdrop: colors.backdrop,
      inverseSurface: colors.snackbar,
    },
  };
}

interface ThemeProviderProps {
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  isDark,
  children,
}: ThemeProviderProps): ReactElement {
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
