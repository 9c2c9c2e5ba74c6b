import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useNearbyResources } from '@/components/hooks/useNearbyResources';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { NO_FILTER, type ResourceFilter } from '@/lib/catalog/queryTypes';
import { getLanguageName } from '@/lib/i18n/languageNames';

import type { FilterProps } from './filterProps';
import { LanguageFilterSheet } from './LanguageFilterSheet';

/** Each change applies at once. The language list takes the sheet's place while it is open. */
export function FiltersSheet({
  filter,
  onChangeFilter,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const languageSheet = useDisclosure();
  const resultCount = useNearbyResources(filter)?.local.totalCount ?? 0;
  const languageCodes = useCatalogQuery(['spokenLanguages'], (repository) =>
    repository.listSpokenLanguageCodes(),
  );
  const { categoryIds, serviceTypeIds, spokenLanguageCode } = filter;
  const resourceCount = t('nearby.resourceCount', { count: resultCount });

  function changeFlag(change: Partial<ResourceFilter>): void {
    onChangeFilter({ ...filter, ...change, includesUnknown: false });
  }

  if (languageSheet.isOpen && languageCodes) {
    return (
      <LanguageFilterSheet
        languageCodes={languageCodes}
        selectedCode={spokenLanguageCode}
        onSelect={(code) =>
          onChangeFilter({ ...filter, spokenLanguageCode: code })
        }
        onClose={languageSheet.close}
      />
    );
  }

  return (
    <Sheet title={t('nearby.filters')} onClose={onClose}>
      <RowGroup>
        <CheckboxRow
          icon="clock-outline"
          label={t('nearby.openToday')}
          isChecked={filter.isOpenToday}
          onChange={(isOpenToday) => changeFlag({ isOpenToday })}
        />
        <CheckboxRow
          icon="cash"
          label={t('nearby.lowCost')}
          isChecked={filter.isLowCost}
          onChange={(isLowCost) => changeFlag({ isLowCost })}
        />
        <Row
          icon="account-voice"
          caption={t('nearby.languageFilter')}
          label={
            spokenLanguageCode === null
              ? t('nearby.anyLanguage')
              : getLanguageName(spokenLanguageCode, language)
          }
          hasChevron
          onPress={languageSheet.open}
        />
      </RowGroup>
      <Hint icon="information-outline" text={t('nearby.filtersHint')} />
      <Button
        label={
          resultCount === 0
            ? t('common.done')
            : t('nearby.showResults', { resourceCount })
        }
        onPress={onClose}
      />
      <Button
        variant="text"
        label={t('nearby.removeFilters')}
        onPress={() =>
          onChangeFilter({ ...NO_FILTER, categoryIds, serviceTypeIds })
        }
      />
    </Sheet>
  );
}
