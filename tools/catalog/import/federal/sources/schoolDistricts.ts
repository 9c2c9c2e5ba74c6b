import { createBuildingKey } from '../../../rows/streetWords';
import { fixCapitalization } from '../../capitalization';
import { formatStreet, selectPhone } from '../../formatCells';
import { findSkipReasonByName } from '../../siteNames';
import { defineSource } from '../types';
import { DISTRICT_NAME_RULES, formatDistrictName } from './districtNames';

export const schoolDistrictSource = defineSource({
  idPrefix: 'school-districts',
  source: 'nces',
  title: 'School districts (NCES)',
  mainFile: {
    description: "NCES's school district directory (ccd_lea_029, unzipped)",
    downloadUrl: 'https://nces.ed.gov/ccd/files.asp',
    // The headings that start with L give the location; those with M, a mailing address.
    headings: [
      'LEA_TYPE',
      'LEAID',
      'LEA_NAME',
      'UPDATED_STATUS',
      'OPERATIONAL_SCHOOLS',
      'LSTREET1',
      'LSTREET2',
      'LCITY',
      'LSTATE',
      'LZIP',
      'PHONE',
      'WEBSITE',
      'SCHOOL_YEAR',
    ],
    typicalRowCount: 19_500,
  },
  joinedFile: {
    description:
      "NCES's school district geocodes (EDGE_GEOCODE_PUBLICLEA, the unzipped workbook)",
    downloadUrl: 'https://nces.ed.gov/programs/edge/Geographic/SchoolLocations',
    headings: ['OPSTFIPS', 'LEAID', 'STREET', 'LAT', 'LON'],
    keyHeading: 'LEAID',
    typicalRowCount: 19_500,
  },
  maxAgeMonths: 24,
  codeTables: {
    // Only types 1 and 2 are the district of everyone who lives in an area. The others are
    // supervisory unions, and service, state, federal, charter, other and specialized agencies.
    LEA_TYPE: {
      1: null,
      2: null,
      3: 'administrative or storage site',
      4: 'administrative or storage site',
      5: 'not open to everyone',
      6: 'not open to everyone',
      7: 'not open to everyone',
      8: 'not open to everyone',
      9: 'not open to everyone',
    },
    // Open, closed, new, added, changed, inactive, future and reopened.
    UPDATED_STATUS: {
      1: null,
      2: 'closed',
      3: null,
      4: null,
      5: null,
      6: 'closed',
      7: 'closed',
      8: null,
    },
  },
  // The directory describes each district as of October 1.
  getEditionDate: (record) => `${record.SCHOOL_YEAR.slice(0, 4)}-10-01`,
  findSkipReason: (record) =>
    Number(record.OPERATIONAL_SCHOOLS) > 0
      ? findSkipReasonByName(record.LEA_NAME, DISTRICT_NAME_RULES)
      : 'no service that the app lists',
  convertRecord(record) {
    // The geocodes can be years older than the directory, and the office may have moved.
    const isGeocodeCurrent =
      createBuildingKey(record.STREET) === createBuildingKey(record.LSTREET1);
    const city = fixCapitalization(record.LCITY);
    return {
      id: record.LEAID && record.LEAID.padStart(7, '0'),
      name: formatDistrictName(record.LEA_NAME, city),
      service_types: 'school_enrollment',
      street: formatStreet(record.LSTREET1, record.LSTREET2),
      city,
      state: record.LSTATE,
      zip: record.LZIP,
      lat: isGeocodeCurrent ? record.LAT : '',
      lon: isGeocodeCurrent ? record.LON : '',
      phone: selectPhone(record.PHONE),
      website: record.WEBSITE,
      cost: 'free',
    };
  },
});
