import { fixCapitalization } from './capitalization';
import { CLINIC_NAME_RULES, inferServiceTypes } from './clinicNames';
import { findSkipReasonByName } from './siteNames';
import type { Importer, SkipReason } from './types';
import type { RowCells } from '../rows/rowReader';

const SETTING =
  'Health Center Service Delivery Site Location Setting Description';
const LONGITUDE = 'Geocoding Artifact Address Primary X Coordinate';
const LATITUDE = 'Geocoding Artifact Address Primary Y Coordinate';
const LOCATION_TYPE = 'Health Center Location Type Description';
const SITE_TYPE = 'Health Center Type Description';

// The parent organization's address is never read: it must not stand in for a withheld one.
const REQUIRED_HEADINGS = [
  'BPHC Assigned Number',
  'Site Name',
  'Site Address',
  'Site City',
  'Site State Abbreviation',
  'Site Postal Code',
  SETTING,
  LOCATION_TYPE,
  SITE_TYPE,
  LONGITUDE,
  LATITUDE,
] as const;

type Heading =
  | (typeof REQUIRED_HEADINGS)[number]
  | 'Data Warehouse Record Create Date'
  | 'Health Center Operating Calendar'
  | 'Site Status Description'
  | 'Site Telephone Number'
  | 'Site Web Address';

/** The columns that classify a site. The first that gives a reason to skip it is counted. */
const SITE_TYPE_HEADINGS: Heading[] = [
  SETTING,
  LOCATION_TYPE,
  SITE_TYPE,
  'Health Center Operating Calendar',
  'Site Status Description',
];

const SKIP_REASON_BY_SITE_TYPE = new Map<string, SkipReason>([
  ['Domestic Violence', 'domestic-violence site or shelter'],
  ['School', 'school'],
  ['Correctional Facility', 'jail or prison'],
  ['Transitional Care in Carceral Setting', 'jail or prison'],
  ['Nursing Home', 'nursing home'],
  ['Mobile Van', 'mobile or by mail'],
  ['Seasonal', 'seasonal'],
  ['Administrative', 'administrative or storage site'],
  ['Inactive', 'closed'],
]);

function findSkipReason(
  getCell: (heading: Heading) => string,
): SkipReason | undefined {
  return (
    SITE_TYPE_HEADINGS.map((heading) =>
      SKIP_REASON_BY_SITE_TYPE.get(getCell(heading)),
    ).find(Boolean) ??
    findSkipReasonByName(getCell('Site Name'), CLINIC_NAME_RULES)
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
  requiredHeadings: REQUIRED_HEADINGS,
  findSkipReason,
  convertRow,
};
