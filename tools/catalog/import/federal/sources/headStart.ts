import { fixCapitalization } from '../../capitalization';
import {
  expandAbbreviations,
  formatName,
  formatStreet,
  selectPhone,
} from '../../formatCells';
import { createSiteKey } from '../../siteKey';
import {
  COMMON_NAME_RULES,
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
} from '../../siteNames';
import { defineSource } from '../types';

const MIGRANT_PROGRAM_TYPES = ['3', '4'];

/** A site this small may be a caregiver's home, listed under the caregiver's name. */
const MAX_HOME_SLOT_COUNT = 8;

const INSTITUTION_PATTERN =
  /head ?start|\b(?:e?hs|cdc|e[cl]c)\b|cent(?:er|ro)|ctr|school|elem|academy|college|church|library|pre-?k/i;

/** Marks a child care partner, sometimes with the program's own number for it. */
const PARTNER_MARK_PATTERN = /[ -]*(?:\(partner\)|\(?\bCCP\b\)?(?: \d+)?)/gi;

const NAME_RULES: NameRule[] = [
  ...COMMON_NAME_RULES,
  {
    reason: 'private home or person',
    pattern: createWordPattern(
      'home ?based?|home visit\\w*|hb|hbo|fcc\\w?|fdc|provider',
      '(?:family|home|group) (?:child|day) ?care|(?:child|day) ?care home',
    ),
  },
  {
    reason: 'not open to everyone',
    pattern: createWordPattern('teens?|pregnant|expectant'),
  },
  {
    reason: 'administrative or storage site',
    pattern: createWordPattern('central (?:kitchen|office)|main office'),
  },
];

const WORD_BY_ABBREVIATION = {
  ccc: 'Child Care Center',
  cdc: 'Child Development Center',
  ecc: 'Early Childhood Center',
  ehs: 'Early Head Start',
  elc: 'Early Learning Center',
  headstart: 'Head Start',
  hs: 'Head Start',
  mshs: 'Migrant and Seasonal Head Start',
};

/** Most sites are listed only by their town or building, such as "Dupree". */
function formatSiteName(sourceName: string, programType: string): string {
  const name = expandAbbreviations(
    formatName(sourceName.replace(PARTNER_MARK_PATTERN, '')),
    WORD_BY_ABBREVIATION,
  );
  if (name === '' || /head start/i.test(name)) {
    return name;
  }
  const program = MIGRANT_PROGRAM_TYPES.includes(programType)
    ? 'Migrant and Seasonal Head Start'
    : 'Head Start';
  return name.split(' ').length > 2
    ? `${program} at ${name}`
    : `${name} ${program}`;
}

export const headStartSource = defineSource({
  idPrefix: 'head-start',
  source: 'head_start',
  title: 'Head Start centers',
  mainFile: {
    description: "the Office of Head Start's service locations file",
    downloadUrl:
      'https://s3foa.s3.us-east-1.amazonaws.com/HS_Service_Locations.csv',
    // The program_admin address is never read: it is an office, often in another town.
    headings: [
      'service_location_name',
      'program_type',
      'status',
      'funded_slots',
      'address_line_one',
      'address_line_two',
      'city',
      'state',
      'zip',
      'latitude',
      'longitude',
      'registration_phone_number',
      'service_location_phone_number',
    ],
    typicalRowCount: 19_500,
  },
  maxAgeMonths: 12,
  codeTables: {
    status: {
      Open: null,
      Closed: 'closed',
      'Not Reported': 'type or status not reported',
    },
    // Head Start and Early Head Start, their migrant programs, and their tribal programs.
    program_type: {
      1: null,
      2: null,
      3: null,
      4: null,
      5: 'not open to everyone',
      6: 'not open to everyone',
    },
  },
  findSkipReason({ service_location_name: name, funded_slots: slotCount }) {
    const mayBeHome =
      Number(slotCount) <= MAX_HOME_SLOT_COUNT &&
      !INSTITUTION_PATTERN.test(name);
    return (
      findSkipReasonByName(name, NAME_RULES) ??
      (mayBeHome ? 'private home or person' : undefined)
    );
  },
  convertRecord(record) {
    const street = formatStreet(
      record.address_line_one,
      record.address_line_two,
    );
    return {
      // A site has a row for each program. Grant numbers and names change between editions.
      id: createSiteKey({ street, zip: record.zip }),
      name: formatSiteName(record.service_location_name, record.program_type),
      service_types: 'early_childhood',
      street,
      city: fixCapitalization(record.city),
      state: record.state,
      zip: record.zip,
      lat: record.latitude,
      lon: record.longitude,
      phone: selectPhone(
        record.registration_phone_number,
        record.service_location_phone_number,
      ),
      // Head Start programs may not charge the families that they enroll.
      cost: 'free',
    };
  },
});
