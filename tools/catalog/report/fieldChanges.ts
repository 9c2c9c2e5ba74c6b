import { lowerCase, uniq, upperFirst } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';

import type { Resource } from '@/lib/catalog/types';
import { formatAddress } from '@/lib/format/address';
import { formatCalendarDate } from '@/lib/format/date';
import { getLanguageName } from '@/lib/i18n/languageNames';

import {
  formatArea,
  formatResourcePhone,
  formatServices,
} from './resourceText';
import type { ResourcePair } from '../build/changes';

interface Field {
  label: string;
  keys: string[];
  formatValue?: (resource: Resource) => string | undefined;
  /** True if the value cannot hold an address. Other text may have changed because it did. */
  showsOldValue?: boolean;
}

export interface FieldChange {
  label: string;
  oldText?: string;
  /** Undefined if the field has no short text, or only a translation changed. */
  newText?: string;
}

const FIELDS: Field[] = [
  { label: 'Name', keys: ['name'], formatValue: ({ name }) => name.en },
  {
    label: 'Services',
    keys: ['serviceTypeIds', 'categoryIds'],
    formatValue: formatServices,
    showsOldValue: true,
  },
  {
    label: 'Location',
    keys: [
      'street',
      'city',
      'state',
      'zip',
      'lat',
      'lon',
      'isLocationApproximate',
      'nationwide',
      'serviceStates',
    ],
    formatValue: (resource) =>
      resource.lat === undefined
        ? `${formatArea(resource)}, with no address`
        : formatAddress(resource),
  },
  {
    label: 'Phone',
    keys: ['phone'],
    formatValue: formatResourcePhone,
    showsOldValue: true,
  },
  {
    label: 'Website',
    keys: ['website'],
    formatValue: ({ website }) => website,
  },
  {
    label: 'Hours',
    keys: ['hours', 'schedule', 'timeZone'],
    formatValue: ({ hours }) => hours?.en,
  },
  {
    label: 'Languages',
    keys: ['languagesSpoken'],
    formatValue: ({ languagesSpoken }) =>
      languagesSpoken.map((code) => getLanguageName(code, 'en')).join(', '),
    showsOldValue: true,
  },
  {
    label: 'Cost',
    keys: ['costType', 'costNote'],
    formatValue: ({ costType = '', costNote }) =>
      costNote?.en ?? lowerCase(costType),
  },
  { label: 'Merged rows', keys: ['aliasIds'] },
  {
    label: 'Date',
    keys: ['updatedAt'],
    formatValue: ({ updatedAt }) =>
      updatedAt && formatCalendarDate(updatedAt, 'en'),
  },
];

/** A key that FIELDS lacks is labeled with its own words. */
function findField(key: string): Field {
  return (
    FIELDS.find(({ keys }) => keys.includes(key)) ?? {
      label: upperFirst(lowerCase(key)),
      keys: [key],
    }
  );
}

export function listFieldChanges({
  previous,
  current,
}: ResourcePair): FieldChange[] {
  const keys = Object.keys({ ...previous, ...current }) as (keyof Resource)[];
  const fields = keys
    .filter((key) => !isDeepStrictEqual(previous[key], current[key]))
    .map(findField);
  return uniq(fields).map(({ label, formatValue, showsOldValue }) => {
    const oldText = formatValue?.(previous);
    const newText = formatValue?.(current);
    return oldText === newText
      ? { label }
      : {
          label,
          oldText: showsOldValue ? oldText : undefined,
          newText: newText || 'none',
        };
  });
}
