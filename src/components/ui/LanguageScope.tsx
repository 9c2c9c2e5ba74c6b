import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { I18nextProvider } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getI18n } from '@/lib/i18n/i18n';
import { getTextDirection, type Language } from '@/lib/i18n/languages';

const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useIsRightToLeft(): boolean {
  return getTextDirection(useLanguage()) === 'rtl';
}

interface LanguageScopeProps {
  language: Language;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Sets the translations and the layout direction of its children. The `direction`
 * style mirrors them even where the native flag does not hold, as in Expo Go.
 */
export function LanguageScope({
  language,
  style,
  children,
}: LanguageScopeProps): ReactElement {
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={getI18n(language)}>
        <View style={[{ direction: getTextDirection(language) }, style]}>
          {children}
        </View>
      </I18nextProvider>
    </LanguageContext>
  );
}
