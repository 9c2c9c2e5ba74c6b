import type { ReactElement } from 'react';

import { Hint } from '@/components/ui/Hint';
import type { IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Resource } from '@/lib/catalog/types';
import {
  listResourceFields,
  type ResourceFieldName,
} from '@/lib/format/resourceFields';
import { formatSource } from '@/lib/format/resourceText';

import { OfferedServices } from './OfferedServices';

const FIELD_ICONS: Record<ResourceFieldName, IconName> = {
  address: 'map-marker-outline',
  serviceArea: 'map-outline',
  phone: 'phone-outline',
  textLine: 'message-text-outline',
  website: 'web',
  hours: 'clock-outline',
  languages: 'translate',
  cost: 'cash',
};

export function ResourceFacts({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const language = useLanguage();
  const source = formatSource(resource, language);

  return (
    <>
      <RowGroup>
        {listResourceFields(resource, language).map(
          ({ name, label, value }) => (
            <Row
              key={name}
              icon={FIELD_ICONS[name]}
              caption={label}
              label={value}
            />
          ),
        )}
      </RowGroup>
      <OfferedServices resource={resource} />
      {source !== null && <Hint icon="information-outline" text={source} />}
    </>
  );
}
