import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareText } from '@/components/hooks/useShareText';
import { LanguageSheet } from '@/components/languages/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Resource } from '@/lib/catalog/types';
import { formatShareText } from '@/lib/format/shareText';
import { formatVCard } from '@/lib/format/vCard';
import { getEndonym } from '@/lib/i18n/languageNames';
import { LANGUAGES } from '@/lib/i18n/languages';

import { ContactQrCode } from './ContactQrCode';

interface ShareSheetProps {
  title: string;
  resources: Resource[];
  onClose: () => void;
}

/** Hands `resources` over in a language of the user's choice. A single resource also gets a QR code. */
export function ShareSheet({
  title,
  resources,
  onClose,
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const [messageLanguage, setMessageLanguage] = useState(useLanguage());
  const singleResource = resources.length === 1 ? resources[0] : undefined;
  const languageSheet = useDisclosure();

  if (languageSheet.isOpen) {
    return (
      <LanguageSheet
        title={t('share.language')}
        groups={[{ languageCodes: LANGUAGES }]}
        selectedCode={messageLanguage}
        onSelect={setMessageLanguage}
        onClose={languageSheet.close}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <Row
          icon="translate"
          label={t('share.language')}
          value={getEndonym(messageLanguage)}
          hasChevron
          onPress={languageSheet.open}
        />
      </RowGroup>
      <Button
        icon="send"
        label={t('share.send')}
        onPress={() => shareText(formatShareText(resources, messageLanguage))}
      />
      {singleResource && (
        <ContactQrCode vCard={formatVCard(singleResource, messageLanguage)} />
      )}
      <Hint icon="lock-outline" text={t('share.privacy')} />
    </Sheet>
  );
}
