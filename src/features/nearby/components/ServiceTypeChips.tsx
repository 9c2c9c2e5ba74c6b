import { type ReactElement, useState } from 'react';

import { SERVICE_TYPE_ICONS } from '@/components/resource/ServiceIcon';
import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import { Chip } from '@/components/ui/Chip';
import { useLanguage } from '@/components/ui/LanguageScope';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  filterServiceTypesByCategory,
  getServiceTypeText,
  SERVICE_TYPE_IDS,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import { moveToFront, toggleValue } from '@/lib/collections/lists';

import type { FilterProps } from './filterProps';

/** Shortens "Food bank: call to find free food" to "Food bank". */
function removeExplanation(label: string): string {
  return label.replace(/:.*/, '');
}

function ServiceTypeChip({
  id,
  filter,
  onChangeFilter,
}: FilterProps & { id: ServiceTypeId }): ReactElement {
  const language = useLanguage();
  const { color } = useCategoryDisplay(CATEGORY_ID_BY_SERVICE_TYPE[id]);

  return (
    <Chip
      label={removeExplanation(getServiceTypeText(id, language).label)}
      icon={SERVICE_TYPE_ICONS[id]}
      accentColor={color}
      isSelected={filter.serviceTypeIds.includes(id)}
      onPress={() =>
        onChangeFilter({
          ...filter,
          serviceTypeIds: toggleValue(filter.serviceTypeIds, id),
        })
      }
    />
  );
}

/** One chip for each service type of the selected categories. Those selected at mount come first. */
export function ServiceTypeChips(props: FilterProps): ReactElement[] {
  const [orderedIds] = useState(() =>
    moveToFront(SERVICE_TYPE_IDS, props.filter.serviceTypeIds),
  );

  return filterServiceTypesByCategory(orderedIds, props.filter.categoryIds).map(
    (id) => <ServiceTypeChip key={id} id={id} {...props} />,
  );
}
