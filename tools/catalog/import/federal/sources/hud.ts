import { fixCapitalization } from '../../capitalization';
import {
  expandAbbreviations,
  formatName,
  formatStreet,
  selectPhone,
} from '../../formatCells';
import { findSkipReasonByName, SHELTER_NAME_RULE } from '../../siteNames';
import { splitCodes, translateCodes } from '../codes';
import { defineSource } from '../types';

/** Rental counseling and homeless counseling. The other services are for people who buy or own a home. */
const RENTER_SERVICE_CODES = ['RHC', 'HMC'];

const LANGUAGE_BY_CODE = {
  ENG: 'en',
  SPA: 'es',
  ARA: 'ar',
  ASL: 'ase',
  CAM: 'km',
  CAN: 'yue',
  CHI: 'zh',
  CRE: 'ht',
  CZE: 'cs',
  FAR: 'fa',
  FRE: 'fr',
  GER: 'de',
  HIN: 'hi',
  HMO: 'hmn',
  IND: 'id',
  ITA: 'it',
  KOR: 'ko',
  POL: 'pl',
  POR: 'pt',
  RUS: 'ru',
  SWA: 'sw',
  TUR: 'tr',
  UKR: 'uk',
  VIE: 'vi',
};

const WORD_BY_ABBREVIATION = {
  cccs: 'Consumer Credit Counseling Service',
  cdc: 'Community Development Corporation',
  nhs: 'Neighborhood Housing Services',
};

export const hudSource = defineSource({
  idPrefix: 'hud',
  source: 'hud',
  title: 'Housing counselors (HUD)',
  mainFile: {
    description: "HUD's list of approved housing counseling agencies (JSON)",
    downloadUrl:
      'https://data.hud.gov/Housing_Counselor/searchByLocation?Lat=39.8&Long=-98.5&Distance=5000',
    headings: [
      'agcid',
      'nme',
      'services',
      'agc_STATUS',
      'counslg_METHOD',
      'adr1',
      'adr2',
      'city',
      'statecd',
      'zipcd',
      'agc_ADDR_LATITUDE',
      'agc_ADDR_LONGITUDE',
      'phone1',
      'weburl',
      'languages',
    ],
    typicalRowCount: 1300,
  },
  maxAgeMonths: 6,
  // HUD publishes no definition of these codes. C is taken to mean closed.
  codeTables: { agc_STATUS: { A: null, P: null, C: 'closed' } },
  findSkipReason({ services, counslg_METHOD: methods, nme: name }) {
    const codes = splitCodes(services);
    if (!RENTER_SERVICE_CODES.some((code) => codes.includes(code))) {
      return 'no service that the app lists';
    }
    if (methods.includes('Only') && !methods.includes('Face to Face')) {
      return 'mobile, online or by mail';
    }
    return findSkipReasonByName(name, [SHELTER_NAME_RULE]);
  },
  convertRecord: (record) => ({
    id: record.agcid,
    name: expandAbbreviations(formatName(record.nme), WORD_BY_ABBREVIATION),
    service_types: 'housing_assistance',
    street: formatStreet(record.adr1, record.adr2),
    city: fixCapitalization(record.city),
    state: record.statecd,
    zip: record.zipcd,
    lat: record.agc_ADDR_LATITUDE,
    lon: record.agc_ADDR_LONGITUDE,
    phone: selectPhone(record.phone1),
    website: record.weburl.includes('notavailable') ? '' : record.weburl,
    languages: translateCodes(splitCodes(record.languages), LANGUAGE_BY_CODE),
  }),
});
