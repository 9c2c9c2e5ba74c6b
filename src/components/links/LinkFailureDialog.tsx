import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

const LINK_ICONS = {
  phone: 'phone-outline',
  website: 'web',
  directions: 'map-marker-outline',
  email: 'email-outline',
} satisfies Record<string, IconName>;

export type LinkKind = keyof typeof LINK_ICONS;

interface LinkFailureDialogProps {
  kind: LinkKind;
  displayText: string;
  onClose: () => void;
}

export function LinkFailureDialog({
  kind,
  displayText,
  onClose,
}: LinkFailureDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Dialog
      icon={LINK_ICONS[kind]}
      title={t(`linkFailure.${kind}.title`)}
      message={t(`linkFailure.${kind}.message`)}
      onClose={onClose}
      detail={
        <Text
          selectable
          size={kind === 'phone' ? 'display' : 'large'}
          weight="semibold"
          isCentered
          style={styles.displayText}
        >
          {isolateLeftToRight(displayText, language)}
        </Text>
      }
    >
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  displayText: { marginBottom: SPACING.md },
});
