import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { APP_LANGUAGE_OPTIONS } from '@/components/languageOptions';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Tone } from '@/components/ui/tones';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useSettingsStore } from '@/stores/hooks';

/** Opens the language sheet. */
export function LanguageIconButton({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();
  const reportWrite = useWriteReporter();
  const changeLanguage = useSettingsStore((state) => state.changeLanguage);

  return (
    <>
      <IconButton
        icon="translate"
        tone={tone}
        accessibilityLabel={t('settings.language')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={APP_LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={(nextLanguage) => reportWrite(changeLanguage(nextLanguage))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
