import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';
import { foldText } from '@/lib/search/text/foldText';

import type { RowCells } from '../rows/rowReader';
import { fixCapitalization } from './capitalization';
import {
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
} from './siteNames';
import type { Importer, SkipReason } from './types';

const SETTING =
  'Health Center Service Delivery Site Location Setting Description';
const LONGITUDE = 'Geocoding Artifact Address Primary X Coordinate';
const LATITUDE = 'Geocoding Artifact Address Primary Y Coordinate';

/** The columns that classify a site, in the order that their values are counted. */
const SITE_TYPE_HEADINGS = [
  SETTING,
  'Health Center Location Type Description',
  'Health Center Type Description',
  'Health Center Operating Calendar',
  'Site Status Description',
] as const;

// The parent organization's address is never read: it must not stand in for a withheld one.
const HEADINGS = [
  'BPHC Assigned Number',
  'Site Name',
  'Site Address',
  'Site City',
  'Site State Abbreviation',
  'Site Postal Code',
  'Site Telephone Number',
  'Site Web Address',
  'Data Warehouse Record Create Date',
  LONGITUDE,
  LATITUDE,
  ...SITE_TYPE_HEADINGS,
] as const;

type Heading = (typeof HEADINGS)[number];

const SKIP_REASON_BY_SITE_TYPE = new Map<string, SkipReason>([
  ['Domestic Violence', 'domestic-violence site, shelter or residence'],
  ['School', 'school'],
  ['Correctional Facility', 'jail or prison'],
  ['Transitional Care in Carceral Setting', 'jail or prison'],
  ['Nursing Home', 'nursing home'],
  ['Mobile Van', 'mobile or by mail'],
  ['Seasonal', 'seasonal'],
  ['Administrative', 'administrative or storage site'],
  ['Inactive', 'closed'],
]);

const NAME_RULES: NameRule[] = [
  [
    'domestic-violence site, shelter or residence',
    // Many shelters are called only "… House". Losing a clinic is the smaller harm.
    createWordPattern(
      'house|inn|respite|residential|transitional|salvation army|(?:city|gospel|rescue|union) mission',
    ),
  ],
  [
    'nursing home',
    createWordPattern(
      'nursing (?:facility|home)|skilled nursing|assisted living',
    ),
  ],
  [
    'mobile or by mail',
    // Mobile is also a city, and Van Nuys and Van Buren are towns.
    createWordPattern(
      'mobile (?:clinic|dental|eye|health (?:clinic|services)|med|medical|unit|van)',
      '(?:dental|health|medical) (?:bus|mobile|van$)',
    ),
  ],
];

const GENERAL_CARE_PATTERN = createWordPattern(
  'medical|medicine|primary|health (?:center )?(?:and )?dental',
);

const SPECIALTIES: [ServiceTypeId, RegExp][] = [
  ['dental_care', createWordPattern('dental|dentistry|oral health')],
  [
    'mental_health',
    createWordPattern('behavioral|mental|counseling|psychiatr(?:ic|y)'),
  ],
];

/** The file lists no services, so a site offers primary care unless its name gives only a specialty. */
function inferServiceTypes(name: string): ServiceTypeId[] {
  const foldedName = foldText(name);
  const specialtyIds = SPECIALTIES.filter(([, pattern]) =>
    pattern.test(foldedName),
  ).map(([id]) => id);
  return specialtyIds.length === 0 || GENERAL_CARE_PATTERN.test(foldedName)
    ? ['primary_care', ...specialtyIds]
    : specialtyIds;
}

function findSkipReason(
  getCell: (heading: Heading) => string,
): SkipReason | undefined {
  return (
    SITE_TYPE_HEADINGS.map((heading) =>
      SKIP_REASON_BY_SITE_TYPE.get(getCell(heading)),
    ).find(Boolean) ?? findSkipReasonByName(getCell('Site Name'), NAME_RULES)
  );
}

function convertRow(getCell: (heading: Heading) => string): RowCells {
  const siteNumber = getCell('BPHC Assigned Number');
  return {
    id: siteNumber && `hrsa-${siteNumber.toLowerCase()}`,
    name: fixCapitalization(getCell('Site Name')),
    service_types: inferServiceTypes(getCell('Site Name')).join(';'),
    street: fixCapitalization(getCell('Site Address')),
    city: fixCapitalization(getCell('Site City')),
    state: getCell('Site State Abbreviation'),
    zip: getCell('Site Postal Code'),
    lat: getCell(LATITUDE),
    lon: getCell(LONGITUDE),
    phone: getCell('Site Telephone Number'),
    website: getCell('Site Web Address'),
    // The Health Center Program requires a sliding fee scale of every site.
    cost: 'sliding_scale',
    sources: 'hrsa',
    source_date: getCell('Data Warehouse Record Create Date'),
  };
}

export const hrsaImporter: Importer<Heading> = {
  fileDescription:
    "HRSA's Health Center Service Delivery and Look-Alike Sites file",
  headings: HEADINGS,
  findSkipReason,
  convertRow,
};
