import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useOpenLink } from '@/components/links/LinkProvider';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Resource } from '@/lib/catalog/types';
import {
  createReportUrl,
  REPORT_REASONS,
  type ReportReason,
} from '@/lib/format/reportUrl';
import { useCatalogStore } from '@/stores/hooks';

const REASON_ICONS: Record<ReportReason, IconName> = {
  closed: 'store-off-outline',
  wrong_phone: 'phone-off-outline',
  wrong_address: 'map-marker-off-outline',
  other: 'message-alert-outline',
};

/** Renders nothing unless the app's configuration names an editor's address. */
export function ReportProblemButton({
  resource,
}: {
  resource: Resource;
}): ReactElement | null {
  const { t } = useTranslation();
  const { editorEmail } = useAdapters().appConfig;
  const catalogVersion = useCatalogStore((state) => state.meta?.version);
  const openLink = useOpenLink();
  const sheet = useDisclosure();
  if (editorEmail === null || catalogVersion === undefined) {
    return null;
  }

  const report = { editorEmail, resource, catalogVersion };

  function openEmail(reason: ReportReason): void {
    sheet.close();
    void openLink({
      kind: 'email',
      urls: [createReportUrl({ ...report, reason })],
      displayText: report.editorEmail,
    });
  }

  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label={t('report.title')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('report.title')} onClose={sheet.close}>
          <Notice icon="email-alert-outline" message={t('report.privacy')} />
          <RowGroup>
            {REPORT_REASONS.map((reason) => (
              <Row
                key={reason}
                icon={REASON_ICONS[reason]}
                label={t(`report.reasons.${reason}`)}
                hasChevron
                onPress={() => openEmail(reason)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
