import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { LanguageScope, useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import {
  formatDisclaimer,
  formatDisplayText,
  type ResolvedGuideText,
} from '@/lib/guides/guideText';

interface GuideSourcesProps {
  text: ResolvedGuideText;
  sources: string[];
}

/** The disclaimer and the guide's date, and a button that lists its sources. */
export function GuideSources({
  text,
  sources,
}: GuideSourcesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();

  return (
    <>
      <Hint
        icon="information-outline"
        text={formatDisclaimer(text, language)}
      />
      <Button
        variant="text"
        icon="file-document-outline"
        label={t('guides.sources')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('guides.sources')} onClose={sheet.close}>
          <LanguageScope language="en">
            <RowGroup>
              {sources.map((source, index) => (
                <Row key={index} label={formatDisplayText(source, 'en')} />
              ))}
            </RowGroup>
          </LanguageScope>
        </Sheet>
      )}
    </>
  );
}
