import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareText } from '@/components/hooks/useShareText';
import { LanguageSheet } from '@/components/languages/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { formatGuideShareText } from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { LANGUAGES } from '@/lib/i18n/languages';

/** Shares the guide as plain text, in any language that it has. */
export function ShareGuideButton({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const sheet = useDisclosure();
  const languageCodes = LANGUAGES.filter((language) => language in guide.texts);

  return (
    <>
      <Button
        variant="outline"
        icon="share-variant"
        label={t('share.title')}
        accessibilityLabel={t('guides.share')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <LanguageSheet
          title={t('guides.shareLanguage')}
          groups={[{ languageCodes }]}
          onSelect={(language) =>
            shareText(formatGuideShareText(guide, language))
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
