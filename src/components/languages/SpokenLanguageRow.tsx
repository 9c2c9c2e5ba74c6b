import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/components/ui/useDisclosure';
import {
  getLanguageName,
  NAMED_LANGUAGE_CODES,
} from '@/lib/i18n/languageNames';
import { useSettingsStore } from '@/stores/hooks';

import { LanguageSheet } from './LanguageSheet';

/** Shows the language that the English cards name, and opens a sheet to change it. */
export function SpokenLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const spokenLanguageCode = useSpokenLanguageCode();
  const sheet = useDisclosure();
  const reportWrite = useWriteReporter();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <>
      <Row
        icon="translate"
        label={t('showCard.spokenLanguage')}
        value={getLanguageName(spokenLanguageCode, language)}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <LanguageSheet
          title={t('showCard.spokenLanguage')}
          groups={[{ languageCodes: NAMED_LANGUAGE_CODES }]}
          selectedCode={spokenLanguageCode}
          onSelect={(code) =>
            reportWrite(updateSettings({ spokenLanguageCode: code }))
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
