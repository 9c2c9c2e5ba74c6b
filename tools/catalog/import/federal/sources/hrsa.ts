import { fixCapitalization } from '../../capitalization';
import { formatStreet } from '../../formatCells';
import { findSkipReasonByName } from '../../siteNames';
import { defineSource } from '../types';
import {
  CLINIC_NAME_RULES,
  formatClinicName,
  inferServiceTypes,
} from './clinicNames';

const SETTING =
  'Health Center Service Delivery Site Location Setting Description';
const LOCATION_TYPE = 'Health Center Location Type Description';
const SITE_TYPE = 'Health Center Type Description';
const LONGITUDE = 'Geocoding Artifact Address Primary X Coordinate';
const LATITUDE = 'Geocoding Artifact Address Primary Y Coordinate';

export const hrsaSource = defineSource({
  idPrefix: 'hrsa',
  source: 'hrsa',
  title: 'Health centers (HRSA)',
  mainFile: {
    description:
      "HRSA's Health Center Service Delivery and Look-Alike Sites file",
    downloadUrl:
      'https://data.hrsa.gov/DataDownload/DD_Files/Health_Center_Service_Delivery_and_LookAlike_Sites.csv',
    // The parent organization's address is never read: it must not stand in for a withheld one.
    headings: [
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
    ],
    optionalHeadings: [
      'Data Warehouse Record Create Date',
      'Health Center Name',
      'Health Center Operating Calendar',
      'Site Status Description',
      'Site Telephone Number',
      'Site Web Address',
    ],
    typicalRowCount: 19_000,
  },
  maxAgeMonths: 6,
  codeTables: {
    [SETTING]: {
      'All Other Clinic Types': null,
      Hospital: null,
      Unknown: null,
      'Domestic Violence': 'domestic-violence site or shelter',
      School: 'school',
      'Correctional Facility': 'jail or prison',
      'Transitional Care in Carceral Setting': 'jail or prison',
      'Nursing Home': 'nursing home',
    },
    [LOCATION_TYPE]: {
      Permanent: null,
      'Mobile Van': 'mobile, online or by mail',
      Seasonal: 'seasonal',
    },
    [SITE_TYPE]: {
      'Service Delivery Site': null,
      'Administrative/Service Delivery Site': null,
      Administrative: 'administrative or storage site',
    },
    'Health Center Operating Calendar': {
      'Year-Round': null,
      Unknown: null,
      Seasonal: 'seasonal',
    },
    'Site Status Description': { Active: null, Inactive: 'closed' },
  },
  getEditionDate: (record) => record['Data Warehouse Record Create Date'],
  findSkipReason: (record) =>
    findSkipReasonByName(record['Site Name'], CLINIC_NAME_RULES),
  convertRecord: (record) => ({
    id: record['BPHC Assigned Number'],
    name: formatClinicName(record['Site Name'], record['Health Center Name']),
    service_types: inferServiceTypes(record['Site Name']).join(';'),
    street: formatStreet(record['Site Address']),
    city: fixCapitalization(record['Site City']),
    state: record['Site State Abbreviation'],
    zip: record['Site Postal Code'],
    lat: record[LATITUDE],
    lon: record[LONGITUDE],
    phone: record['Site Telephone Number'],
    website: record['Site Web Address'],
    // The Health Center Program requires a sliding fee scale of every site.
    cost: 'sliding_scale',
  }),
});
