import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatName } from '@/lib/format/resourceText';
import { isolateLeftToRight } from '@/lib/i18n/bidi';

import { type HistoryWarning, type Link, LINK_ICONS } from './links';
import { LinkTarget } from './LinkTarget';

interface HistoryWarningSheetProps extends HistoryWarning {
  link: Link;
  onOpenLink: (link: Link) => void;
  onClose: () => void;
}

export function HistoryWarningSheet({
  serviceName,
  link,
  alternativeLink,
  onOpenLink,
  onClose,
}: HistoryWarningSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const historyKind =
    link.kind === 'website' || link.kind === 'directions'
      ? link.kind
      : 'contact';

  return (
    <Sheet title={formatName(serviceName, language)} onClose={onClose}>
      {/* With larger text, the warning would push the number and its button out of view. */}
      <FixedBarScope>
        <Notice
          icon="eye-outline"
          message={t(`links.history.${historyKind}`)}
        />
        <LinkTarget link={link} />
        <Button
          icon={LINK_ICONS[link.kind]}
          label={t(`links.actions.${link.kind}`)}
          onPress={() => onOpenLink(link)}
        />
        {alternativeLink && (
          <Button
            variant="outline"
            icon={LINK_ICONS[alternativeLink.kind]}
            label={t(
              alternativeLink.kind === 'sms'
                ? 'links.textNumber'
                : 'links.callNumber',
              {
                number: isolateLeftToRight(
                  alternativeLink.displayText,
                  language,
                ),
              },
            )}
            acceptsEveryTap={alternativeLink.isUrgent}
            onPress={() => onOpenLink(alternativeLink)}
          />
        )}
      </FixedBarScope>
    </Sheet>
  );
}
