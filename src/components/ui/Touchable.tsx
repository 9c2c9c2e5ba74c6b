import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { LOCALES } from '@/lib/i18n/languages';

import { useLanguage } from './LanguageScope';
import { useTheme } from './ThemeProvider';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export interface PressProps {
  /** Also accepts the second tap of a double tap. For an emergency call or a keypad, where no tap may be lost. */
  acceptsEveryTap?: boolean;
  onPress: () => void;
}

type TouchableProps = Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'onPress'
> &
  PressProps & { children: ReactNode };

/** The base of everything tappable: a button with press feedback clipped to its corners. */
export function Touchable({
  acceptsEveryTap,
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const handlePress = useDoubleTapGuard(onPress, acceptsEveryTap);

  return (
    <TouchableRipple
      role="button"
      accessibilityLanguage={LOCALES[language].tag}
      borderless
      // Paper's own choice draws an unclipped ripple before Android 9.
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={handlePress}
      {...rippleProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
