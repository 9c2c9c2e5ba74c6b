import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from './ui/Text';

/** The logo and the app's name, for a gradient background. */
export function Brand({ logoSize }: { logoSize: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.brand}>
      <Image
        aria-hidden
        source={require('@assets/images/logo.png')}
        style={{ width: logoSize, height: logoSize }}
      />
      <Text
        role="heading"
        language="en"
        size="display"
        weight="semibold"
        color="onFill"
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
});
