import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '@/components/links/LinkProvider';
import { type Link, LINK_ICONS } from '@/components/links/links';
import { openResource } from '@/components/navigation';
import {
  getCallLink,
  getDirectionsLink,
  getSmsLink,
  getWebsiteLink,
} from '@/components/resource/resourceLinks';
import { ShareSheet } from '@/components/share/ShareSheet';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Resource } from '@/lib/catalog/types';
import { SPACING } from '@/lib/theme/metrics';

import { ActionTile } from './ActionTile';
import { SaveTile } from './SaveTile';

const MAIN_BUTTON_COUNT = 2;

interface LinkAction {
  name: 'call' | 'directions' | 'sendText' | 'website';
  link: Link;
}

/** Returns the actions that `resource` has the data for, most useful first. */
function listLinkActions(resource: Resource): LinkAction[] {
  const actions = [
    { name: 'call', link: getCallLink(resource) },
    { name: 'directions', link: getDirectionsLink(resource) },
    { name: 'sendText', link: getSmsLink(resource) },
    { name: 'website', link: getWebsiteLink(resource) },
  ] as const;
  return actions.flatMap(({ name, link }) => (link ? [{ name, link }] : []));
}

export function ResourceActions({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isStacked } = useContentLayout();
  const openLink = useOpenLink();
  const shareSheet = useDisclosure();
  const linkActions = listLinkActions(resource);
  const tileActions = linkActions.slice(MAIN_BUTTON_COUNT);
  const tilesFitOneRow = tileActions.length > 0 ? !isNarrow : !isStacked;

  return (
    <View style={styles.actions}>
      <Grid columnCount={isStacked ? 1 : 2}>
        {linkActions
          .slice(0, MAIN_BUTTON_COUNT)
          .map(({ name, link }, index) => (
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
      </Grid>
      <Grid columnCount={tilesFitOneRow ? 4 : 2}>
        <SaveTile resource={resource} />
        {tileActions.map(({ name, link }) => (
          <ActionTile
            key={name}
            icon={LINK_ICONS[link.kind]}
            label={t(`resource.${name}`)}
            onPress={() => openLink(link)}
          />
        ))}
        <ActionTile
          icon="share-variant"
          label={t('share.title')}
          onPress={shareSheet.open}
        />
        <ActionTile
          icon="card-text-outline"
          label={t('showCard.action')}
          onPress={() => openResource(resource.id, '/show-card')}
        />
      </Grid>
      {shareSheet.isOpen && (
        <ShareSheet
          title={t('share.title')}
          resources={[resource]}
          onClose={shareSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
