import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { joinParts } from '@/lib/format/list';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import { useLocationStore } from '@/stores/hooks';

import { LocationSheet } from './LocationSheet';
import { useCurrentLocationName } from '../hooks/useCurrentLocationName';

/** Shows the current location in a header, and opens the location sheet. */
export function LocationButton({
  showsRadius = false,
}: {
  showsRadius?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const locationName = useCurrentLocationName();
  const radiusMiles = useLocationStore((state) => state.radiusMiles);
  const isLocating = useLocationStore(
    (state) => state.status.kind === 'locating',
  );

  function getCaption(): string {
    if (isLocating) {
      return t('location.locating');
    }
    return locationName ? t('location.helpNear') : t('location.helpIn');
  }

  const title = locationName ?? t('location.country');
  const radiusText =
    showsRadius && locationName !== null
      ? t('radius.short', { count: radiusMiles })
      : null;

  return (
    <>
      <Touchable
        aria-label={`${getCaption()} ${joinParts([title, radiusText], ' · ')}. ${t('location.change')}`}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text size="small" color="onFill">
          {getCaption()}
        </Text>
        <View style={styles.titleLine}>
          <Text size="title" weight="semibold" color="onFill" numberOfLines={2}>
            {title}
          </Text>
          {radiusText !== null && (
            <Text
              size="title"
              weight="semibold"
              color="onFill"
              style={styles.radius}
            >
              {`· ${radiusText}`}
            </Text>
          )}
          <Icon name="chevron-down" color="onFill" />
        </View>
      </Touchable>
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginStart: -SPACING.sm,
    paddingStart: SPACING.sm,
    borderRadius: BORDER_RADIUS.control,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  radius: { flexShrink: 0 },
});
