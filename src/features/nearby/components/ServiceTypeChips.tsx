import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/components/ui/LanguageScope';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';

import { type FilterProps, toggleValue } from './filterProps';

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
  const serviceTypeIds = SERVICE_TYPE_IDS.filter((id) =>
    filter.categoryIds.includes(CATEGORY_ID_BY_SERVICE_TYPE[id]),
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
