import { uniq } from 'es-toolkit';

import { findTowns } from '@/lib/geo/townSearch';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { parseServiceArea } from '../../cells/geography';
import { parseServiceTypes } from '../../cells/serviceTypes';
import { parseYesNo } from '../../cells/yesNo';
import { readSchedule } from '../../hours/readSchedule';
import type { RowCells } from '../../rows/rowReader';
import { createLookupKey } from '../../text';
import { isClosedStatus } from '../partner/closedStatus';
import { combineNames } from '../partner/formatRow';
import {
  findIrregularPhrase,
  findMonthlyPhrase,
  qualifyHours,
} from '../partner/hoursText';
import { parseIfValid } from '../partner/parseIfValid';
import type { PartnerRow } from '../partner/types';
import {
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
} from '../siteNames';
import type { Field } from './headings';
import type { ListRecord } from './listRecords';
import { splitAddress } from './splitAddress';

const NAME_RULES: NameRule[] = [
  {
    reason: 'closed',
    pattern: createWordPattern('closed(?! (?:on )?\\w+days?)'),
  },
  {
    reason: 'administrative or storage site',
    pattern: createWordPattern('(?:drop off|donation) (?:box|bin)'),
  },
  {
    reason: 'not open to everyone',
    pattern: createWordPattern(
      'afb|(?:air|force|joint|training) base',
      '(?:military families|veterans) only|office of veterans|veterans (?:outreach|workforce)',
    ),
  },
];

/** "Closed on holidays" is not a closure. */
const CLOSURE_REMARK_PATTERN =
  /\b(?:(?:permanently|temporarily) closed|closed (?:permanently|temporarily|until further notice)|no longer (?:an office|open|operating|in operation))\b|^closed$/i;

const WEEKLY_FREQUENCY_PATTERN = /^(?:weekly|daily|every week|all)$/i;

function readAnswer(record: ListRecord, field: Field): boolean | undefined {
  return parseIfValid(record.getText(field), parseYesNo);
}

function isClosed(record: ListRecord): boolean {
  return (
    readAnswer(record, 'is_open') === false ||
    readAnswer(record, 'is_closed') === true ||
    [record.getText('status'), record.getText('is_open')].some(
      isClosedStatus,
    ) ||
    [
      record.getText('is_closed'),
      record.getText('street'),
      record.getText('hours'),
      record.getText('description'),
      ...record.listRemarks(),
    ].some((text) => CLOSURE_REMARK_PATTERN.test(text))
  );
}

/** Any answer but a clear permission hides the address. */
function readConfidentiality(record: ListRecord): string {
  const permissions = [
    ...record
      .listTexts('is_confidential')
      .map((text) => parseIfValid(text, parseYesNo) === false),
    ...record
      .listTexts('is_public')
      .map((text) => parseIfValid(text, parseYesNo) === true),
  ];
  if (permissions.includes(false)) {
    return 'yes';
  }
  // "Publish: yes" may mean the listing and not its address.
  return record.getText('is_confidential') ? 'no' : '';
}

function readAddressCells(record: ListRecord): RowCells {
  const street = [
    record.getText('street'),
    record.getText('street_2'),
    record.getText('city_state_zip'),
  ]
    .filter(Boolean)
    .join(', ');
  const cityParts = splitAddress(record.getText('city'));
  const city = cityParts.state ? cityParts.city : record.getText('city');
  const parts = splitAddress(street);
  const isFullAddress =
    !city ||
    (parts.state && parts.zip) ||
    createLookupKey(parts.city) === createLookupKey(city);
  const fallback = isFullAddress ? parts : { ...cityParts, street };
  return {
    street: fallback.street,
    city: city || fallback.city,
    state: record.getText('state') || fallback.state,
    zip: record.getText('zip') || fallback.zip,
  };
}

function readLocationCells(record: ListRecord): RowCells {
  const address = readAddressCells(record);
  const [pairLat, pairLon] =
    record.getText('coordinates').match(/-?\d+\.\d+/g) ?? [];
  const lat = record.getText('lat') || pairLat;
  const lon = record.getText('lon') || pairLon;
  if (!readAnswer(record, 'is_approximate')) {
    return { ...address, lat, lon };
  }
  // The app marks a pin as approximate only if it comes from a ZIP code.
  const nearestZip = bundledZipLookup.findNearest({
    lat: Number(lat) || 0,
    lon: Number(lon) || 0,
  });
  const townNames = findTowns(address.city ?? '').map(({ name }) => name);
  const isInOtherTown =
    townNames.length > 0 && !townNames.includes(nearestZip?.city ?? '');
  return {
    ...address,
    zip: address.zip || (isInOtherTown ? '' : nearestZip?.zip),
  };
}

function readHours(record: ListRecord): string {
  const hours = [...record.listSlotHours(), ...record.listTexts('hours')].join(
    '; ',
  );
  const remarks = [
    record.getText('description'),
    record.getText('status'),
    ...record.listRemarks(),
  ];
  const isWeekly = readSchedule(hours)?.every(
    ({ weeks }) => weeks.length === 0,
  );
  const frequency = record
    .getText('frequency')
    .replace(WEEKLY_FREQUENCY_PATTERN, '');
  const season = record
    .listTexts('season')
    .join(' to ')
    .replace(/^(?:all year|year.round)$/i, '');
  return qualifyHours(hours, [
    (isWeekly || !/^monthly$/i.test(frequency)) && frequency,
    (readAnswer(record, 'is_year_round') === false ||
      readAnswer(record, 'is_seasonal')) &&
      'seasonal',
    !readAnswer(record, 'is_year_round') && season,
    ...remarks.map(findIrregularPhrase),
    ...(isWeekly ? remarks.map(findMonthlyPhrase) : []),
  ]);
}

/** Converts a row of a partner's table. Every row gets `serviceTypeIds`. */
export function convertRecord(
  record: ListRecord,
  serviceTypeIds: string[],
): PartnerRow {
  const organization = record.getText('organization');
  const name =
    record.getText('name') ||
    combineNames(organization, record.getText('program'));
  const location = readLocationCells(record);
  const ownTypeIds =
    parseIfValid(record.getText('service_types'), parseServiceTypes) ?? [];
  // Beside an address, a partner's service area says who may come, not that help is by phone.
  const isRemote =
    !location.street &&
    parseIfValid(record.getText('service_area'), parseServiceArea);
  return {
    position: record.position,
    cells: {
      ...location,
      id: record.getText('id'),
      name,
      description: record.getText('description'),
      service_types: uniq([...serviceTypeIds, ...ownTypeIds]).join(';'),
      service_area: isRemote ? record.getText('service_area') : '',
      phone: record.listTexts('phone').join('; '),
      website: record.getText('website'),
      languages: record.getText('languages'),
      cost: record.getText('cost'),
      hours: readHours(record),
      source_date: record.getText('source_date'),
      is_confidential: readConfidentiality(record),
    },
    skipReason: isClosed(record)
      ? 'closed'
      : findSkipReasonByName(name, NAME_RULES),
    organization,
    categories: (['category', 'service_types', 'program'] as const).flatMap(
      (field) => record.listTexts(field).flatMap((text) => text.split(/[;,|]/)),
    ),
    remarks: record.listRemarks(),
    problems: [],
  };
}
