import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { openNearby } from '@/components/navigation';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ZipRecord } from '@/lib/geo/types';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { formatZipName } from '@/lib/userData/currentLocation';
import { useLocationStore } from '@/stores/hooks';

export function ZipSuggestion({
  zipRecord,
}: {
  zipRecord: ZipRecord;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportWrite = useWriteReporter();
  const selectZip = useLocationStore((state) => state.selectZip);

  return (
    <RowGroup>
      <Row
        icon="map-marker-radius-outline"
        caption={isolateLeftToRight(formatZipName(zipRecord), language)}
        label={t('search.nearZip', { zip: zipRecord.zip })}
        hasChevron
        onPress={() => {
          reportWrite(selectZip(zipRecord));
          openNearby();
        }}
      />
    </RowGroup>
  );
}
