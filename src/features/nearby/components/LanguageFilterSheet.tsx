import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { LanguageSheet } from '@/components/languages/LanguageSheet';
import { moveToFront } from '@/lib/collections/lists';

interface LanguageFilterSheetProps {
  languageCodes: string[];
  selectedCode: string | null;
  onSelect: (languageCode: string | null) => void;
  onClose: () => void;
}

/** Offers `languageCodes`, the user's own language and "Any language". */
export function LanguageFilterSheet({
  languageCodes,
  ...sheetProps
}: LanguageFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const ownLanguageCode = useSpokenLanguageCode();

  return (
    <LanguageSheet
      {...sheetProps}
      title={t('nearby.languageFilter')}
      groups={[
        { languageCodes: moveToFront(languageCodes, [ownLanguageCode]) },
      ]}
      emptyOption={{
        label: t('nearby.anyLanguage'),
        onSelect: () => {
          sheetProps.onClose();
          sheetProps.onSelect(null);
        },
      }}
    />
  );
}
