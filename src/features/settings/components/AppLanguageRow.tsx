import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLanguageSheet } from '@/components/languages/AppLanguageSheet';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { getEndonym } from '@/lib/i18n/languageNames';

export function AppLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();

  return (
    <>
      <Row
        icon="translate"
        label={t('settings.language')}
        value={getEndonym(language)}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <AppLanguageSheet resumePath="/settings" onClose={sheet.close} />
      )}
    </>
  );
}
