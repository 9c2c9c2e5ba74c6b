import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

interface LanguageButtonProps {
  language: Language;
  isDefault: boolean;
  onPress: () => void;
}

export function LanguageButton({
  language,
  isDefault,
  onPress,
}: LanguageButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useContentLayout();

  return (
    <Card style={isDefault && { borderWidth: 2, borderColor: colors.primary }}>
      <Touchable
        accessibilityLanguage={LOCALES[language].tag}
        accessibilityState={{ selected: isDefault }}
        onPress={onPress}
        style={[styles.button, { minHeight: isShort ? MIN_TOUCH_SIZE : 62 }]}
      >
        <Text
          language={language}
          size="title"
          weight="medium"
          color={isDefault ? 'primary' : 'text'}
          isCentered
        >
          {LOCALES[language].endonym}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', padding: SPACING.sm },
});
