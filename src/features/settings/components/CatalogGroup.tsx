import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CatalogMeta } from '@/lib/catalog/types';
import { formatCalendarDate, formatDateTime } from '@/lib/format/date';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import type { SyncProgress } from '@/stores/catalogStore';
import { useCatalogStore } from '@/stores/hooks';

import { useManualSync } from '../hooks/useManualSync';

/** Returns "Version 6 · Updated Jan 8, 2027, 9:12 AM". The bundled catalog has only its publication date. */
function formatCatalogStatus(
  { version, publishedAt, downloadedAt }: CatalogMeta,
  language: Language,
): string {
  const t = getTranslator(language);
  const date = downloadedAt
    ? formatDateTime(downloadedAt, language)
    : formatCalendarDate(publishedAt, language);
  return `${t('catalog.version', { version })} · ${t('catalog.updatedAt', { date })}`;
}

function SyncProgressRow({
  status,
  phase,
  fraction,
}: SyncProgress & { status: string }): ReactElement {
  const { t } = useTranslation();
  const label = t(`catalog.phases.${phase}`);
  useAnnouncement(label);

  return (
    <>
      <Row icon="download" caption={status} label={label} />
      <View style={styles.progressBar}>
        <ProgressBar
          aria-label={label}
          indeterminate={fraction === null}
          progress={fraction ?? 0}
        />
      </View>
    </>
  );
}

function CatalogRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { feedUrl } = useAdapters().appConfig;
  const syncManually = useManualSync();
  const meta = useCatalogStore((state) => state.meta);
  const syncProgress = useCatalogStore((state) => state.syncProgress);
  const status = meta
    ? formatCatalogStatus(meta, language)
    : t('common.loading');

  if (feedUrl === null) {
    return (
      <Row
        icon="format-list-checks"
        caption={status}
        label={t('catalog.bundledOnly')}
      />
    );
  }
  if (syncProgress) {
    return <SyncProgressRow status={status} {...syncProgress} />;
  }
  return (
    <Row
      icon="refresh"
      caption={status}
      label={t('catalog.update')}
      onPress={syncManually}
    />
  );
}

export function CatalogGroup(): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('catalog.title')}>
      <CatalogRow />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progressBar: { height: 4 },
});
