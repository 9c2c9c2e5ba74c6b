import { fixCapitalization } from '../../capitalization';
import {
  expandAbbreviations,
  formatName,
  formatStreet,
  selectPhone,
} from '../../formatCells';
import {
  COMMON_NAME_RULES,
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
  SCHOOL_NAME_RULE,
} from '../../siteNames';
import { defineSource } from '../types';

/** Closed for good, and closed for the time being. */
const CLOSED_STRUCTURE_CODES = [3, 23];

/** The survey writes -1, -3 or -4 for a missing value. */
const NO_VALUE_PATTERN = /^-\d$/;

const NAME_RULES: NameRule[] = [
  ...COMMON_NAME_RULES,
  SCHOOL_NAME_RULE,
  {
    reason: 'no service that the app lists',
    pattern: createWordPattern(
      'county law library|(?:genealogy|history) library',
    ),
  },
  {
    reason: 'mobile, online or by mail',
    pattern: createWordPattern(
      'book ?mobile|by mail|mobile library|kiosk|lockers?',
    ),
  },
];

const WORD_BY_ABBREVIATION = {
  br: 'Branch',
  brch: 'Branch',
  co: 'County',
  comm: 'Community',
  ld: 'Library District',
  lib: 'Library',
  mem: 'Memorial',
  pld: 'Public Library District',
  pub: 'Public',
};

const SELF_EXPLANATORY_NAME_PATTERN = /\b(?:libr|bibl)/i;

/** Many outlets are listed only by their town, followed at most by "BRANCH" or "PL". */
function formatLibraryName(sourceName: string): string {
  const name = expandAbbreviations(
    formatName(sourceName.replace(/\bP\.?L\b\.?/, 'PUBLIC LIBRARY')),
    WORD_BY_ABBREVIATION,
  );
  return name === '' || SELF_EXPLANATORY_NAME_PATTERN.test(name)
    ? name
    : `${name} Library`;
}

export const imlsSource = defineSource({
  idPrefix: 'imls',
  source: 'imls',
  title: 'Public libraries (IMLS)',
  mainFile: {
    description: "the outlet file of IMLS's Public Libraries Survey",
    downloadUrl:
      'https://www.imls.gov/research-evaluation/surveys/public-libraries-survey-pls',
    headings: [
      'FSCSKEY',
      'FSCS_SEQ',
      'LIBNAME',
      'ADDRESS',
      'CITY',
      'STABR',
      'ZIP',
      'C_OUT_TY',
      'STATSTRU',
      'LATITUDE',
      'LONGITUD',
    ],
    optionalHeadings: ['PHONE', 'YR_SUB'],
    typicalRowCount: 17_500,
  },
  // An edition appears about 18 months after the year in which it is submitted begins.
  maxAgeMonths: 32,
  codeTables: {
    // Central library, branch, bookmobile and books by mail.
    C_OUT_TY: {
      CE: null,
      BR: null,
      BS: 'mobile, online or by mail',
      BM: 'mobile, online or by mail',
    },
  },
  getEditionDate: (record) => `${record.YR_SUB}-01-01`,
  findSkipReason: (record) =>
    CLOSED_STRUCTURE_CODES.includes(Number(record.STATSTRU))
      ? 'closed'
      : findSkipReasonByName(record.LIBNAME, NAME_RULES),
  convertRecord: (record) => ({
    // The padding keeps the id stable if Excel has stripped the sequence number's zeros.
    id:
      record.FSCSKEY && `${record.FSCSKEY}-${record.FSCS_SEQ.padStart(3, '0')}`,
    name: formatLibraryName(record.LIBNAME),
    service_types: 'public_library',
    street: formatStreet(record.ADDRESS.replace(NO_VALUE_PATTERN, '')),
    city: fixCapitalization(record.CITY.replace(NO_VALUE_PATTERN, '')),
    state: record.STABR,
    zip: record.ZIP,
    lat: record.LATITUDE,
    lon: record.LONGITUD,
    phone: selectPhone(record.PHONE),
    cost: 'free',
  }),
});
