import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CategoryId } from '@/lib/catalog/categories';
import {
  filterServiceTypesByCategory,
  getServiceTypeText,
} from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import { formatList } from '@/lib/format/list';

interface CategoryServicesRowProps {
  categoryId: CategoryId;
  resource: Resource;
}

function CategoryServicesRow({
  categoryId,
  resource: { serviceTypeIds = [] },
}: CategoryServicesRowProps): ReactElement {
  const language = useLanguage();
  const { label, icon, color } = useCategoryDisplay(categoryId);
  const serviceList = formatList(
    filterServiceTypesByCategory(serviceTypeIds, [categoryId]).map(
      (id) => getServiceTypeText(id, language).label,
    ),
    language,
  );

  return serviceList === '' ? (
    <Row icon={icon} iconColor={color} label={label} />
  ) : (
    <Row icon={icon} iconColor={color} caption={label} label={serviceList} />
  );
}

/** Lists each category of `resource` with its service types. */
export function OfferedServices({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('resource.services')}>
      {resource.categoryIds.map((id) => (
        <CategoryServicesRow key={id} categoryId={id} resource={resource} />
      ))}
    </RowGroup>
  );
}
