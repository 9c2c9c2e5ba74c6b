import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useDisclosure } from '@/components/ui/useDisclosure';

import type { FilterProps } from './filterProps';
import { FiltersSheet } from './FiltersSheet';

export function FiltersChip(props: FilterProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { isOpenToday, isLowCost, spokenLanguageCode } = props.filter;
  const filterCount = [isOpenToday, isLowCost, spokenLanguageCode].filter(
    Boolean,
  ).length;

  return (
    <>
      <Chip
        kind="button"
        icon="tune-variant"
        label={
          filterCount === 0
            ? t('nearby.filters')
            : t('nearby.filtersWithCount', { filterCount })
        }
        isSelected={filterCount > 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && <FiltersSheet {...props} onClose={sheet.close} />}
    </>
  );
}
