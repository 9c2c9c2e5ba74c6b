import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLanguageSheet } from '@/components/languages/AppLanguageSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Tone } from '@/components/ui/tones';
import { useDisclosure } from '@/components/ui/useDisclosure';

/** Opens the language sheet. */
export function LanguageIconButton({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="translate"
        tone={tone}
        accessibilityLabel={t('settings.language')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <AppLanguageSheet onClose={sheet.close} />}
    </>
  );
}
