import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** The link that jumps to the statewide and nationwide sections. */
export function RemoteHelpLink({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('nearby.jumpToRemote');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Hint icon="arrow-down" color="primary" text={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: BORDER_RADIUS.control,
  },
});
