import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '@/components/links/LinkProvider';
import { LINK_ICONS } from '@/components/links/links';
import { hasDestination } from '@/components/resource/resourceLinks';
import { Button } from '@/components/ui/Button';
import type { Resource } from '@/lib/catalog/types';
import { SPACING } from '@/lib/theme/metrics';

import { groupContactActions } from '../contactActions';
import { DirectionsButton } from './Directions';

export function MainButtons({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { buttons } = groupContactActions(resource);

  return (
    <View style={styles.buttons}>
      {buttons.map(({ name, link }, index) => (
        <Button
          key={name}
          variant={index === 0 ? 'primary' : 'outline'}
          icon={LINK_ICONS[link.kind]}
          label={t(`resource.${name}`)}
          acceptsEveryTap={link.isUrgent}
          onPress={() => openLink(link)}
          style={styles.button}
        />
      ))}
      {hasDestination(resource) && (
        <DirectionsButton
          resource={resource}
          variant={buttons.length === 0 ? 'primary' : 'outline'}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Two buttons share a line unless a label would wrap.
  button: { flexGrow: 1, minWidth: '44%', paddingHorizontal: SPACING.sm },
});
