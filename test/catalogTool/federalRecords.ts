/** One invented record in the layout of each federal file. */

export const HRSA_SETTING =
  'Health Center Service Delivery Site Location Setting Description';
export const HRSA_LATITUDE = 'Geocoding Artifact Address Primary Y Coordinate';

export const CLINIC = {
  'BPHC Assigned Number': 'BPS-H80-000001',
  'Site Name': 'SAMPLE FAMILY CHC',
  'Site Address': '100 N SAMPLE ST',
  'Site City': 'CHICAGO',
  'Site State Abbreviation': 'IL',
  'Site Postal Code': '60601-1234',
  'Site Telephone Number': '312-555-0199 x12',
  'Site Web Address': 'www.example.org',
  [HRSA_SETTING]: 'All Other Clinic Types',
  'Health Center Location Type Description': 'Permanent',
  'Health Center Type Description': 'Service Delivery Site',
  'Health Center Name': 'LAKESHORE HEALTH NETWORK, INC.',
  'Health Center Organization Street Address': '1 Parent Plaza',
  'Geocoding Artifact Address Primary X Coordinate': '-87.63000012',
  [HRSA_LATITUDE]: '41.88000034',
  'Data Warehouse Record Create Date': '11/03/2026',
};

export const LIBRARY = {
  STABR: 'IL',
  FSCSKEY: 'IL9999',
  FSCS_SEQ: '002',
  LIBNAME: 'PEÑA MEMORIAL LIBRARY',
  ADDRESS: '100 NORTH SAMPLE STREET',
  CITY: 'CHICAGO',
  ZIP: '60601',
  PHONE: '3125550188',
  C_OUT_TY: 'CE',
  YR_SUB: '2023',
  STATSTRU: '00',
  LONGITUD: '-87.63',
  LATITUDE: '41.88',
};

export const HEAD_START_SITE = {
  grant_Number: '05CH000001',
  program_type: '1',
  service_location_name: 'Sampleton',
  address_line_one: '100 N Sample St',
  address_line_two: '',
  city: 'Chicago',
  state: 'IL',
  zip: '60601',
  latitude: '41.88',
  longitude: '-87.63',
  funded_slots: '34',
  status: 'Open',
  registration_phone_number: '(312)555-0199 - 255',
  service_location_phone_number: '(312) 555-0100',
};

export const HOUSING_AGENCY = {
  agcid: '90001',
  nme: 'SAMPLE HOUSING SERVICES, INC.\0',
  adr1: '100 N Sample St',
  adr2: null,
  city: 'CHICAGO',
  statecd: 'IL',
  zipcd: '60601-1234',
  agc_ADDR_LATITUDE: '41.88',
  agc_ADDR_LONGITUDE: '-87.63',
  phone1: '312-555-0199-229',
  weburl: 'http://www.example.org',
  languages: 'ASL,CRE,ENG,OTH,SPA',
  agc_STATUS: 'A',
  counslg_METHOD: 'Face to Face Counseling,Phone Counseling',
  services: 'PPC,RHC',
};

export const DISTRICT = {
  SCHOOL_YEAR: '2025-2026',
  LEA_NAME: 'SAMPLETON ISD',
  LEAID: '0199999',
  MSTREET1: '1 Mailing Plaza',
  LSTREET1: '100 N Sample St',
  LSTREET2: 'PO Box 12',
  LCITY: 'Chicago',
  LSTATE: 'IL',
  LZIP: '60601',
  PHONE: '(312)555-0199',
  WEBSITE: 'http://www.example.org',
  UPDATED_STATUS: '1',
  LEA_TYPE: '1',
  OPERATIONAL_SCHOOLS: '4',
};

export const DISTRICT_GEOCODE = {
  LEAID: '0199999',
  OPSTFIPS: '17',
  STREET: '100 North Sample Street',
  LAT: '41.88',
  LON: '-87.63',
};

export const COLLEGE = {
  UNITID: '999001',
  INSTNM: 'Sample Community College',
  ADDR: '100 N Sample St',
  CITY: 'Chicago',
  STABBR: 'IL',
  ZIP: '60601-1234',
  CHFNM: 'Dr. Pat Example',
  GENTELE: '31255501991357',
  WEBADDR: 'www.example.edu/',
  SECTOR: '4',
  CONTROL: '1',
  TRIBAL: '2',
  CYACTIVE: '1',
  INSTCAT: '4',
  LONGITUD: '-87.63',
  LATITUDE: '41.88',
};

export const COLLEGE_OFFERINGS = {
  UNITID: '999001',
  PEO5ISTR: '0',
  NONCRDT5: '0',
  NONCRDT6: '0',
  NONCRDT7: '1',
};

export const MENTAL_HEALTH_CLINIC = {
  name1: 'Sample Counseling Inc',
  name2: 'Loop Clinic',
  street1: '100 North Sample Street',
  street2: 'Suite 2',
  city: 'Chicago',
  state: 'IL',
  zip: '60601',
  phone: '312-555-0199',
  service_code_info: 'SA MH * OP * PVTN * SS * ADLT * SP FX * F4',
};
