import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useLanguage } from './LanguageScope';
import { useTheme } from './ThemeProvider';

type TouchableProps = Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'onPress'
> & { onPress: () => void; children: ReactNode };

/** The base of everything tappable: a button with press feedback clipped to its corners. */
export function Touchable({
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();

  return (
    <TouchableRipple
      role="button"
      accessibilityLanguage={language}
      borderless
      // Paper's own choice draws an unclipped ripple before Android 9.
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      {...rippleProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
