import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { QR_CODE_COLORS } from '@/lib/theme/colors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

const QR_CODE_SIZE = 220;

/** A denser code than this has modules too small for a camera at QR_CODE_SIZE. */
const MAX_VCARD_BYTES = 1000;

export function ContactQrCode({ vCard }: { vCard: string }): ReactElement {
  const { t } = useTranslation();

  if (new TextEncoder().encode(vCard).length > MAX_VCARD_BYTES) {
    return <Notice icon="qrcode-remove" message={t('share.qrTooLong')} />;
  }

  return (
    <Card isPadded>
      <View
        accessible
        role="img"
        aria-label={t('share.qrLabel')}
        style={styles.quietZone}
      >
        <QrCode
          value={vCard}
          size={QR_CODE_SIZE}
          // A screen does not get damaged as paper does, and less correction makes larger modules.
          ecl="L"
          color={QR_CODE_COLORS.module}
          backgroundColor={QR_CODE_COLORS.background}
        />
      </View>
      <Text size="small" color="textSecondary" isCentered>
        {t('share.qrHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS.control,
    backgroundColor: QR_CODE_COLORS.background,
  },
});
