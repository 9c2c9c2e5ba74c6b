import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { NAMED_LANGUAGE_CODES } from '@/lib/i18n/languageNames';
import { isLanguage, LANGUAGES } from '@/lib/i18n/languages';
import type { ResumePath } from '@/lib/userData/types';
import { useSettingsStore } from '@/stores/hooks';

import { LanguageSheet } from './LanguageSheet';

const OTHER_LANGUAGE_CODES = NAMED_LANGUAGE_CODES.filter(
  (code) => !isLanguage(code),
);

interface AppLanguageSheetProps {
  /** Where the app continues if the new language needs a restart. */
  resumePath?: ResumePath;
  onClose: () => void;
}

/** Changes the app's language. A language that the app lacks opens its interpreter card. */
export function AppLanguageSheet({
  resumePath,
  onClose,
}: AppLanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();
  const { settings, changeLanguage, updateSettings } = useSettingsStore(
    (state) => state,
  );

  function selectLanguage(code: string): void {
    if (isLanguage(code)) {
      reportWrite(changeLanguage(code, resumePath));
    } else if (settings.onboardingDone) {
      reportWrite(updateSettings({ spokenLanguageCode: code }));
      router.push('/show-card');
    } else {
      router.push({ pathname: '/other-language', params: { code } });
    }
  }

  return (
    <LanguageSheet
      title={t('settings.language')}
      groups={[
        { title: t('languages.appLanguages'), languageCodes: LANGUAGES },
        {
          title: t('languages.otherLanguages'),
          languageCodes: OTHER_LANGUAGE_CODES,
          opensScreen: true,
        },
      ]}
      selectedCode={settings.hasChosenLanguage ? settings.language : undefined}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}
