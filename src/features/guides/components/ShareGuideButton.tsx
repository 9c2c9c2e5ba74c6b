import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareText } from '@/components/hooks/useShareText';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { moveToFront } from '@/lib/collections/lists';
import { formatGuideShareText } from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';

/** Shares the guide as plain text, in any language that it has. */
export function ShareGuideButton({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const shareText = useShareText();
  const sheet = useDisclosure();
  const languages = moveToFront(LANGUAGES, [currentLanguage]).filter(
    (language) => language in guide.texts,
  );

  return (
    <>
      <IconButton
        icon="share-variant"
        tone="header"
        accessibilityLabel={t('guides.share')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('guides.shareLanguage')} onClose={sheet.close}>
          <RowGroup>
            {languages.map((language) => (
              <Row
                key={language}
                icon="share-variant"
                label={LOCALES[language].endonym}
                language={language}
                onPress={() => {
                  sheet.close();
                  shareText(formatGuideShareText(guide, language));
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
