import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { getTranslator } from '@/lib/i18n/i18n';
import { type Language, LOCALES } from '@/lib/i18n/languages';

interface LanguageSwitchProps {
  targetLanguage: Language;
  onPress: () => void;
}

/** Is written in `targetLanguage`, because the person who needs it may read no other. */
export function LanguageSwitch({
  targetLanguage,
  onPress,
}: LanguageSwitchProps): ReactElement {
  return (
    <LanguageScope language={targetLanguage}>
      <Button
        variant="outline"
        icon="translate"
        label={LOCALES[targetLanguage].endonym}
        accessibilityLabel={getTranslator(targetLanguage)(
          'guides.switchLanguage',
        )}
        onPress={onPress}
      />
    </LanguageScope>
  );
}
