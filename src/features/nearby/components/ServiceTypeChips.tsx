import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/components/ui/LanguageScope';
import {
  filterServiceTypesByCategory,
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';
import { toggleValue } from '@/lib/collections/lists';

import type { FilterProps } from './filterProps';

/** Shortens "Food bank: call to find free food" to "Food bank". */
function removeExplanation(label: string): string {
  return label.replace(/:.*/, '');
}

/** One chip for each service type of the selected categories. */
export function ServiceTypeChips({
  filter,
  onChangeFilter,
}: FilterProps): ReactElement[] {
  const language = useLanguage();
  const serviceTypeIds = filterServiceTypesByCategory(
    SERVICE_TYPE_IDS,
    filter.categoryIds,
  );

  return serviceTypeIds.map((id) => (
    <Chip
      key={id}
      label={removeExplanation(getServiceTypeText(id, language).label)}
      isSelected={filter.serviceTypeIds.includes(id)}
      onPress={() =>
        onChangeFilter({
          ...filter,
          serviceTypeIds: toggleValue(filter.serviceTypeIds, id),
        })
      }
    />
  ));
}
