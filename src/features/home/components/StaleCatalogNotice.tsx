import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Notice } from '@/components/ui/Notice';
import { useManualSync } from '@/features/settings/hooks/useManualSync';
import { isCatalogStale } from '@/lib/catalog/syncSchedule';
import { useCatalogStore, useSettingsStore } from '@/stores/hooks';

/** Offers an update once no check of the configured feed has succeeded for 30 days. */
export function StaleCatalogNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { feedUrl } = useAdapters().appConfig;
  const syncManually = useManualSync();
  const publishedAt = useCatalogStore((state) => state.meta?.publishedAt);
  const syncPhase = useCatalogStore((state) => state.syncProgress?.phase);
  const lastSyncSuccess = useSettingsStore(
    (state) => state.settings.lastSyncSuccess,
  );

  if (
    feedUrl === null ||
    publishedAt === undefined ||
    !isCatalogStale({ lastSyncSuccess, publishedAt }, new Date())
  ) {
    return null;
  }

  return (
    <Notice
      icon="update"
      message={
        syncPhase ? t(`catalog.phases.${syncPhase}`) : t('home.staleCatalog')
      }
      action={
        syncPhase
          ? undefined
          : { label: t('home.updateNow'), onPress: syncManually }
      }
    />
  );
}
