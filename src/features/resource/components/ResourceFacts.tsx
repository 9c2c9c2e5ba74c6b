import type { ReactElement } from 'react';

import { hasDestination } from '@/components/resource/resourceLinks';
import type { IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Resource } from '@/lib/catalog/types';
import { formatAddress } from '@/lib/format/address';
import { allowLineBreaks } from '@/lib/format/lineBreaks';
import {
  listResourceFields,
  type ResourceFieldName,
} from '@/lib/format/resourceFields';
import {
  getZonedSchedule,
  isResourceAlwaysOpen,
} from '@/lib/format/resourceHours';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { useSettingsStore } from '@/stores/hooks';

import { TravelModeRow } from './Directions';
import { WeekHours } from './WeekHours';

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

interface ResourceFactsProps {
  resource: Resource;
  now: Date;
}

export function ResourceFacts({
  resource,
  now,
}: ResourceFactsProps): ReactElement {
  const language = useLanguage();
  const travelMode = useSettingsStore((state) => state.settings.travelMode);
  const fields = listResourceFields(resource, language);
  const zonedSchedule = getZonedSchedule(resource, now);
  const addressLines = isolateLeftToRight(
    formatAddress(resource, '\n'),
    language,
  );

  function renderField(
    name: ResourceFieldName,
    displayText?: string,
  ): ReactElement | undefined {
    const field = fields.find((candidate) => candidate.name === name);
    return (
      field && (
        <Row
          icon={FIELD_ICONS[name]}
          caption={field.label}
          label={allowLineBreaks(displayText ?? field.value)}
        />
      )
    );
  }

  return (
    <RowGroup>
      {zonedSchedule ? (
        <WeekHours {...zonedSchedule} />
      ) : (
        !isResourceAlwaysOpen(resource) && renderField('hours')
      )}
      {renderField('address', addressLines)}
      {travelMode !== null && hasDestination(resource) && (
        <TravelModeRow resource={resource} travelMode={travelMode} />
      )}
      {renderField('serviceArea')}
      {renderField('phone')}
      {renderField('textLine')}
      {renderField('languages')}
      {/* The summary's badge shows a cost that has no note. */}
      {resource.costNote && renderField('cost')}
      {renderField('website')}
    </RowGroup>
  );
}
