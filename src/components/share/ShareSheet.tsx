import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareText } from '@/components/hooks/useShareText';
import { APP_LANGUAGE_OPTIONS } from '@/components/languageOptions';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { Resource } from '@/lib/catalog/types';
import { formatShareText } from '@/lib/format/shareText';
import { formatVCard } from '@/lib/format/vCard';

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

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <SectionTitle title={t('share.language')} />
        <SegmentedControl
          accessibilityLabel={t('share.language')}
          options={APP_LANGUAGE_OPTIONS}
          selectedValue={messageLanguage}
          onSelect={setMessageLanguage}
        />
      </View>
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
