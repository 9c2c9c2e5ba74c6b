import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { LanguageSheet } from '@/components/languages/LanguageSheet';
import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { moveToFront } from '@/lib/collections/lists';
import { getLanguageName } from '@/lib/i18n/languageNames';

import type { FilterProps } from './filterProps';

function LanguageFilterSheet({
  filter,
  onChangeFilter,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const ownLanguageCode = useSpokenLanguageCode();
  const languageCodes = useCatalogQuery(['spokenLanguages'], (repository) =>
    repository.listSpokenLanguageCodes(),
  );
  if (languageCodes === undefined) {
    return null;
  }

  return (
    <LanguageSheet
      title={t('nearby.languageFilter')}
      groups={[
        { languageCodes: moveToFront(languageCodes, [ownLanguageCode]) },
      ]}
      emptyOption={{
        label: t('nearby.anyLanguage'),
        onSelect: () => {
          onClose();
          onChangeFilter({ ...filter, spokenLanguageCode: null });
        },
      }}
      selectedCode={filter.spokenLanguageCode}
      onSelect={(spokenLanguageCode) =>
        onChangeFilter({ ...filter, spokenLanguageCode })
      }
      onClose={onClose}
    >
      <Notice
        icon="account-voice"
        tone="primary"
        message={t('nearby.interpreterNotice')}
      />
    </LanguageSheet>
  );
}

export function LanguageFilterChip(props: FilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();
  const { spokenLanguageCode, categoryIds } = props.filter;
  const languageName =
    spokenLanguageCode && getLanguageName(spokenLanguageCode, language);
  // The short label leaves room for the service type chips beside it.
  const idleLabel =
    categoryIds.length > 0
      ? t('settings.language')
      : t('nearby.languageFilter');

  return (
    <>
      <Chip
        kind="menu"
        icon="account-voice"
        label={languageName ?? idleLabel}
        accessibilityLabel={`${t('nearby.languageFilter')}, ${languageName ?? t('nearby.anyLanguage')}`}
        isSelected={spokenLanguageCode !== null}
        onPress={sheet.open}
      />
      {sheet.isOpen && <LanguageFilterSheet {...props} onClose={sheet.close} />}
    </>
  );
}
