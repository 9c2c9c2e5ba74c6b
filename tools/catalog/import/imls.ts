import type { RowCells } from '../rows/rowReader';
import { fixCapitalization } from './capitalization';
import {
  createWordPattern,
  findSkipReasonByName,
  type NameRule,
} from './siteNames';
import type { Importer, SkipReason } from './types';

const HEADINGS = [
  'FSCSKEY',
  'FSCS_SEQ',
  'LIBNAME',
  'ADDRESS',
  'CITY',
  'STABR',
  'ZIP',
  'PHONE',
  'C_OUT_TY',
  'STATSTRU',
  'LATITUDE',
  'LONGITUD',
  'YR_SUB',
] as const;

type Heading = (typeof HEADINGS)[number];

/** Bookmobiles and books-by-mail services. */
const MOBILE_OUTLET_TYPES = ['BS', 'BM'];

/** Closed for good, and closed for the time being. */
const CLOSED_STRUCTURE_CODES = [3, 23];

const NO_VALUE_CODES = ['-1', '-3', '-4'];

const NAME_RULES: NameRule[] = [
  [
    'mobile or by mail',
    createWordPattern('book ?mobile|by mail|mobile library|kiosk|lockers?'),
  ],
  ['closed', createWordPattern('closed')],
];

function findSkipReason(
  getCell: (heading: Heading) => string,
): SkipReason | undefined {
  if (MOBILE_OUTLET_TYPES.includes(getCell('C_OUT_TY'))) {
    return 'mobile or by mail';
  }
  if (CLOSED_STRUCTURE_CODES.includes(Number(getCell('STATSTRU')))) {
    return 'closed';
  }
  return findSkipReasonByName(getCell('LIBNAME'), NAME_RULES);
}

function convertRow(getCell: (heading: Heading) => string): RowCells {
  function getValue(heading: Heading): string {
    return NO_VALUE_CODES.includes(getCell(heading)) ? '' : getCell(heading);
  }

  const systemKey = getValue('FSCSKEY').toLowerCase();
  return {
    // The padding keeps the id stable if Excel has stripped the sequence number's zeros.
    id:
      systemKey && `imls-${systemKey}-${getValue('FSCS_SEQ').padStart(3, '0')}`,
    name: fixCapitalization(getValue('LIBNAME')),
    service_types: 'public_library',
    street: fixCapitalization(getValue('ADDRESS')),
    city: fixCapitalization(getValue('CITY')),
    state: getValue('STABR'),
    zip: getValue('ZIP'),
    lat: getValue('LATITUDE'),
    lon: getValue('LONGITUD'),
    phone: getValue('PHONE'),
    cost: 'free',
    sources: 'imls',
    // The file gives only the year in which the survey was submitted.
    source_date: `${getValue('YR_SUB')}-01-01`,
  };
}

export const imlsImporter: Importer<Heading> = {
  fileDescription: "the outlet file of IMLS's Public Libraries Survey",
  headings: HEADINGS,
  findSkipReason,
  convertRow,
};
