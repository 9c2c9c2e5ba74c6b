import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { openNearby } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ZipRecord } from '@/lib/geo/types';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import {
  formatZipName,
  resolveZipLocation,
} from '@/lib/userData/currentLocation';
import { useLocationStore } from '@/stores/hooks';

export function ZipSuggestion({
  zipRecord,
}: {
  zipRecord: ZipRecord;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportWrite = useWriteReporter();
  const selectLocation = useLocationStore((state) => state.selectLocation);

  return (
    <EmptyState
      icon="map-marker-radius"
      title={isolateLeftToRight(formatZipName(zipRecord), language)}
    >
      <Button
        icon="magnify"
        label={t('search.nearZip', { zip: zipRecord.zip })}
        onPress={() => {
          reportWrite(selectLocation(resolveZipLocation(zipRecord)));
          openNearby();
        }}
      />
    </EmptyState>
  );
}
