import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/links/LinkProvider';
import {
  createSmsLink,
  CRISIS_NUMBER,
  LINK_ICONS,
} from '@/components/links/links';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const CRISIS_TEXT_LINK = createSmsLink(
  { dialString: CRISIS_NUMBER, displayText: CRISIS_NUMBER },
  undefined,
);

/** Starts a text to the crisis line, for a user who cannot speak safely or cannot hear. Needs no catalog. */
export function CrisisTextRow(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <RowGroup>
      <Row
        icon={LINK_ICONS.sms}
        caption={t('emergency.crisisQuestion')}
        label={t('links.textNumber', { number: CRISIS_NUMBER })}
        hasChevron
        acceptsEveryTap
        onPress={() => void openLink(CRISIS_TEXT_LINK)}
      />
    </RowGroup>
  );
}
