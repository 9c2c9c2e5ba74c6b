import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/links/LinkProvider';
import { LINK_ICONS } from '@/components/links/links';
import { openResource } from '@/components/navigation';
import { ShareSheet } from '@/components/share/ShareSheet';
import { getCellWidth, Grid } from '@/components/ui/Grid';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';

import { groupContactActions } from '../contactActions';
import { ActionTile } from './ActionTile';
import { SaveTile } from './SaveTile';

/** The unscaled width of a long label word, such as "Compartir". */
const MIN_TILE_WIDTH = 70;

/** Save and Share. */
const FIXED_TILE_COUNT = 2;

/** Returns the column count for one row of tiles if it fits, or else for two rows, or else 2. */
function useColumnCount(tileCount: number): number {
  const { contentWidth, fontScale } = useContentLayout();
  return (
    [tileCount, Math.ceil(tileCount / 2)].find(
      (count) =>
        getCellWidth(contentWidth, count) >= MIN_TILE_WIDTH * fontScale,
    ) ?? 2
  );
}

export function ResourceActions({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const shareSheet = useDisclosure();
  const { tiles } = groupContactActions(resource);
  // The card asks someone for help with a visit or a call.
  const hasShowCard = resource.phone !== undefined || isLocalResource(resource);
  const columnCount = useColumnCount(
    FIXED_TILE_COUNT + tiles.length + (hasShowCard ? 1 : 0),
  );

  return (
    <>
      <Grid columnCount={columnCount}>
        <SaveTile resource={resource} />
        {tiles.map(({ name, link }) => (
          <ActionTile
            key={name}
            icon={LINK_ICONS[link.kind]}
            label={t(`resource.${name}`)}
            acceptsEveryTap={link.isUrgent}
            onPress={() => openLink(link)}
          />
        ))}
        <ActionTile
          icon="share-variant"
          label={t('share.title')}
          onPress={shareSheet.open}
        />
        {hasShowCard && (
          <ActionTile
            icon="card-text-outline"
            label={t('showCard.action')}
            onPress={() => openResource(resource.id, '/show-card')}
          />
        )}
      </Grid>
      {shareSheet.isOpen && (
        <ShareSheet
          title={t('share.title')}
          resources={[resource]}
          onClose={shareSheet.close}
        />
      )}
    </>
  );
}
